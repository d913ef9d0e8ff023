import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { push } from './push';

jest.mock('expo-notifications', () => require('../testing/notifications'));
beforeEach(() => jest.clearAllMocks());

test.each([
  ['not asked yet', { granted: false, status: 'undetermined', canAskAgain: true }, 'askable'],
  ['refused once', { granted: false, status: 'denied', canAskAgain: true }, 'askable'],
  ['refused for good', { granted: false, status: 'denied', canAskAgain: false }, 'refused'],
  ['held but switched off', { granted: true, status: 'denied', canAskAgain: true }, 'refused'],
  [
    'provisional',
    { granted: false, status: 'undetermined', canAskAgain: true, ios: { status: 3 } },
    'granted',
  ],
  ['granted', { granted: true, status: 'granted', canAskAgain: true }, 'granted'],
])('a permission that is %s', async (_, answer, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(answer);
  expect(await push.permission()).toBe(expected);
});

test('Android has its channel before it is asked', async () => {
  Notifications.requestPermissionsAsync.mockImplementationOnce(() =>
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    ),
  );
  await push.ask();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();
});

test('a sign-in right after a sign-out gets the new token', async () => {
  let token = 'old';
  Notifications.dismissAllNotificationsAsync.mockRejectedValueOnce(new Error('Refused'));
  Notifications.unregisterForNotificationsAsync.mockImplementationOnce(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    token = 'new';
  });
  Notifications.getExpoPushTokenAsync.mockImplementationOnce(async () => ({ data: token }));
  void push.unsubscribe();
  expect(await push.subscribe()).toEqual({ expoToken: 'new' });
  expect(Notifications.setAutoServerRegistrationEnabledAsync).toHaveBeenCalledWith(false);
});

test('the tap that started the app counts once, and one without a path not at all', () => {
  const opened = jest.fn();
  Notifications.tap({ path: 'messages/1' });
  push.onOpen(opened)();
  const stop = push.onOpen(opened);
  Notifications.tap({});
  stop();
  expect(opened.mock.calls).toEqual([['messages/1']]);
});

test('a build without an Expo project does not ask', async () => {
  const config = jest.replaceProperty(require('expo-constants'), 'expoConfig', {});
  expect(await push.permission()).toBe('unsupported');
  config.restore();
});
