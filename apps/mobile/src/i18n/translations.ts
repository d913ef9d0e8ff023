import { type Language, languages } from '@free-goods/domain/accounts';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useTranslation } from 'react-i18next';

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

type Texts = Record<string, Record<Language, string>>;

/** Turns a translation whose placeholders differ from the English ones into a type error. */
type Checked<T extends Texts> = {
  [Key in keyof T]: {
    [L in Language]: [Placeholders<T[Key][L]>, Placeholders<T[Key]['en']>] extends [
      Placeholders<T[Key]['en']>,
      Placeholders<T[Key][L]>,
    ]
      ? T[Key][L]
      : never;
  };
};

type Values<Text> = [Placeholders<Text>] extends [never] ? [] : [Record<Placeholders<Text>, string | number>];

type Translate<T extends Texts> = <Key extends keyof T & string>(
  key: Key,
  ...values: Values<T[Key]['en']>
) => string;

function asLanguage(code: string | null): Language | undefined {
  return languages.find((language) => language === code);
}

const deviceLanguage =
  getLocales()
    .map((locale) => asLanguage(locale.languageCode))
    .find(Boolean) ?? 'en';

const i18n = createInstance();
// React draws every value as text, so escaping would show as entities.
void i18n.init({
  lng: deviceLanguage,
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Registers a feature's texts, each in all three languages, and returns the hook that reads them. */
export function defineTexts<const T extends Texts>(
  namespace: string,
  texts: T & Checked<T>,
): () => Translate<T> {
  for (const language of languages) {
    const bundle = Object.entries<Texts[string]>(texts).map(([key, text]) => [key, text[language]]);
    i18n.addResourceBundle(language, namespace, Object.fromEntries(bundle));
  }
  return function useTexts() {
    const { t } = useTranslation(namespace, { i18n });
    return (key, ...[values]) => t(key, { replace: values });
  };
}

export function useLanguage(): Language {
  useTranslation(undefined, { i18n, useSuspense: false });
  return asLanguage(i18n.language) ?? 'en';
}

export function setLanguage(language: Language): void {
  void i18n.changeLanguage(language);
}
