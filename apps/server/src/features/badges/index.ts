import { chatApi } from '@free-goods/domain/chat';
import { route } from '../../infra/http/routes';
import { countUnread } from '../chat';
import { countUnreadNotifications } from '../notifications';
import { countOpenReports } from '../safety';

export const badgesRoute = route(chatApi.unread, async ({ db }, { userId, isModerator }) => ({
  messages: await countUnread(db, userId),
  notifications: await countUnreadNotifications(db, userId),
  reports: isModerator ? await countOpenReports(db, userId) : undefined,
}));
