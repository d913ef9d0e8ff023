import {
  accountApi,
  type Credentials,
  type SignInInput,
  type SignUpInput,
  type User,
} from '@free-goods/domain/accounts';
import { ApiError, call, codeOf, type TokenSource } from '../../api';
import { tokenVault } from '../../platform/token-vault';

export interface AuthService extends TokenSource {
  signUp(input: SignUpInput): Promise<User>;
  signIn(input: SignInInput): Promise<User>;
  signOut(): Promise<void>;
}

const SIGN_OUT_TIMEOUT_MS = 3000;

interface Holder {
  /** Whose sign-in the app is showing. */
  userId(): string | undefined;
  onRenewed(user: User): void;
  onExpired(): void;
}

export function createAuthService(holder: Holder): AuthService {
  const { refreshIn } = tokenVault;
  let accessToken: string | undefined;
  let renewal: Promise<string> | undefined;

  async function keep({ token, refreshToken, user }: Credentials): Promise<User> {
    accessToken = token;
    await tokenVault.write(refreshToken);
    return user;
  }

  async function renew(): Promise<string> {
    try {
      const credentials = await call(accountApi.refresh, {
        body: { refreshIn, refreshToken: await tokenVault.read() },
      });
      // Tabs share one cookie, so it may be someone else's by now.
      if (credentials.user.id !== holder.userId()) throw new ApiError('UNAUTHORIZED');
      holder.onRenewed(await keep(credentials));
      return credentials.token;
    } catch (error) {
      if (codeOf(error) === 'UNAUTHORIZED') holder.onExpired();
      throw error;
    } finally {
      renewal = undefined;
    }
  }

  return {
    signUp: async (input) => keep(await call(accountApi.signUp, { body: { ...input, refreshIn } })),
    signIn: async (input) => keep(await call(accountApi.signIn, { body: { ...input, refreshIn } })),
    async signOut() {
      // The device forgets the sign-in even where the server can't be told.
      await call(accountApi.signOut, {}, { timeoutMs: SIGN_OUT_TIMEOUT_MS }).catch(() => undefined);
      accessToken = undefined;
      await tokenVault.write(undefined);
    },
    async getToken(refused) {
      if (accessToken && accessToken !== refused) return accessToken;
      // Requests that meet an expired token together share one renewal.
      renewal ??= renew();
      return renewal;
    },
  };
}
