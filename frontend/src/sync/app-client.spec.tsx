import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { appClient } from './app-client';
import { testFamily } from './testing/test-family';

jest.mock('../platform/server-address', () => ({ serverAddress: '' }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  getItemAsync: async () => null,
  setItemAsync: jest.fn(async () => {}),
}));

test('on the phone’s own modules, the token goes to the keychain alone, readable in the background', async () => {
  const { api, ana } = await testFamily();
  const session = api.startSession(ana.user);
  await appClient().adoptSession(session);
  await appClient().stop();

  const [[, secret, options]] = SecureStore.setItemAsync.mock.calls;
  expect(secret).toContain(session.token);
  expect(Buffer.byteLength(secret)).toBeLessThan(2048);
  expect(options).toEqual({
    keychainAccessible: 'afterFirstUnlock',
  });
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored.join()).toContain(ana.user.id);
  expect(stored.join()).not.toContain(session.token);
});
