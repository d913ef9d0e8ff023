export { serverChat } from './chat-service';
export { MessagesScreen } from './messages-screen';
export { ThreadScreen } from './thread-screen';
export { UnreadButton } from './unread-button';
export { storeMessages } from './use-messages';
