export { perAccount, useUserId } from './account-store';
export { namesStoredFor, type Stored, storedFor } from './device-storage';
export { LanguagePicker } from './language-picker';
export { session } from './session';
