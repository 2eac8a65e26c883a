import { z } from 'zod';
import { isAllDay } from '../calendar/calendar-event';
import {
  dateField,
  idField,
  instantField,
  recordIdField,
} from '../input/fields';
import { limits } from '../input/limits';
import { because } from '../input/parse-input';
import { compareText } from '../lists';
import { localDate } from '../members/member-time';
import { daysBetween } from '../time/dates';
import type { CircleRecords, Kind, RecordOf } from './kinds';

/** Dose entries are not listed: `listDoses` works doses out from them. */
export type ListedKind = Exclude<Kind, 'doses'>;

export const rangeInput = z
  .object({
    memberId: idField.optional(),
    from: dateField.optional(),
    to: dateField.optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    ...because({
      en: "The last day can't be before the first.",
      es: 'El último día no puede ser anterior al primero.',
    }),
  })
  .refine(
    ({ from, to }) =>
      !from || !to || !(daysBetween(from, to) >= limits.daysPerQuery),
    {
      path: ['to'],
      ...because({
        en: `Ask for at most ${limits.daysPerQuery} days at a time.`,
        es: `Pide como máximo ${limits.daysPerQuery} días cada vez.`,
      }),
    },
  );
export type RangeQuery = z.output<typeof rangeInput>;

export const listInput = rangeInput.safeExtend({
  /** The time of the last record of the page before. */
  before: z.union([dateField, instantField]).optional(),
  /** That record's id, so that others of the same time are not passed over. */
  beforeId: recordIdField.optional(),
  limit: z.coerce.number().int().min(1).max(limits.recordsPerPage).optional(),
});
export type ListQuery = z.output<typeof listInput>;

type Dating = { [K in Kind]: ((record: RecordOf<K>) => string) | null };

/** Null for a kind of which only the always-current records are listed. */
const dating: Dating = {
  members: null,
  absences: null,
  medications: null,
  doses: null,
  tasks: null,
  checkIns: ({ recordedAt }) => recordedAt,
  measurements: ({ takenAt }) => takenAt,
  completions: ({ date }) => date,
  notes: ({ createdAt }) => createdAt,
  reminders: ({ sendAt }) => sendAt,
  events: ({ start }) => start,
  alerts: ({ raisedAt }) => raisedAt,
};

/** A dated kind grows with history, so it is listed in pages. */
export function isDated(kind: Kind): boolean {
  return dating[kind] !== null;
}

/** The instant or date by which a record of a dated kind is listed. */
export function listedAt<K extends Kind>(
  kind: K,
  record: RecordOf<K>,
): string | null {
  return dating[kind]?.(record) ?? null;
}

/** The member whom a record is about; null for the whole circle. */
export function subjectOf(record: RecordOf<Kind>): string | null {
  if ('toMemberId' in record) return record.toMemberId;
  return 'memberId' in record ? record.memberId : record.id;
}

function isGone(record: RecordOf<Kind>): boolean {
  if ('leftAt' in record) return record.leftAt !== null;
  return 'deletedAt' in record && record.deletedAt !== null;
}

type Listing<K extends Kind> = {
  records: CircleRecords;
  kind: K;
  query: ListQuery;
  /** The member whose dates count for records about the whole circle. */
  viewerId?: string;
};

function fallsWithin<K extends Kind>(
  { records, query: { from, to }, viewerId }: Listing<K>,
  { record, at }: { record: RecordOf<Kind>; at: string },
): boolean {
  if (!from && !to) return true;
  const member = records.members[subjectOf(record) ?? viewerId ?? ''];
  const dateOf = (start: string): string =>
    member && !isAllDay({ start })
      ? localDate(member, Date.parse(start))
      : start.slice(0, 10);
  const end = ('end' in record && record.end) || at;
  return (!to || dateOf(at) <= to) && (!from || dateOf(end) >= from);
}

function definedAt(record: RecordOf<Kind>): string {
  if ('revisions' in record) return record.revisions[0].changedAt;
  if ('createdOn' in record) return record.createdOn;
  if ('from' in record) return record.from;
  return 'createdAt' in record ? record.createdAt : '';
}

/** Dated kinds come newest first, a page at a time; the others whole, oldest first. */
export function listRecords<K extends ListedKind>(
  listing: Listing<K>,
): RecordOf<K>[] {
  const { records, kind, query } = listing;
  const { memberId, before, beforeId = '' } = query;
  const oldestFirst = (Object.values(records[kind]) as RecordOf<K>[])
    .filter((record) => !isGone(record))
    .filter((record) => !memberId || subjectOf(record) === memberId)
    .map((record) => ({
      record,
      at: listedAt(kind, record) ?? definedAt(record),
    }))
    .sort(
      (a, b) =>
        compareText(a.at, b.at) || compareText(a.record.id, b.record.id),
    );
  if (!isDated(kind)) return oldestFirst.map(({ record }) => record);

  return oldestFirst
    .filter(
      ({ record, at }) =>
        !before || at < before || (at === before && record.id < beforeId),
    )
    .filter((entry) => fallsWithin(listing, entry))
    .reverse()
    .slice(0, query.limit ?? limits.recordsPerPage)
    .map(({ record }) => record);
}
