export { ForgotScreen } from './forgot-screen';
export { ConfirmEmailScreen, ResetScreen, UnsubscribeScreen } from './link-screens';
export { WelcomeScreen } from './welcome-screen';
