import type { Page } from '@playwright/test';

import type { SimulatedMat } from '@/dev/mat/simulated-mat';

const CONTROL_NAMES = [
  'takeoff',
  'landing',
  'jump',
  'hopSeries',
  'dropJump',
  'invalidJump',
  'stepOn',
  'stepOff',
  'dropConnection',
  'setInRange',
  'setBluetooth',
  'setLocationOn',
  'setBatteryPct',
  'setOtherMatsNearby',
  'setConnectStalled',
] as const;

type ControlName = (typeof CONTROL_NAMES)[number];

/** The controls of the page's simulated mat, as asynchronous functions. */
export type MatDriver = {
  [Name in ControlName]: (...args: Parameters<SimulatedMat[Name]>) => Promise<void>;
};

export function createMatDriver(page: Page): MatDriver {
  async function callControl(name: ControlName, args: unknown[]): Promise<void> {
    const mat = await page.waitForFunction('globalThis.simulatedMat');
    await mat.evaluate(
      (controls, call) =>
        Reflect.apply(Reflect.get(controls as object, call.name), controls, call.args),
      { name, args },
    );
  }

  return Object.fromEntries(
    CONTROL_NAMES.map((name) => [name, (...args: unknown[]) => callControl(name, args)]),
  ) as Record<ControlName, (...args: unknown[]) => Promise<void>>;
}
