import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SimulatedAthlete } from '@/dev/mat/simulated-athlete';
import { measureLandings, type LandingPlan, type LandingSample } from '@/dev/probe/landings';
import { waitForContent, waitForLastPaint } from '@/dev/probe/paints';
import type { SqlDriver } from '@/lib/database/driver';
import type { Services } from '@/lib/services';

const SETTLE_MS = 500;

/** The part of the benchmarks that runs in the page. Times are those of `performance.now()`. */
export type Probe = {
  /** Replaces the database `fileName`, which must be closed, with the SQLite file at `url`. */
  importDatabase(fileName: string, url: string): Promise<void>;
  /** Runs a `select count(*)` on the app's connection. */
  countRows(tableExpression: string): Promise<number>;
  /** From the start of the page load. */
  measureStart(xpath: string): Promise<number>;
  /** From the end of the next tap until `xpath` is painted. */
  measureTap(xpath: string): Promise<number>;
  /** From the next key press until the next paint. */
  measureKeyEcho(): Promise<number>;
  /** From the next key press until the screen has stopped changing. */
  measureKeystroke(): Promise<number>;
  /** From the next choice of a file until `xpath` is painted. */
  measureFileChoice(xpath: string): Promise<number>;
  /** The returned object follows the tasks of over 50 ms that the main thread runs from now on. */
  observeLongTasks(): { longestMs: number };
  measureLandings(plan: LandingPlan): Promise<LandingSample[]>;
};

/** The returned services behave as `services` do, and let the probe observe them. */
export function createProbe(
  services: Services,
  athlete: SimulatedAthlete,
): { probe: Probe; services: Services } {
  const commitTimesMs: number[] = [];
  let driver: SqlDriver | undefined;

  return {
    services: {
      ...services,
      databaseFiles: {
        ...services.databaseFiles,
        open: async (fileName) => (driver = await services.databaseFiles.open(fileName)),
      },
      haptics: {
        // The recording screens play one haptic per trial, when its write has ended.
        play(event) {
          commitTimesMs.push(performance.now());
          services.haptics.play(event);
        },
      },
    },
    probe: {
      importDatabase,
      async countRows(tableExpression) {
        if (!driver) throw new Error('The app has not opened a database');
        const rows = await driver.query(`select count(*) from ${tableExpression}`, []);
        return Number(rows[0]?.[0]);
      },
      measureStart: waitForContent,
      measureTap: (xpath) => measureEvent('pointerup', () => waitForContent(xpath)),
      measureKeyEcho: () => measureEvent('keydown', () => waitForContent('//body')),
      measureKeystroke: () => measureEvent('keydown', () => waitForLastPaint(SETTLE_MS)),
      measureFileChoice: (xpath) => measureEvent('change', () => waitForContent(xpath)),
      observeLongTasks,
      measureLandings: (plan) => measureLandings(athlete, commitTimesMs, plan),
    },
  };
}

function measureEvent(type: string, waitForEndTime: () => Promise<number>): Promise<number> {
  return new Promise((resolve, reject) => {
    function handleEvent({ timeStamp }: Event) {
      waitForEndTime().then((endTimeMs) => resolve(endTimeMs - timeStamp), reject);
    }
    addEventListener(type, handleEvent, { capture: true, once: true });
  });
}

function observeLongTasks(): { longestMs: number } {
  const tasks = { longestMs: 0 };
  new PerformanceObserver((list) => {
    tasks.longestMs = Math.max(tasks.longestMs, ...list.getEntries().map((task) => task.duration));
  }).observe({ type: 'longtask' });
  return tasks;
}

async function importDatabase(fileName: string, url: string): Promise<void> {
  const response = await fetch(url);
  const source = await deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer()));
  const destination = await openDatabaseAsync(fileName);
  await backupDatabaseAsync({ sourceDatabase: source, destDatabase: destination });
  await source.closeAsync();
  await destination.closeAsync();
}
