export { ProfileScreen } from './profile-screen';
export { SuspendedScreen } from './suspended-screen';
