// A stand-in for expo-notifications, which keeps the last tap as its native code does.
const listeners = new Set();
let lastTap = null;

module.exports = {
  AndroidImportance: { HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  getPermissionsAsync: jest.fn(async () => ({ granted: true, status: 'granted', canAskAgain: true })),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(() => Promise.reject(new Error('No "projectId" found.'))),
  dismissAllNotificationsAsync: jest.fn(),
  setAutoServerRegistrationEnabledAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => lastTap,
  clearLastNotificationResponse() {
    lastTap = null;
  },
  addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  tap(data) {
    const response = { notification: { request: { content: { data } } } };
    lastTap = response;
    for (const listener of listeners) listener(response);
  },
};
