import type { Language, Person, TrackRecord } from '@free-goods/domain/accounts';
import { roundedKm } from '@free-goods/domain/geo';
import { deletedUser, locales } from '@free-goods/domain/notifications';
import { useCommonText } from './common-texts';
import { useLanguage } from './translations';

const clock = { hour: '2-digit', minute: '2-digit' } as const;
const weekday = { weekday: 'short', day: 'numeric', month: 'short' } as const;
const dateStyles = {
  time: clock,
  day: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekday,
  moment: { ...weekday, ...clock },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Home shows no date, so with these it need not wait for `Intl` to load its tables. */
const decimalMarks: Record<Language, string> = { en: '.', it: ',', de: ',' };

type DateStyle = keyof typeof dateStyles;

interface Formats extends Record<DateStyle, (iso: string) => string> {
  distance(km: number): string;
  /** The time if it is today, and else the day. */
  recent(iso: string): string;
  name(person: Person): string;
}

const made: Partial<Record<Language, Formats>> = {};

function formatsFor(language: Language): Formats {
  const dateIn = (style: DateStyle): ((iso: string) => string) => {
    let format: Intl.DateTimeFormat | undefined;
    return (iso) => {
      format ??= new Intl.DateTimeFormat(locales[language], dateStyles[style]);
      return format.format(new Date(iso));
    };
  };
  const [time, day] = [dateIn('time'), dateIn('day')];
  return {
    time,
    day,
    month: dateIn('month'),
    weekday: dateIn('weekday'),
    moment: dateIn('moment'),
    distance(km) {
      const rounded = roundedKm(km * 1000);
      return `${rounded || '<\u00a00.1'}\u00a0km`.replace('.', decimalMarks[language]);
    },
    recent: (iso) => (day(iso) === day(new Date().toISOString()) ? time(iso) : day(iso)),
    name: ({ displayName }) => displayName || deletedUser[language],
  };
}

export function useFormat(): Formats {
  const language = useLanguage();
  made[language] ??= formatsFor(language);
  return made[language];
}

export function useRecordText(): (record: TrackRecord) => string {
  const t = useCommonText();
  const format = useFormat();
  return ({ memberSince, given, collected }) =>
    t('record', { since: format.month(memberSince), given, collected });
}
