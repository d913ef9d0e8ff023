import { accountApi, type Credentials } from '@free-goods/domain/accounts';
import { Refusal } from '@free-goods/domain/api';
import type { FastifyReply } from 'fastify';
import { SECOND, toIso } from '../../infra/clock';
import { networkOf } from '../../infra/http/network';
import { command, type Route, route, showNothing } from '../../infra/http/routes';
import { type Services, write } from '../../infra/services';
import { signIn, signUp, updateProfile } from './commands';
import { changeEmail, confirmEmail, resendConfirmation } from './email-commands';
import { changePassword, confirmReset, requestReset } from './password-commands';
import { endSignIns, REFRESH_LIFETIME, renewSignIn, type Tokens } from './sign-ins';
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

/** Tells a browser to drop its refresh token and the photos that it has cached. */
export function forgetBrowser(reply: FastifyReply): Record<string, never> {
  reply.clearCookie(REFRESH_COOKIE, cookieScope).header('clear-site-data', '"cache"');
  return {};
}

/** A device keeps an expired sign-in's drafts, but not a deleted account's. */
async function explainRefusal({ db }: Services, userId: string | undefined, error: unknown): Promise<never> {
  if (!userId || !(error instanceof Refusal)) throw error;
  const user = await db.selectFrom('users').select('deleted_at').where('id', '=', userId).executeTakeFirst();
  throw user?.deleted_at ? new Refusal('UNAUTHORIZED', { accountDeleted: true }) : error;
}

export const accountRoutes: Route[] = [
  route(accountApi.signUp, async (services, { body, request, reply }) =>
    handOver(services, reply, body.refreshIn, await signUp(services, body, networkOf(request))),
  ),

  route(accountApi.signIn, async (services, { body, request, reply }) =>
    handOver(services, reply, body.refreshIn, await signIn(services, body, networkOf(request))),
  ),

  route(accountApi.refresh, async (services, { body, request, reply }) => {
    // What came in a cookie only ever goes back in one, out of any script's reach.
    const refreshToken =
      body.refreshIn === 'cookie'
        ? (body.refreshToken ?? request.cookies[REFRESH_COOKIE])
        : body.refreshToken;
    const tokens = await write(services, (current) => renewSignIn(current, refreshToken ?? '')).catch(
      (error: unknown) => explainRefusal(services, body.userId, error),
    );
    return handOver(services, reply, body.refreshIn, tokens);
  }),

  route(accountApi.signOut, async (services, { userId, signInId, reply }) => {
    await write(services, (current) => endSignIns(current, userId, { only: signInId }));
    return forgetBrowser(reply);
  }),
  route(accountApi.signOutEverywhere, async (services, { userId, reply }) => {
    await write(services, (current) => endSignIns(current, userId));
    return forgetBrowser(reply);
  }),
  route(accountApi.requestReset, (services, { body, request }) =>
    requestReset(services, body.email, networkOf(request)).then(showNothing),
  ),
  route(accountApi.confirmReset, (services, { body, request }) =>
    confirmReset(services, body.token, body.password, networkOf(request)).then(showNothing),
  ),
  route(accountApi.changePassword, (services, call) =>
    changePassword(services, call, call.body, networkOf(call.request)).then(showNothing),
  ),

  route(accountApi.changeEmail, async (services, { userId, body, request }) => {
    await changeEmail(services, userId, body, networkOf(request));
    return showOwnUser(services.db, userId);
  }),
  route(accountApi.confirmEmail, (services, { body }) =>
    confirmEmail(services, body.token).then(showNothing),
  ),
  command(accountApi.resendConfirmation, {
    run: (current, { userId }) => resendConfirmation(current, userId),
    present: showNothing,
  }),
  route(accountApi.me, ({ db }, { userId }) => showOwnUser(db, userId)),

  command(accountApi.updateMe, {
    run: (current, { userId, body }) => updateProfile(current, userId, body),
    present: ({ db }, { userId }) => showOwnUser(db, userId),
  }),
];
