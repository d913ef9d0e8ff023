import { accountApi, type Credentials } from '@free-goods/domain/accounts';
import { Refusal } from '@free-goods/domain/api';
import type { FastifyReply } from 'fastify';
import { SECOND, toIso } from '../../infra/clock';
import { command, type Route, route } from '../../infra/http/routes';
import { type Services, write } from '../../infra/services';
import { signIn, signUp, updateProfile } from './commands';
import { endSignIn, REFRESH_LIFETIME, renewSignIn, type Tokens } from './sign-ins';
import { showOwnUser } from './views';

const REFRESH_COOKIE = 'free_goods_refresh';
const cookieScope = { path: '/auth', httpOnly: true, sameSite: 'strict' } as const;

async function handOver(
  { db, settings }: Services,
  reply: FastifyReply,
  refreshIn: 'body' | 'cookie',
  tokens: Tokens,
): Promise<Credentials> {
  const answer = {
    token: tokens.token,
    expiresAt: toIso(tokens.expiresAt),
    user: await showOwnUser(db, tokens.userId),
  };
  if (refreshIn === 'body') return { ...answer, refreshToken: tokens.refreshToken };
  reply.setCookie(REFRESH_COOKIE, tokens.refreshToken, {
    ...cookieScope,
    secure: settings.isHttps,
    maxAge: REFRESH_LIFETIME / SECOND,
  });
  return answer;
}

export const accountRoutes: Route[] = [
  route(accountApi.signUp, async (services, { body, reply }) =>
    handOver(services, reply, body.refreshIn, await signUp(services, body)),
  ),

  route(accountApi.signIn, async (services, { body, request, reply }) =>
    handOver(services, reply, body.refreshIn, await signIn(services, body, request.ip)),
  ),

  route(accountApi.refresh, async (services, { body, request, reply }) => {
    // What came in a cookie only ever goes back in one, out of any script's reach.
    const refreshToken =
      body.refreshIn === 'cookie'
        ? (body.refreshToken ?? request.cookies[REFRESH_COOKIE])
        : body.refreshToken;
    if (!refreshToken) throw new Refusal('UNAUTHORIZED');
    const tokens = await write(services, (current) => renewSignIn(current, refreshToken));
    return handOver(services, reply, body.refreshIn, tokens);
  }),

  route(accountApi.signOut, async ({ db }, { signInId, reply }) => {
    await endSignIn(db, signInId);
    reply.clearCookie(REFRESH_COOKIE, cookieScope);
    return {};
  }),

  route(accountApi.me, ({ db }, { userId }) => showOwnUser(db, userId)),

  command(accountApi.updateMe, {
    run: (current, { userId, body }) => updateProfile(current, userId, body),
    present: ({ db }, { userId }) => showOwnUser(db, userId),
  }),
];
