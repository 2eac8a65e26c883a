import { formatEuros, type Locale } from '@family-care/domain';
import { loadDateLanguage } from '../platform/date-languages';
import { commonStrings } from './strings';
import { translate } from './translate';

/** Epoch milliseconds, an ISO instant, or a `YYYY-MM-DD` date, which is the same in every zone. */
type When = number | string;
type FormatWhen = (when: When, timeZone?: string) => string;

export const languageTags = { en: 'en-GB', es: 'es-ES' };

// Always the 24-hour clock: a dose at "8:00" must not be read as the evening's.
const clock = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;

const dateStyles = {
  time: clock,
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  shortDate: { day: 'numeric', month: 'short' },
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  longDay: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'long', year: 'numeric' },
  long: { weekday: 'long' },
  short: { weekday: 'short' },
  narrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type Format = {
  /** 09:00 */
  time: FormatWhen;
  /** 12 Jan 2027 */
  date: FormatWhen;
  /** 12 Jan */
  shortDate: FormatWhen;
  /** Tue 12 Jan */
  day: FormatWhen;
  /** Tuesday 12 January */
  longDay: FormatWhen;
  /** January 2027 */
  month: FormatWhen;
  /** Tue 12 Jan, 09:00 */
  dayAndTime: FormatWhen;
  /** Monday is 1. */
  weekday: (weekday: number, width?: 'long' | 'short' | 'narrow') => string;
  /** 2 h ago */
  age: (when: When, now: number) => string;
  number: (value: number) => string;
  money: (cents: number) => string;
  /** Ana, Luis and Marta */
  list: (items: string[]) => string;
  /** Mexico City */
  zone: (timeZone: string) => string;
};

// Making an Intl formatter costs far more than using one.
const formatters = new Map<string, unknown>();

function cached<T>(key: string, create: () => T): T {
  if (!formatters.has(key)) formatters.set(key, create());
  return formatters.get(key) as T;
}

/** `timeZone` is the one used where a call names none. */
export function createFormat({
  locale,
  timeZone: ownZone,
}: {
  locale: Locale;
  timeZone: string;
}): Format {
  loadDateLanguage(locale);
  const tag = languageTags[locale];
  const t = translate(commonStrings, locale);

  function styled(style: keyof typeof dateStyles): FormatWhen {
    return (when, zone = ownZone) => {
      const isDate = typeof when === 'string' && !when.includes('T');
      const timeZone = isDate ? 'UTC' : zone;
      return cached(
        `${tag} ${style} ${timeZone}`,
        () => new Intl.DateTimeFormat(tag, { ...dateStyles[style], timeZone }),
      ).format(new Date(when));
    };
  }

  function age(when: When, now: number): string {
    const minutes = Math.floor((now - new Date(when).getTime()) / 60_000);
    const hours = Math.floor(minutes / 60);
    if (minutes < 1) return t('age.now');
    if (hours < 1) return t('age.minutes', { count: minutes });
    if (hours < 48) return t('age.hours', { count: hours });
    return t('age.days', { count: Math.floor(hours / 24) });
  }

  return {
    time: styled('time'),
    date: styled('date'),
    shortDate: styled('shortDate'),
    day: styled('day'),
    longDay: styled('longDay'),
    month: styled('month'),
    dayAndTime: (when, zone) =>
      `${styled('day')(when, zone)}, ${styled('time')(when, zone)}`,
    // 2024 began on a Monday.
    weekday: (weekday, width = 'long') => styled(width)(`2024-01-0${weekday}`),
    age,
    number: (value) =>
      cached(`${tag} number`, () => new Intl.NumberFormat(tag)).format(value),
    money: (cents) => formatEuros(cents, locale),
    list: (items) =>
      cached(`${tag} list`, () => new Intl.ListFormat(tag)).format(items),
    zone: (timeZone) => timeZone.replace(/.*\//, '').replaceAll('_', ' '),
  };
}
