import {
  accountApi,
  type ProfileChange,
  type SignInInput,
  type SignUpInput,
  type User,
} from '@free-goods/domain/accounts';
import { makeAutoObservable, observableRef } from 'mobx';
import {
  call,
  canChooseServer,
  checkConnection,
  onFailedCall,
  queryClient,
  serverUrl,
  setServerUrl,
  setTokenSource,
} from '../../api';
import { setLanguage } from '../../i18n';
import { clearCaches } from '../../platform/caches';
import { push } from '../../platform/push';
import { type AuthService, createAuthService } from './auth-service';
import { namesStoredFor, stored, storedFor } from './device-storage';
import { settleSignOut } from './late-sign-out';
import { keepQueries } from './saved-queries';

const lastUser = stored<User>('user');
/** Stored with each sign-in, so that a build with another default can't send it the token. */
const lastServer = stored<string>('server');

/** Who is signed in on this device. */
class Session {
  restored = false;
  user: User | undefined = undefined;
  server = serverUrl();
  /** What features erase, besides stored values, when a user signs out. */
  readonly erasers: ((userId: string) => Promise<void>)[] = [];
  eraseQueries: (() => Promise<void>) | undefined = undefined;
  auth: AuthService = createAuthService({
    userId: () => this.user?.id,
    onRenewed: (user) => this.update(user),
    onEnded: (isDeleted) => void this.leave({ keepDrafts: !isDeleted }),
  });

  constructor() {
    makeAutoObservable(this, { user: observableRef, auth: false, erasers: false, eraseQueries: false });
    setTokenSource({ getToken: (refused) => this.auth.getToken(refused) });
    onFailedCall((_, { code }) => code === 'SUSPENDED' && this.user && this.reload().catch(() => undefined));
  }

  /** Opens on the last user at once. The first request then renews their sign-in, or ends it. */
  async restore(): Promise<void> {
    const [user, server] = await Promise.all([lastUser.read(), lastServer.read()]);
    if (canChooseServer && server) this.useServer(server);
    void settleSignOut();
    await (user ? this.enter(user) : this.show(undefined));
  }

  async signUp(input: SignUpInput): Promise<void> {
    await this.enter(await this.auth.signUp(input));
  }

  async signIn(input: SignInInput): Promise<void> {
    await this.enter(await this.auth.signIn(input));
  }

  async signOut(): Promise<void> {
    await this.auth.signOut();
    await this.leave({ keepDrafts: false });
  }

  /** Ends the sign-in with a request that must succeed first. */
  async endWith(request: 'signOutEverywhere' | 'deleteMe'): Promise<void> {
    await call(accountApi[request], {});
    await this.leave({ keepDrafts: false });
  }

  async change(body: ProfileChange): Promise<void> {
    this.update(await call(accountApi.updateMe, { body }));
  }

  async reload(): Promise<User> {
    const user = await call(accountApi.me, {});
    this.update(user);
    return user;
  }

  /** Only while nobody is signed in. No token of the old server is left to be sent to the new one. */
  async changeServer(url: string): Promise<void> {
    await this.auth.forget();
    this.useServer(url);
    await lastServer.write(url);
    await checkConnection();
    void queryClient.resetQueries();
  }

  async leave({ keepDrafts }: { keepDrafts: boolean }): Promise<void> {
    const { user, eraseQueries } = this;
    this.show(undefined);
    await eraseQueries?.();
    queryClient.clear();
    await this.auth.forget();
    // Neither may keep a user from leaving.
    void Promise.allSettled([clearCaches(), push.unsubscribe()]);
    if (!user || keepDrafts) return;
    for (const erase of this.erasers) await erase(user.id);
    for (const name of await namesStoredFor(user.id)) await storedFor(user.id, name).write(undefined);
  }

  private useServer(url: string): void {
    setServerUrl(url);
    this.server = url;
  }

  private async enter(user: User): Promise<void> {
    // A screen that was closing may have left an answer of the last user's behind.
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'server' });
    if (canChooseServer) await lastServer.write(serverUrl());
    this.eraseQueries = await keepQueries(user.id);
    this.show(user);
  }

  /** A late answer must not bring back a user who has left. */
  private update(user: User): void {
    if (user.id === this.user?.id) this.show(user);
  }

  private show(user: User | undefined): void {
    if (user) setLanguage(user.language);
    this.user = user;
    this.restored = true;
    void lastUser.write(user);
  }
}

export const session = new Session();

export function currentUser(): User {
  if (!session.user) throw new Error('Nobody is signed in.');
  return session.user;
}
