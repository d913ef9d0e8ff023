import type { Language, Person, TrackRecord } from '@free-goods/domain/accounts';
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

type DateStyle = keyof typeof dateStyles;

interface Formats extends Record<DateStyle, (iso: string) => string> {
  distance(km: number): string;
  /** The time if it is today, and else the day. */
  recent(iso: string): string;
  name(person: Person): string;
}

const made: Partial<Record<Language, Formats>> = {};

function formatsFor(language: Language): Formats {
  const number = new Intl.NumberFormat(locales[language], { maximumFractionDigits: 1 });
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
    distance: (km) => `${number.format(km)}\u00a0km`,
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
