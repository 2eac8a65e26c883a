import { parseInput } from '../input/parse-input';
import { compareText } from '../lists';
import type { Dose } from '../medication/dose-entry';
import { dosesBetween } from '../medication/doses';
import { localDate } from '../members/member-time';
import { currentMembers } from '../members/membership';
import type { CircleRecords } from './kinds';
import { rangeInput, type RangeQuery } from './list-records';

/** An end that is left out is today, or else the other end. */
export function daysAsked(
  query: RangeQuery,
  today: string,
): { from: string; to: string } {
  const from = query.from ?? (query.to && query.to < today ? query.to : today);
  return { from, to: query.to ?? (from > today ? from : today) };
}

/** The circle's doses in order of time. An end left out is each relative's today. */
export function listDoses({
  records,
  query,
  now,
}: {
  records: CircleRecords;
  query: RangeQuery;
  now: number;
}): Dose[] {
  return currentMembers(records)
    .filter(({ id }) => !query.memberId || id === query.memberId)
    .flatMap((member) => {
      const { from, to } = daysAsked(query, localDate(member, now));
      parseInput(rangeInput, { from, to });
      return dosesBetween({ records, member, from, to, now });
    })
    .sort((a, b) => compareText(a.scheduledAt, b.scheduledAt));
}
