export { serverChat } from './chat-service';
export { MessagesScreen } from './messages-screen';
export { ThreadScreen } from './thread-screen';
export { storeMessages } from './use-messages';
