export { BadgeButton, useUnread } from './badge-button';
