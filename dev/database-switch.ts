import { createStore } from 'zustand';

import type { SqlDriver } from '@/lib/database/driver';
import type { Services } from '@/lib/services';

export type DatabaseMode = 'normal' | 'stalled' | 'failing';

/** Simulates slow or broken storage, to show the loading and error states of a screen. */
export const databaseSwitch = createStore<{ mode: DatabaseMode }>(() => ({ mode: 'normal' }));

export function connectDatabaseSwitch(services: Services): Services {
  const { databaseFiles } = services;

  return {
    ...services,
    databaseFiles: {
      ...databaseFiles,
      open: async (fileName) => wrapDriver(await databaseFiles.open(fileName)),
    },
  };
}

function wrapDriver(driver: SqlDriver): SqlDriver {
  return {
    ...driver,
    async query(statement, parameters) {
      while (databaseSwitch.getState().mode === 'stalled') await waitForModeChange();
      if (databaseSwitch.getState().mode === 'failing') throw new Error('Simulated I/O error');
      return driver.query(statement, parameters);
    },
  };
}

function waitForModeChange(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = databaseSwitch.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}
