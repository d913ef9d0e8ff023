export { NotificationsButton, NotificationsScreen } from './inbox';
export { PushOffer, usePushes } from './pushes';
export { NotificationSwitches } from './switches';
