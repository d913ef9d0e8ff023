import {
  accountApi,
  type Language,
  type SignInInput,
  type SignUpInput,
  type User,
} from '@free-goods/domain/accounts';
import { makeAutoObservable } from 'mobx';
import { call, queryClient, setTokenSource } from '../../api';
import { setLanguage } from '../../i18n';
import { type AuthService, createAuthService } from './auth-service';
import { namesStoredFor, stored, storedFor } from './device-storage';

const lastUser = stored<User>('user');

/** Who is signed in on this device. */
class Session {
  restored = false;
  user: User | undefined = undefined;
  /** What features erase, besides stored values, when a user signs out. */
  readonly erasers: ((userId: string) => Promise<void>)[] = [];
  auth: AuthService = createAuthService({
    userId: () => this.user?.id,
    onRenewed: (user) => this.show(user),
    onExpired: () => this.show(undefined),
  });

  constructor() {
    makeAutoObservable(this, { auth: false, erasers: false });
    setTokenSource({ getToken: (refused) => this.auth.getToken(refused) });
  }

  /** Opens on the last user at once. The first request then renews their sign-in, or ends it. */
  async restore(): Promise<void> {
    this.show(await lastUser.read());
  }

  async signUp(input: SignUpInput): Promise<void> {
    this.show(await this.auth.signUp(input));
  }

  async signIn(input: SignInInput): Promise<void> {
    this.show(await this.auth.signIn(input));
  }

  async signOut(): Promise<void> {
    const { id } = currentUser();
    await this.auth.signOut();
    for (const erase of this.erasers) await erase(id);
    for (const name of await namesStoredFor(id)) await storedFor(id, name).write(undefined);
    this.show(undefined);
  }

  async changeLanguage(language: Language): Promise<void> {
    this.show(await call(accountApi.updateMe, { body: { language } }));
  }

  private show(user: User | undefined): void {
    if (user?.id !== this.user?.id) queryClient.clear();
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
