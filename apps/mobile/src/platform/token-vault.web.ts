import type { TokenVault } from './token-vault';

/** The browser keeps the refresh token, in a cookie that no script can read. */
export const tokenVault: TokenVault = {
  refreshIn: 'cookie',
  read: async () => undefined,
  write: async () => undefined,
};
