import ExpoSecureStore from 'expo-secure-store/build/ExpoSecureStore';
import { createNativeSecureStorage } from './secure-storage';

jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    __esModule: true,
    default: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
      getValueWithKeyAsync: async (key) => values.get(key) ?? null,
      setValueWithKeyAsync: jest.fn(async (value, key) => void values.set(key, value)),
      deleteValueWithKeyAsync: async (key) => void values.delete(key),
    },
  };
});

const storage = createNativeSecureStorage();

test('reads what it wrote', async () => {
  await storage.write('session', 'secret');

  expect(await storage.read('session')).toBe('secret');
});

test('reads null after a removal', async () => {
  await storage.write('session', 'secret');

  await storage.remove('session');

  expect(await storage.read('session')).toBeNull();
});

test('keeps a value out of backups to other phones', async () => {
  await storage.write('session', 'secret');

  expect(ExpoSecureStore.setValueWithKeyAsync).toHaveBeenLastCalledWith('secret', 'session', {
    keychainAccessible: 1,
  });
});
