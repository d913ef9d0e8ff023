import { act, cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Modal } from 'react-native';
import { tap } from './testing/notifications';
import { moveTo, open, openAs, press, resetPhone, see, traffic, type } from './testing/phone';
import { PASSWORD, startServer } from './testing/server';

const { queryClient, setServerUrl } = require('./api');
const { session } = require('./features/session');

let [server, second, me, other, gift] = [];
beforeAll(async () => {
  [server, second] = await Promise.all([startServer(), startServer()]);
  [me, other] = await Promise.all([server.signUp('Taker'), server.signUp('Giver')]);
  gift = await me.post(`/gifts/${(await other.publish('A brass lamp')).id}/reserve`);
});
beforeEach(() => resetPhone(server.url));
afterAll(async () => {
  await resetPhone(server.url);
  await Promise.all([server.stop(), second.stop()]);
});

test("Android's Back closes a sheet, then leads from a link's screen to Home, then leaves", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openAs(me, `gifts/${gift.id}`);
  await press('Cancel reservation');
  await see('Cancel the reservation?');
  // While a modal is open, Android gives Back to it alone.
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.queryByText('Cancel the reservation?')).toBeNull();
  await see('Cancel reservation');

  const [, back] = listen.mock.calls.at(-1);
  await act(async () => expect(back()).toBe(true));
  await see('Give');
  expect(back()).toBe(false);
});

test('in the background nothing is polled and the socket is closed, and on return the app catches up', async () => {
  await openAs(me, `messages/${gift.threadId}`);
  await see('You reserved this gift');
  await waitFor(() => expect(traffic.sockets.at(-1).readyState).toBe(WebSocket.OPEN));
  const intervals = jest.spyOn(globalThis, 'setInterval');
  await act(() => queryClient.invalidateQueries());
  await moveTo('background');
  await waitFor(() => expect(traffic.sockets.at(-1).readyState).toBe(WebSocket.CLOSED));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  // Every poll's timer fires now, in place of a wait.
  const polls = intervals.mock.calls.filter(([, delay]) => delay >= 1000);
  expect(polls).not.toEqual([]);
  await act(async () => {
    for (const [poll] of polls) poll();
    expect(queryClient.isFetching()).toBe(0);
  });

  await other.post(`/threads/${gift.threadId}/messages`, { text: 'Are you coming?' });
  await moveTo('active');
  await see('Are you coming?');
  await waitFor(() => expect(traffic.sockets.at(-1).readyState).toBe(WebSocket.OPEN));
  intervals.mockRestore();
});

test('a tap on a push opens its screen, whether it starts the app or finds it open', async () => {
  tap({ path: `messages/${gift.threadId}` });
  await openAs(me, '');
  await see('You reserved this gift');
  await act(async () => tap({ path: 'profile' }));
  await see('Download my data');
});

test('a screen that crashes offers Retry and Back', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const spoil = () =>
    act(async () => queryClient.setQueriesData({ queryKey: ['gifts', 'one'] }, { id: gift.id }));
  await openAs(me, `gifts/${gift.id}`);
  await see('Cancel reservation');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await moveTo('background');
  await spoil();
  await press('Retry');
  await moveTo('active');
  await see('Cancel reservation');
  await moveTo('background');
  await spoil();
  await see('Retry');
  await press('Back');
  await moveTo('active');
  await see('Give');
  logged.mockRestore();
});

test('a token goes only to the server that issued it, also in a build with another default', async () => {
  const member = await second.signUp();
  await openAs(me, 'profile');
  await see('A brass lamp');
  await act(() => session.signOut());
  const ofFirst = traffic.requests.flatMap(({ headers }) => headers?.authorization ?? []);
  expect(ofFirst).not.toEqual([]);

  await press('Community');
  await type('Server address', `${second.url}/app/welcome`);
  await press('Connect');
  await see(second.url);
  traffic.requests = [];
  traffic.sockets = [];
  await type('E-mail', member.email);
  await type('Password', PASSWORD);
  await press('Sign in');
  await see('Give');

  // The later build starts with its own address, and with no access token, so it must renew.
  await cleanupAsync();
  setServerUrl(server.url);
  const getToken = session.auth.getToken;
  const held = await getToken();
  await open('profile');
  await act(() => getToken(held));
  await see('Download my data');

  const sent = [...traffic.requests, ...traffic.sockets];
  expect(new Set(sent.map(({ url }) => new URL(url).host))).toEqual(new Set([new URL(second.url).host]));
  expect(sent.some(({ url }) => url.endsWith('/auth/refresh'))).toBe(true);
  expect(sent.filter(({ headers }) => ofFirst.includes(headers?.authorization))).toEqual([]);
});
