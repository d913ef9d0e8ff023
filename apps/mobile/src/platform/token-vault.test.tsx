import * as SecureStore from 'expo-secure-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const KEYCHAIN_BYTES = 2048;
const failure = new Error('Keystore operation failed');

/** The vault as a new start of the app has it, over the same keystore. */
function start() {
  let vault: unknown;
  jest.isolateModules(() => {
    vault = require('./token-vault').tokenVault;
  });
  return vault;
}

beforeEach(() => {
  const items = new Map();
  SecureStore.getItemAsync.mockImplementation(async (name) => items.get(name) ?? null);
  SecureStore.deleteItemAsync.mockImplementation(async (name) => items.delete(name));
  SecureStore.setItemAsync.mockImplementation(async (name, value) => {
    if (value.length > KEYCHAIN_BYTES) throw failure;
    items.set(name, value);
  });
});

test('a token outlasts a restart, on this phone alone, until it is erased', async () => {
  await start().write('first');
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: 'this device only' });
  expect(await start().read()).toBe('first');
  await start().write(undefined);
  expect(await start().read()).toBeUndefined();
});

test('a token that the keystore refuses lasts until a restart, and the one before it never returns', async () => {
  const vault = start();
  const oversized = 'x'.repeat(KEYCHAIN_BYTES + 1);
  await vault.write('spent');
  await vault.write(oversized);
  expect(await vault.read()).toBe(oversized);
  expect(await start().read()).toBeUndefined();

  await vault.write('next');
  expect([await vault.read(), await start().read()]).toEqual(['next', 'next']);
});

test('a token that cannot be decrypted counts as none', async () => {
  await start().write('first');
  SecureStore.getItemAsync.mockRejectedValue(failure);
  expect(await start().read()).toBeUndefined();
});

test('signing out holds although the keystore fails', async () => {
  const vault = start();
  await vault.write('first');
  SecureStore.deleteItemAsync.mockRejectedValue(failure);
  await vault.write(undefined);
  expect(await vault.read()).toBeUndefined();
});
