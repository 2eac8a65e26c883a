import { actionTime } from '../time/instants';
import { alreadyHas } from './record-rule';

const MOST_REDATED = 20;

type Redated = { redated?: string[] };

/**
 * Last write wins, by the time of the action. Gives what to stamp on a winning
 * edit, and null for one that loses to a later edit or only repeats the record.
 */
export function winningStamp<Item extends Redated>(
  stored: { record: Item; at: string } | undefined,
  edit: { values: Partial<Item>; claimedAt: string | null; now: number },
): ({ at: string } & Redated) | null {
  const { values, claimedAt, now } = edit;
  const at = actionTime(claimedAt, now);
  const redated = stored?.record.redated;
  if (claimedAt && redated?.includes(claimedAt)) return null;
  // Dated by its arrival, a late copy would win again, so its own time is remembered.
  if (claimedAt && claimedAt !== at) {
    return {
      at,
      redated: [...(redated ?? []), claimedAt].slice(-MOST_REDATED),
    };
  }
  if (stored) {
    // An edit that names no time is being made now, whatever the stored clock said.
    const isEarlier = claimedAt !== null && at < stored.at;
    const isLater = claimedAt !== null && at > stored.at;
    if (isEarlier || (!isLater && alreadyHas(stored.record, values)))
      return null;
  }
  return { at, ...(redated && { redated }) };
}
