// Loopback stand-ins for the push services, written from RFC 8030, 8291 and 8292 and from Expo's documentation.
import { createECDH, createPublicKey, randomBytes, randomUUID, verify } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { decrypt } from 'http_ece';
import { onTestFinished } from 'vitest';

/** Each request takes the next of `script` (a status with headers, or 'hang'), or else gets the usual answer. */
async function startService(answer) {
  const service = { script: [], requests: [] };
  const server = createServer(async (request, response) => {
    const content = await buffer(request);
    service.requests.push(request);
    const next = service.script.shift();
    if (next === 'hang') return;
    const { status, headers, body } = next ?? answer(request, content);
    response.writeHead(status, headers).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const stop = () => server.close().closeAllConnections();
  return Object.assign(service, { url: `http://127.0.0.1:${server.address().port}`, stop });
}

function isSignedBy(publicKey: string, audience: string, authorization = '') {
  const [, header, claims, signature, k] =
    /^vapid t=([\w-]+)\.([\w-]+)\.([\w-]+), ?k=([\w-]+)$/.exec(authorization) ?? [];
  if (k !== publicKey) return false;
  const point = Buffer.from(k, 'base64url');
  const [x, y] = [1, 33].map((start) => point.toString('base64url', start, start + 32));
  const key = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
  const { aud, exp, sub } = JSON.parse(Buffer.from(claims, 'base64url').toString());
  const hoursLeft = (exp - Date.now() / 1000) / 3600;
  const signed = Buffer.from(`${header}.${claims}`);
  return (
    aud === audience &&
    hoursLeft > 0 &&
    hoursLeft <= 24 &&
    /^(mailto|https):/.test(sub) &&
    verify('sha256', signed, { key, dsaEncoding: 'ieee-p1363' }, Buffer.from(signature, 'base64url'))
  );
}

export async function startWebPush() {
  const browsers = new Map();
  const service = await startService(({ url, headers }, content) => {
    const browser = browsers.get(service.url + url);
    if (!browser) return { status: 404 };
    if (!isSignedBy(browser.serverKey, service.url, headers.authorization)) return { status: 403 };
    if (!/^\d+$/.test(headers.ttl) || headers['content-encoding'] !== 'aes128gcm') return { status: 400 };
    if (content.length > 4096) return { status: 413 };
    browser.pushes.push(JSON.parse(decrypt(content, { version: 'aes128gcm', ...browser.secrets })));
    return { status: 201 };
  });
  onTestFinished(service.stop);

  /** Subscribes a new browser to the server's key, and registers it for the user. */
  async function subscribe(user) {
    const secrets = {
      privateKey: createECDH('prime256v1'),
      authSecret: randomBytes(16).toString('base64url'),
    };
    const target = {
      endpoint: `${service.url}/${randomUUID()}`,
      keys: { p256dh: secrets.privateKey.generateKeys('base64url'), auth: secrets.authSecret },
    };
    const browser = {
      target,
      secrets,
      serverKey: (await user.get('/me/push/key')).body.publicKey,
      pushes: [],
    };
    browsers.set(target.endpoint, browser);
    await user.put('/me/push', target);
    return browser;
  }
  return Object.assign(service, { subscribe, env: { WEB_PUSH_ORIGINS: service.url } });
}

/** One for a whole test file, since the SDK reads its address once. */
export async function startExpo() {
  const refusal = (status, code) => ({ status, body: { errors: [{ code, message: code }] } });
  const outcome = (error) =>
    error ? { status: 'error', message: error, details: { error } } : { status: 'ok' };
  const tickets = new Map();

  function send(messages) {
    if (messages.length > 100) return refusal(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    if (new Set(messages.map(({ to }) => to.includes('foreign'))).size > 1)
      return refusal(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS');
    const at = performance.now();
    if (expo.pushes.filter((push) => push.at > at - 1000).length + messages.length > 600)
      return refusal(429, 'TOO_MANY_REQUESTS');
    const data = messages.map((message) => {
      if (expo.ticketErrors[message.to]) return outcome(expo.ticketErrors[message.to]);
      const id = randomUUID();
      tickets.set(id, message.to);
      expo.pushes.push({ ...message, at });
      return { status: 'ok', id };
    });
    return { status: 200, body: { data } };
  }

  function receipts({ ids }) {
    if (ids.length > 1000) return refusal(400, 'PUSH_TOO_MANY_RECEIPTS');
    const data = Object.fromEntries(ids.map((id) => [id, outcome(expo.receiptErrors[tickets.get(id)])]));
    return { status: 200, body: { data } };
  }

  const expo = await startService(({ url, headers }, content) => {
    const handle = { '/--/api/v2/push/send': send, '/--/api/v2/push/getReceipts': receipts }[url];
    return handle(JSON.parse(headers['content-encoding'] === 'gzip' ? gunzipSync(content) : content));
  });
  process.env.EXPO_BASE_URL = expo.url;
  const sdk = pathToFileURL(createRequire(import.meta.url).resolve('expo-server-sdk'));
  const { sendApiUrl } = await import(new URL('ExpoClientValues.js', sdk).href);
  if (!sendApiUrl.startsWith(`${expo.url}/`)) throw new Error('The SDK was loaded with another address.');
  const reset = () =>
    Object.assign(expo, { script: [], requests: [], pushes: [], ticketErrors: {}, receiptErrors: {} });
  return Object.assign(reset(), { reset });
}
