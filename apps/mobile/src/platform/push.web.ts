import type { PushTarget } from '@free-goods/domain/notifications';
import type { Push } from './push';

const permissions = { granted: 'granted', default: 'askable', denied: 'refused' } as const;

export const push: Push = {
  // Safari offers push only to an app on the home screen, and no browser on plain HTTP.
  permission: async () =>
    'serviceWorker' in navigator && 'PushManager' in window
      ? permissions[Notification.permission]
      : 'unsupported',
  ask: async () => void (await Notification.requestPermission()),
  async subscribe(webPushKey) {
    const { pushManager } = await navigator.serviceWorker.ready;
    const subscription =
      (await pushManager.getSubscription()) ??
      (await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey: await webPushKey() }));
    return subscription.toJSON() as PushTarget;
  },
  async unsubscribe() {
    const registration = await navigator.serviceWorker?.getRegistration();
    for (const shown of (await registration?.getNotifications()) ?? []) shown.close();
    await (await registration?.pushManager.getSubscription())?.unsubscribe();
  },
  onOpen(listener) {
    const open = ({ data }: MessageEvent): void => listener(data.path);
    navigator.serviceWorker?.addEventListener('message', open);
    return () => navigator.serviceWorker?.removeEventListener('message', open);
  },
};
