import * as SecureStore from 'expo-secure-store';

export interface TokenVault {
  refreshIn: 'body' | 'cookie';
  read(): Promise<string | undefined>;
  write(refreshToken: string | undefined): Promise<void>;
}

const NAME = 'refreshToken';

// A renewal can end after the screen has locked. And a backup must not carry the sign-in to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Set while the keystore refuses the latest token. The sign-in then lasts until the app is closed. */
let unsaved: { token: string | undefined } | undefined;

const erase = (): Promise<void> => SecureStore.deleteItemAsync(NAME, OPTIONS);

export const tokenVault: TokenVault = {
  refreshIn: 'body',
  async read() {
    if (unsaved) return unsaved.token;
    // What the keystore can't decrypt is lost for good, and signing in again replaces it.
    return (await SecureStore.getItemAsync(NAME, OPTIONS).catch(() => null)) ?? undefined;
  },
  async write(token) {
    try {
      await (token ? SecureStore.setItemAsync(NAME, token, OPTIONS) : erase());
      unsaved = undefined;
    } catch {
      unsaved = { token };
      // The token before it is spent, or someone else's.
      await erase().catch(() => undefined);
    }
  },
};
