import {
  zoneAt,
  zoneOn,
  type CareSummary,
  type DoseCounts,
  type Locale,
  type Member,
  type SummaryMedicine,
} from '@family-care/domain';
import type { Format } from '../../i18n/format';
import { translate } from '../../i18n/translate';
import { medicineWords } from '../medication/wording';
import { summaryStrings } from './strings';

/** On screen a row's details are lines; on paper they are columns. */
export type Section = {
  title: string;
  note?: string;
  rows: { title: string; details: string[] }[];
};

type SummaryText = {
  period: string;
  currentAt: string;
  sections: Section[];
};

export type SummarySource = {
  summary: CareSummary;
  member: Member;
  /** When the phone last had everything that the family entered. */
  syncedAt: number;
  isStale: boolean;
  locale: Locale;
  format: Format;
};

/** The words that the screen and the printed page share. Times are the relative's. */
export function summaryText({
  summary,
  member,
  syncedAt,
  locale,
  format,
}: SummarySource): SummaryText {
  const t = translate(summaryStrings, locale);
  const medicine = medicineWords(locale, format);
  const zoneOf = (when: string | number): string =>
    zoneAt(member, new Date(when).getTime());
  const dayOf = (when: string): string => format.shortDate(when, zoneOf(when));
  const lines = (...all: (string | false | null)[]): string =>
    all.filter(Boolean).join('\n');

  function gaps({ skipped, missed }: DoseCounts): string[] {
    return [
      skipped && t('doses.skipped', { count: skipped }),
      missed && t('doses.missed', { count: missed }),
    ].filter((gap) => gap !== 0);
  }

  function intake({ counts, lastTaken }: SummaryMedicine): string {
    const { taken, settled, asNeeded } = counts;
    return lines(
      settled > 0 &&
        [t('doses.taken', { taken, settled }), ...gaps(counts)].join(', '),
      asNeeded > 0 && t('doses.asNeeded', { count: asNeeded }),
      lastTaken &&
        t('doses.last', {
          when: format.dayAndTime(lastTaken, zoneOf(lastTaken)),
        }),
    );
  }

  function medicineRow(entry: SummaryMedicine): Section['rows'][number] {
    const { medication } = entry;
    return {
      title: `${medication.name} · ${medication.dose}`,
      details: [
        lines(
          medicine.schedule(medication, summary.to),
          medication.instructions,
        ),
        intake(entry),
      ],
    };
  }

  const { counts } = summary;
  const { taken, settled, share } = counts;
  const optional: Section[] = [
    {
      title: t('changes'),
      rows: summary.changes.map((change) => ({
        title: `${change.after.name} · ${dayOf(change.after.changedAt)}`,
        details: [lines(...medicine.change(change))],
      })),
    },
    { title: t('former'), rows: summary.former.map(medicineRow) },
    {
      title: t('doses.title'),
      note: counts.missed ? t('doses.missedMeans') : undefined,
      rows: [
        ...(share === null
          ? []
          : [
              {
                title: t('doses.share', { taken, settled, share }),
                details: [gaps(counts).join(', ')],
              },
            ]),
        ...summary.absences.map(({ reason, from, to }) => ({
          title: t(`absence.${reason}`),
          details: [
            to
              ? t('absence.span', { from: dayOf(from), to: dayOf(to) })
              : t('absence.since', { from: dayOf(from) }),
          ],
        })),
      ],
    },
  ];

  return {
    period: t('period', {
      from: format.date(summary.from),
      to: format.date(summary.to),
      zone: format.zone(zoneOn(member, summary.to)),
    }),
    currentAt: t('currentAt', {
      when: `${format.date(syncedAt, zoneOf(syncedAt))}, ${format.time(syncedAt, zoneOf(syncedAt))}`,
    }),
    sections: [
      {
        title: t('medicines'),
        note: summary.current.length ? undefined : t('noMedicines'),
        rows: summary.current.map(medicineRow),
      },
      ...optional.filter(({ rows }) => rows.length > 0),
    ],
  };
}
