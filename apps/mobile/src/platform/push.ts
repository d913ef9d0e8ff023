import type { PushTarget } from '@free-goods/domain/notifications';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export type PushPermission = 'granted' | 'askable' | 'refused' | 'unsupported';

export interface Push {
  permission(): Promise<PushPermission>;
  ask(): Promise<void>;
  /** Needs the permission. */
  subscribe(webPushKey: () => Promise<string>): Promise<PushTarget>;
  unsubscribe(): Promise<void>;
  /** Hears of each tap on a notification, with its screen's path. Returns the function that stops that. */
  onOpen(listener: (path: string) => void): () => void;
}

/** Android only asks for the permission once a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS === 'android')
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Free Goods',
      importance: Notifications.AndroidImportance.HIGH,
    });
}

/** Android deletes a token over the network. A sign-in that came sooner would register the dying one. */
let leaving: Promise<unknown> | undefined;

// No handler is set, so the open app shows no banner: its badges say the same.
export const push: Push = {
  async permission() {
    // Expo's service gives no token to a build without a project.
    if (!Constants.expoConfig?.extra?.eas?.projectId) return 'unsupported';
    const { granted, status, canAskAgain, ios } = await Notifications.getPermissionsAsync();
    // Android can hold the permission and still have the app's notifications switched off.
    if (granted) return status === 'granted' ? 'granted' : 'refused';
    // These are delivered, only quietly.
    if (ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
    return canAskAgain ? 'askable' : 'refused';
  },
  async ask() {
    await ensureChannel();
    await Notifications.requestPermissionsAsync();
  },
  async subscribe() {
    await leaving;
    await ensureChannel();
    // If the device's own token changes later, the library tells Expo's service by itself.
    return { expoToken: (await Notifications.getExpoPushTokenAsync()).data };
  },
  async unsubscribe() {
    leaving = Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      // The library would otherwise register the device again at the next start.
      Notifications.setAutoServerRegistrationEnabledAsync(false),
      Notifications.unregisterForNotificationsAsync(),
    ]);
    await leaving;
  },
  onOpen(listener) {
    const open = (response: Notifications.NotificationResponse | null): void => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    };
    // The tap that started the app came before anyone listened.
    open(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(open);
    return () => taps.remove();
  },
};
