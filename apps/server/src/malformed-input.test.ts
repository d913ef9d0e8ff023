import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { startRecorder } from './testing/recorder';
import { routesOf, setScene } from './testing/scene';
import { startServer } from './testing/server';

const REQUESTS_PER_ROUTE = 60;
/** Not a measure of speed: it turns a hang into a failure that names its request. */
const PATIENCE = 20_000;

const oddText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '_',
    "'; --",
    '../..',
    '__proto__',
    'NaN',
    '1e999',
    '-0',
    'ﷺ'.repeat(100),
  ),
  fc.constantFrom(
    '999999999999999.a',
    '2147483648.after',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    'a@b',
  ),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(300, 3000, 70_000).map((length) => 'x'.repeat(length)),
);
const oddNumber = fc.constantFrom(-1, 0, 0.5, 1e-320, 2 ** 31, 2 ** 53, 1e308, -1e308);
const oddValue = fc.oneof(
  oddText,
  oddNumber,
  fc.constantFrom(null, undefined, [], {}),
  fc.jsonValue({ maxDepth: 2 }),
);

const rawBody = fc.tuple(
  fc.constantFrom(
    'application/json',
    'text/plain',
    'multipart/form-data',
    'multipart/form-data; boundary=b',
    'x',
    'application/x-www-form-urlencoded',
  ),
  fc.constantFrom(
    '{',
    'null',
    '[]',
    '{"__proto__":{"a":1}}',
    `${'['.repeat(30_000)}${']'.repeat(30_000)}`,
    `{"a":${'['.repeat(30_000)}${']'.repeat(30_000)}}`,
    `"${'x'.repeat(70_000)}"`,
    '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\ncut short',
    '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nno photo\r\n--b--\r\n',
  ),
);

/** What a schema allows, with a liking for its edges. */
function fitting(schema, values) {
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((each) => fitting(each, values)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.properties) return fieldsOf(schema.properties, schema.required ?? [], values);
  if (schema.items) return fc.array(fc.oneof(fitting(schema.items, values), oddValue), { maxLength: 3 });
  const { type, minimum = 0, maximum = 100 } = schema;
  if (type === 'boolean') return fc.boolean();
  if (type === 'string') return oddText;
  return fc.oneof(fc.constantFrom(minimum, maximum), fc.integer({ min: Math.ceil(minimum), max: maximum }));
}

/** Most fields stay valid, so that the odd one gets past validation and reaches the database. */
function fieldsOf(properties, required, values) {
  const field = ([name, schema]) => [
    name,
    fc.oneof(
      { weight: 6, arbitrary: fc.constant(required.includes(name) ? values[name] : undefined) },
      { weight: 3, arbitrary: fitting(schema, values) },
      { weight: 1, arbitrary: oddValue },
    ),
  ];
  return fc.record(Object.fromEntries(Object.entries(properties).map(field)));
}

const escaped = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());

function requestsTo(route, { values, ids, requestFor }) {
  const { schema } = requestFor(route);
  const inQuery = (route.operation.parameters ?? []).filter((each) => each.in === 'query');
  const json = (schema ? fitting(schema, values) : oddValue).map((body) => [
    'application/json',
    JSON.stringify(body),
  ]);
  const rarely = (arbitrary) =>
    fc.oneof({ weight: 5, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary });
  return fc.record({
    // Dots alone would be resolved by the client, and name another route.
    id: rarely(
      fc.oneof(
        oddText.map((text) => `x${escaped(text)}`),
        fc.constantFrom('%', '%ff', ...Object.values(ids)),
      ),
    ),
    query: fieldsOf(
      Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])),
      inQuery.filter(({ required }) => required).map(({ name }) => name),
      values,
    ),
    content:
      route.method === 'GET'
        ? fc.constant([])
        : fc.oneof({ weight: 3, arbitrary: json }, { weight: 1, arbitrary: rawBody }),
    key: rarely(fc.constantFrom('a', 'ÿ', 'x'.repeat(300))),
    who: fc.constantFrom('giver', 'taker'),
  });
}

test('no route answers malformed or oversized input with a 500, or not at all', {
  timeout: 300_000,
}, async () => {
  vi.stubEnv('EXPO_BASE_URL', `http://${(await startRecorder()).host}`);
  const server = await startServer({ RATE_LIMITS: 'off' });
  const routes = await routesOf(server);
  const faults = [];
  const served = new Set();
  let scene = await setScene(server);
  for (const [seed, route] of routes.entries()) {
    const requests = fc.sample(requestsTo(route, scene), {
      seed,
      numRuns: REQUESTS_PER_ROUTE,
      unbiased: true,
    });
    for (const { id, query, content, key, who } of requests) {
      const { path } = scene.requestFor(route, (real) => id ?? real);
      const search = Object.entries(query).flatMap(([name, value]) =>
        value === undefined ? [] : `${name}=${escaped(value)}`,
      );
      const [type, body] = content;
      const { token } = route.path.startsWith('/moderation') ? scene.moderator : scene[who];
      const headers = {
        authorization: `Bearer ${token}`,
        ...(type && { 'content-type': type }),
        ...(key && { 'idempotency-key': key }),
      };
      // Node refuses an overlong address itself, before any route.
      const address = `${server.url}${path}?${search.join('&')}`.slice(0, 12_000);
      const status = await fetch(address, {
        method: route.method,
        headers,
        body,
        signal: AbortSignal.timeout(PATIENCE),
      })
        .then((response) => response.arrayBuffer().then(() => response.status))
        .catch((error) => `${error} ${error.cause}`);
      if (status === 200) served.add(route.name);
      if (!(status < 500))
        faults.push(`${status} ${route.name} ${address.slice(0, 200)} ${type} ${body?.slice(0, 200)}`);
    }
    if (route.method !== 'GET' && served.has(route.name)) scene = await setScene(server);
  }
  await server.worker.runJobs();
  expect(faults).toEqual([]);
  expect(server.log.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
  // Input that was always refused at the door would prove little.
  expect(
    served.size / routes.length,
    routes
      .map(({ name }) => name)
      .filter((name) => !served.has(name))
      .join(),
  ).toBeGreaterThan(0.8);
});
