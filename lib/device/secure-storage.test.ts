import { setItemAsync } from 'expo-secure-store';

import { secureStorage } from '@/lib/device/secure-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
}));

it('stores an item that stays readable while the device is locked', async () => {
  await secureStorage.setItem('refresh-token', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('refresh-token', 'secret', {
    keychainAccessible: 'after-first-unlock',
  });
});
