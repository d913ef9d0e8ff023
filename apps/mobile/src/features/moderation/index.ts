export { ModerationScreen } from './moderation-screen';
export { useModerationText } from './texts';
