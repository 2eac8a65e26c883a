import {
  flagOf,
  valuesOf,
  type FlagLimits,
  type Locale,
  type MeasurementType,
  type OwnLimits,
  type Reading,
  type Trend,
} from '@family-care/domain';
import type { Format } from '../../i18n/format';
import { translate } from '../../i18n/translate';
import { measurementsStrings } from './strings';

export type ReadingWords = {
  /** Blood pressure */
  type: (type: MeasurementType) => string;
  unit: (unit: string) => string;
  /** 150/85 */
  numbers: (reading: Reading) => string;
  /** 150/85 mmHg */
  value: (reading: Reading) => string;
  /** High; nothing for an unflagged reading, which is never called normal. */
  flag: (reading: Reading, own: OwnLimits) => string | undefined;
  /** 150/85 mmHg (High) */
  flagged: (reading: Reading, own: OwnLimits) => string;
  /** Blood pressure 150/85 mmHg (High) */
  whole: (reading: Reading, own: OwnLimits) => string;
  /** The names of a type's values, where it has two. */
  lanes: (type: MeasurementType) => string[];
  /** Flagged: below 70 or above 180 mg/dL */
  limits: (trend: Trend) => string | undefined;
  /** 6 Jan – 12 Jan 2027 */
  period: (trend: Trend) => string;
  /** 12 readings, 2 flagged */
  count: (trend: Trend) => string;
  /** A row for each line; none for a single reading. */
  stats: (
    trend: Trend,
  ) => { lane?: string; cells: { name: string; value: string }[] }[];
  /** Lowest 95, Average 120, Highest 190 mg/dL */
  spread: (trend: Trend) => string[];
  /** What the chart shows, for someone who can't see it. */
  chart: (trend: Trend) => string;
};

export function readingWords(locale: Locale, format: Format): ReadingWords {
  const t = translate(measurementsStrings, locale);

  function bounds(limits: FlagLimits): string {
    return (['below', 'above', 'from'] as const)
      .flatMap((side) => {
        const limit = limits[side];
        return limit === undefined
          ? []
          : t(`limits.${side}`, { value: format.number(limit) });
      })
      .join(t('limits.or'));
  }

  const words: ReadingWords = {
    type: (type) => t(`types.${type}`),
    unit: (unit) => (unit === 'bpm' ? t('bpm') : unit),
    numbers: (reading) => valuesOf(reading).map(format.number).join('/'),
    value: (reading) => `${words.numbers(reading)} ${words.unit(reading.unit)}`,
    flag(reading, own) {
      const flag = flagOf(reading, own);
      return flag ? t(`flags.${flag}`) : undefined;
    },
    flagged(reading, own) {
      const flag = words.flag(reading, own);
      return `${words.value(reading)}${flag ? ` (${flag})` : ''}`;
    },
    whole: (reading, own) =>
      `${words.type(reading.type)} ${words.flagged(reading, own)}`,
    lanes: (type) => (type === 'bloodPressure' ? [t('upper'), t('lower')] : []),
    limits({ type, unit, lines }) {
      const names = words.lanes(type);
      const limits = lines
        .map((line, index) =>
          [names[index]?.toLowerCase(), bounds(line.limits)]
            .filter(Boolean)
            .join(' '),
        )
        .join('; ');
      return limits
        ? `${t('limits.shaded', { limits })} ${words.unit(unit)}`
        : undefined;
    },
    period: ({ from, to }) => `${format.shortDate(from)} – ${format.date(to)}`,
    count({ readings, flaggedCount }) {
      if (readings.length === 0) return t('trend.none');
      const all = t('trend.count', {
        count: readings.length,
      });
      return flaggedCount
        ? `${all}, ${t('trend.flagged', { count: flaggedCount })}`
        : all;
    },
    stats: ({ type, lines }) =>
      lines.flatMap(({ stats, points }, index) =>
        stats && points.length > 1
          ? {
              lane: words.lanes(type)[index],
              cells: (['lowest', 'average', 'highest'] as const).map(
                (stat) => ({
                  name: t(`trend.${stat}`),
                  value: format.number(stats[stat]),
                }),
              ),
            }
          : [],
      ),
    spread: (trend) =>
      words.stats(trend).map(({ lane, cells }) => {
        const all = cells
          .map(({ name, value }) => `${name} ${value}`)
          .join(', ');
        return `${lane ? `${lane}: ` : ''}${all} ${words.unit(trend.unit)}`;
      }),
    chart: (trend) =>
      [
        words.type(trend.type),
        words.period(trend),
        words.count(trend),
        ...words.spread(trend),
      ].join('. '),
  };
  return words;
}
