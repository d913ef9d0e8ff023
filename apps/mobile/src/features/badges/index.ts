export { BadgeButton, useUnread } from './badge-button';
export { UnreadButton } from './unread-button';
