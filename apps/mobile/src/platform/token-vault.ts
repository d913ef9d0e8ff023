import * as SecureStore from 'expo-secure-store';

export interface TokenVault {
  refreshIn: 'body' | 'cookie';
  read(): Promise<string | undefined>;
  write(refreshToken: string | undefined): Promise<void>;
}

const NAME = 'refreshToken';

export const tokenVault: TokenVault = {
  refreshIn: 'body',
  read: async () => (await SecureStore.getItemAsync(NAME)) ?? undefined,
  write: (token) => (token ? SecureStore.setItemAsync(NAME, token) : SecureStore.deleteItemAsync(NAME)),
};
