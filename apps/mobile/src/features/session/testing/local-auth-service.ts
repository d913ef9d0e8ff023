import type { User } from '@free-goods/domain/accounts';
import type { AuthService } from '../auth-service';

const localUser: User = {
  id: 'local-user',
  email: 'local@example.org',
  displayName: 'Local user',
  language: 'en',
  role: 'member',
  suspended: false,
  emailConfirmed: false,
  notifyByPush: true,
  notifyByMail: true,
  record: { memberSince: '2027-01-01T00:00:00.000Z', given: 0, collected: 0 },
  createdAt: '2027-01-01T00:00:00.000Z',
};

/** For component tests. No server accepts its token. */
export const localAuthService: AuthService = {
  signUp: async () => localUser,
  signIn: async () => localUser,
  signOut: async () => undefined,
  forget: async () => undefined,
  getToken: async () => 'local-token',
};
