import type { Language } from '@free-goods/domain/accounts';
import { useLanguage } from './translations';

interface Formats {
  distance(km: number): string;
  time(iso: string): string;
  day(iso: string): string;
}

const locales: Record<Language, string> = { en: 'en-GB', it: 'it-IT', de: 'de-DE' };
const made: Partial<Record<Language, Formats>> = {};

function formatsFor(locale: string): Formats {
  const number = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const time = new Intl.DateTimeFormat(locale, { hour: '2-digit', minute: '2-digit' });
  const day = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short', year: 'numeric' });
  return {
    distance: (km) => `${number.format(km)}\u00a0km`,
    time: (iso) => time.format(new Date(iso)),
    day: (iso) => day.format(new Date(iso)),
  };
}

export function useFormat(): Formats {
  const language = useLanguage();
  made[language] ??= formatsFor(locales[language]);
  return made[language];
}
