import { type Language, languages } from '@free-goods/domain/accounts';
import { createInstance } from 'i18next';
import { createContext, type ReactNode, use, useSyncExternalStore } from 'react';
import { deviceLanguages } from '../platform/languages';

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

function asLanguage(code: unknown): Language | undefined {
  return languages.find((language) => language === code);
}

const deviceLanguage = deviceLanguages().map(asLanguage).find(Boolean) ?? 'en';

const i18n = createInstance();
// React draws every value as text, so escaping would show as entities.
void i18n.init({
  lng: deviceLanguage,
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
});

const LanguageContext = createContext(deviceLanguage);

function watchLanguage(notify: () => void): () => void {
  i18n.on('languageChanged', notify);
  return () => i18n.off('languageChanged', notify);
}

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const language = useSyncExternalStore(watchLanguage, () => asLanguage(i18n.language) ?? 'en');
  return <LanguageContext value={language}>{children}</LanguageContext>;
}

export function useLanguage(): Language {
  return use(LanguageContext);
}

/** Takes a feature's texts, each in all three languages, and returns the hook that reads them. */
export function defineTexts<const T extends Texts>(
  namespace: string,
  texts: T & Checked<T>,
): () => Translate<T> {
  const translators: Partial<Record<Language, Translate<T>>> = {};
  function translatorInto(language: Language): Translate<T> {
    const bundle = Object.entries<Texts[string]>(texts).map(([key, text]) => [key, text[language]]);
    const t = i18n
      .addResourceBundle(language, namespace, Object.fromEntries(bundle))
      .getFixedT(language, namespace);
    return (key, ...[values]) => (values ? t(key, { replace: values }) : texts[key][language]);
  }
  return function useTexts() {
    const language = useLanguage();
    translators[language] ??= translatorInto(language);
    return translators[language];
  };
}

export function setLanguage(language: Language): void {
  void i18n.changeLanguage(language);
}
