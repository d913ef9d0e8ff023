import * as sdk from '@sentry/react-native';
import { isHardCrash } from '@sentry/react-native/dist/js/misc';
import { startSentry } from './sentry';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), setUser: jest.fn() }));

const DSN = 'http://key@127.0.0.1/1';

test('a fatal error stays fatal, and gains nothing else, after its event is stripped', async () => {
  await startSentry(DSN, () => ({ exception: { values: [{ type: 'TypeError' }] } }));
  const mechanism = { type: 'onerror', handled: false, data: { typed: 'Via Nassa' } };
  const sent = sdk.init.mock.lastCall[0].beforeSend({
    exception: { values: [{ value: 'Via Nassa', mechanism }] },
  });
  expect(isHardCrash(sent)).toBe(true);
  expect(JSON.stringify(sent)).not.toContain('Via Nassa');
});

test('native code is given an id to tell, and no addresses or pictures', async () => {
  const sentry = await startSentry(DSN, (event) => event);
  sentry.setUser('user-1');
  sentry.setUser(undefined);
  expect(sdk.setUser.mock.calls).toEqual([[{ id: 'user-1' }], [null]]);
  expect(sdk.init.mock.lastCall[0]).toMatchObject({
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    enableCaptureFailedRequests: false,
  });
});
