import { setImmediate } from 'node:timers/promises';

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwake } from '@/lib/device/keep-awake';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

/** As in the library, the screen stays on while any tag is active, and activation takes time. */
function installFakeLibrary(): Set<string | undefined> {
  const activeTags = new Set<string | undefined>();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
    await Promise.resolve();
    activeTags.add(tag);
  });
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));
  return activeTags;
}

it('releases the screen when it is deactivated before the activation has finished', async () => {
  const activeTags = installFakeLibrary();

  keepAwake.activate()();
  await setImmediate();

  expect(activeTags.size).toBe(0);
});

it('keeps the screen on while a second activation lasts', async () => {
  const activeTags = installFakeLibrary();
  const deactivateFirst = keepAwake.activate();
  keepAwake.activate();

  deactivateFirst();
  await setImmediate();

  expect(activeTags.size).toBe(1);
});
