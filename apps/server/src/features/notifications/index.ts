import type { Job } from '../../infra/outbox';
import { checkReceipts, sendExpoPushes } from './expo-push';
import { mailDigest } from './mail';
import { sendWebPush } from './web-push';

export {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
  retractNotifications,
} from './inbox';
export { notify } from './notify';
export { notificationRoutes } from './routes';

export const notificationJobs: Job[] = [sendExpoPushes, checkReceipts, sendWebPush, mailDigest];
