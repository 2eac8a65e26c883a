import type { Change } from '@family-care/domain';
import type { Format, TextKey } from '../../i18n';
import type { CircleView, NotSavedEntry } from '../../store';
import type { ReadingWords } from '../measurements/wording';
import type { notSavedStrings } from './not-saved-strings';

type Description = {
  kind: Extract<TextKey<typeof notSavedStrings>, `kinds.${string}`>;
  content?: string;
};

/** Enough of a refused entry for its author to enter it again. */
export function describeEntry(
  { write, record }: NotSavedEntry,
  {
    format,
    readings,
    view,
  }: { format: Format; readings: ReadingWords; view?: CircleView },
): Description {
  const change = { kind: write?.kind, record } as Change;
  if (!change.record) return { kind: 'kinds.other' };

  switch (change.kind) {
    case 'doses': {
      const { status, name, dose, date, time } = change.record;
      return {
        kind: `kinds.${status}`,
        content: `${name} ${dose} · ${format.day(date)} ${time ?? ''}`.trim(),
      };
    }
    case 'completions': {
      const { done, taskId, date } = change.record;
      const title = view?.records.tasks[taskId]?.title;
      return {
        kind: done ? 'kinds.ticked' : 'kinds.unticked',
        content: [title, format.day(date)].filter(Boolean).join(' · '),
      };
    }
    case 'measurements': {
      const reading = change.record;
      return {
        kind: 'kinds.reading',
        content: `${readings.type(reading.type)} ${readings.value(reading)} · ${format.dayAndTime(reading.takenAt)}`,
      };
    }
    case 'notes':
      return { kind: 'kinds.note', content: change.record.text };
    case 'checkIns':
      return { kind: `kinds.${change.record.kind}` };
    default:
      return { kind: 'kinds.other' };
  }
}
