import { getLocales } from 'expo-localization';

/** The codes of the user's languages, the preferred one first. */
export function deviceLanguages(): (string | null | undefined)[] {
  return getLocales().map(({ languageCode }) => languageCode);
}
