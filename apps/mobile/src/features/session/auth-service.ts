import {
  accountApi,
  type Credentials,
  type SignInInput,
  type SignUpInput,
  type User,
} from '@free-goods/domain/accounts';
import { ApiError, call, isPassing, type TokenSource } from '../../api';
import { tokenVault } from '../../platform/token-vault';
import { isSignOutOwed, settleSignOut } from './late-sign-out';

export interface AuthService extends TokenSource {
  signUp(input: SignUpInput): Promise<User>;
  signIn(input: SignInInput): Promise<User>;
  signOut(): Promise<void>;
  /** Drops the tokens without telling the server. */
  forget(): Promise<void>;
}

const SIGN_OUT_TIMEOUT_MS = 3000;

interface Holder {
  /** Whose sign-in the app is showing. */
  userId(): string | undefined;
  onRenewed(user: User): void;
  onEnded(isAccountDeleted: boolean): void;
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

  async function begin(request: () => Promise<Credentials>): Promise<User> {
    await settleSignOut();
    const credentials = await request();
    await isSignOutOwed.write(undefined);
    return keep(credentials);
  }

  async function renew(userId: string): Promise<string> {
    try {
      const credentials = await call(accountApi.refresh, {
        body: { refreshIn, userId, refreshToken: await tokenVault.read() },
      });
      // Tabs share one cookie, so it may be someone else's by now.
      if (credentials.user.id !== holder.userId()) throw new ApiError('UNAUTHORIZED');
      holder.onRenewed(await keep(credentials));
      return credentials.token;
    } catch (error) {
      const isOver = error instanceof ApiError && error.code === 'UNAUTHORIZED';
      if (isOver && userId === holder.userId()) holder.onEnded(error.data?.accountDeleted === true);
      throw error;
    } finally {
      renewal = undefined;
    }
  }

  return {
    signUp: (input) => begin(() => call(accountApi.signUp, { body: { ...input, refreshIn } })),
    signIn: (input) => begin(() => call(accountApi.signIn, { body: { ...input, refreshIn } })),
    async signOut() {
      // The device forgets the sign-in even where the server can't be told.
      await call(accountApi.signOut, {}, { timeoutMs: SIGN_OUT_TIMEOUT_MS }).catch(async (error: unknown) => {
        if (refreshIn === 'cookie' && isPassing(error)) await isSignOutOwed.write(true);
      });
    },
    async forget() {
      accessToken = undefined;
      await tokenVault.write(undefined);
    },
    async getToken(refused) {
      const userId = holder.userId();
      if (!userId) throw new ApiError('UNAUTHORIZED');
      if (accessToken && accessToken !== refused) return accessToken;
      // Requests that meet an expired token together share one renewal.
      renewal ??= renew(userId);
      return renewal;
    },
  };
}
