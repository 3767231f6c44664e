import { setItemAsync } from 'expo-secure-store';

import { expoSecureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only',
}));

it('stores a value for this device only', async () => {
  await expoSecureStore.setValue('token', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 'this-device-only',
  });
});
