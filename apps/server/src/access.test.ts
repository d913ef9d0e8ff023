import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { routesOf, setScene } from './testing/scene';
import { startServer } from './testing/server';

/**
 * Who may call each route, and the status that it then gives those with no part in the gift, campaign, pledge or
 * thread that it names: a stranger and a former taker, and after the slash, if it differs, a user whom the giver blocked.
 */
const rules = {
  'anyone 200': [
    'GET /health',
    'GET /server',
    'GET /share/legal',
    'GET /share/gifts/{id}',
    'GET /share/campaigns/{id}',
    'GET /share/campaigns/{id}/poster',
    'GET /photos/{*}',
    'POST /share/notices',
    'POST /auth/reset',
    'POST /auth/signup',
  ],
  'anyone 400': ['POST /auth/reset/confirm', 'POST /auth/email/confirm', 'POST /auth/unsubscribe'],
  'anyone 401': ['POST /auth/login', 'POST /auth/refresh'],
  'account 200': [
    'GET /me',
    'GET /me/export',
    'GET /me/decisions',
    'POST /me/password',
    'POST /auth/logout',
    'POST /auth/logout/all',
    'DELETE /me',
  ],
  'member 200': [
    'PATCH /me',
    'POST /me/email',
    'POST /me/email/resend',
    'GET /me/unread',
    'GET /me/gifts',
    'GET /me/reservations',
    'GET /me/campaigns',
    'GET /me/pledges',
    'GET /me/push/key',
    'PUT /me/push',
    'GET /notifications',
    'POST /notifications/read',
    'GET /gifts',
    'GET /gifts/pins',
    'GET /campaigns',
    'POST /campaigns',
    'GET /campaigns/needs',
    'GET /alerts',
    'POST /alerts',
    'GET /threads',
    'POST /reports',
    'GET /blocks',
    'PUT /blocks/{userId}',
    'DELETE /blocks/{userId}',
  ],
  // No file, and another user's photo.
  'member 400': ['POST /photos', 'POST /gifts'],
  'member 200/404': [
    'GET /gifts/{id}',
    'POST /gifts/{id}/watch',
    'DELETE /gifts/{id}/watch',
    'GET /campaigns/{id}',
    'GET /campaigns/{id}/pledges',
    'POST /campaigns/{id}/pledges',
  ],
  'member 409/404': ['POST /gifts/{id}/reserve'],
  'member 403/404': [
    'PATCH /gifts/{id}',
    'POST /gifts/{id}/cancel',
    'POST /gifts/{id}/collect',
    'POST /gifts/{id}/give',
    'POST /gifts/{id}/withdraw',
    'POST /gifts/{id}/confirm',
    'PATCH /campaigns/{id}',
    'POST /campaigns/{id}/items',
    'PATCH /campaigns/{id}/items/{itemId}',
    'POST /campaigns/{id}/end',
    'GET /campaigns/{id}/matches',
    'GET /campaigns/{id}/pledges.csv',
  ],
  'member 404': [
    'DELETE /alerts/{id}',
    'GET /pledges/{id}',
    'POST /pledges/{id}/accept',
    'POST /pledges/{id}/decline',
    'POST /pledges/{id}/receive',
    'POST /pledges/{id}/cancel',
    'GET /threads/{id}',
    'GET /threads/{id}/messages',
    'POST /threads/{id}/messages',
    'POST /threads/{id}/phrases',
    'POST /threads/{id}/read',
    'POST /threads/{id}/pickup',
    'POST /threads/{id}/pickup/accept',
    'GET /threads/{id}/pickup.ics',
  ],
  'member 403': [
    'GET /moderation/reports',
    'GET /moderation/reports/{id}/photos',
    'POST /moderation/reports/{id}/decide',
    'GET /moderation/decisions',
    'POST /moderation/decisions/{id}/undo',
  ],
};

const ruleOf = new Map(Object.entries(rules).flatMap(([rule, names]) => names.map((name) => [name, rule])));

function expectedOf(rule: string) {
  const [access, statuses] = rule.split(' ');
  const [stranger, blocked = stranger] = statuses.split('/').map(Number);
  const signedOut = access === 'anyone' ? stranger : 'UNAUTHORIZED';
  const suspended = access === 'member' ? 'SUSPENDED' : stranger;
  return { nobody: signedOut, stranger, formerTaker: stranger, blocked, suspended, deleted: signedOut };
}

function textOf({ headers, body }) {
  if (headers.get('content-type') === 'application/zip')
    return Buffer.from(unzipSync(body)['data.json']).toString();
  return Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
}

test('every route has a rule, and every rule a route', async () => {
  const routes = await routesOf(await startServer());
  expect(routes.map(({ name }) => name).sort()).toEqual(Object.values(rules).flat().sort());
});

test('each route answers each outsider by its rule, and shows no street, exact point or e-mail address', async () => {
  const server = await startServer({ RATE_LIMITS: 'off' });
  const [stranger, formerTaker, blocked, suspended, deleted] = await server.users(5);
  const { giver, taker, moderator, ids, requestFor } = await setScene(server, [
    formerTaker,
    blocked,
    suspended,
    deleted,
  ]);
  await giver.put(`/blocks/${blocked.id}`);
  await moderator.suspend(suspended);
  await deleted.delete('/me');
  const outsiders = { nobody: server.nobody, stranger, formerTaker, blocked, suspended, deleted };
  const emails = [giver, taker, moderator, stranger, formerTaker, blocked, suspended, deleted].map(
    ({ email }) => email,
  );
  const { location } = (await giver.get(`/gifts/${ids.gifts}`)).body;
  expect(textOf(await taker.get(`/campaigns/${ids.campaigns}`))).toContain(location.street);

  // Reads come first, and what changes an account last.
  const stage = ({ name, method }) =>
    method === 'GET' ? 0 : 2 + ['PUT /blocks/{userId}', 'POST /me/email', 'DELETE /me'].indexOf(name);
  for (const route of (await routesOf(server)).sort((a, b) => stage(a) - stage(b))) {
    const rule = ruleOf.get(route.name);
    const seen = {};
    for (const [who, user] of Object.entries(outsiders)) {
      const { path, query, body } = requestFor(route);
      const answer = await user.send(route.method, `${path}?${new URLSearchParams(query)}`, body);
      const { code } = answer.body;
      seen[who] =
        !rule.startsWith('anyone') && ['UNAUTHORIZED', 'SUSPENDED'].includes(code) ? code : answer.status;
      for (const secret of [
        location.street,
        String(location.lat),
        ...emails.filter((email) => email !== user.email),
      ])
        expect.soft(textOf(answer), `${route.name} as ${who}`).not.toContain(secret);
      if (answer.status === 200 && route.name.includes('logout')) await user.signInAgain();
    }
    expect.soft(seen, route.name).toEqual(expectedOf(rule));
  }
});
