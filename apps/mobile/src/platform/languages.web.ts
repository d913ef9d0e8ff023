import type * as Native from './languages';

// expo-localization also works out number formats, which holds up the first screen.
export const deviceLanguages: typeof Native.deviceLanguages = () =>
  navigator.languages.map((tag) => tag.split('-')[0]);
