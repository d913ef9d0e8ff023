export { useAccountFields } from './account-fields';
export { perAccount, useUserId } from './account-store';
export { namesStoredFor, type Stored, storedFor } from './device-storage';
export { LanguagePicker } from './language-picker';
export { setEssentialIds } from './saved-queries';
export { session } from './session';
