import { actionTime } from '../time/instants';
import { alreadyHas } from './record-rule';

/**
 * Last write wins, by the time of the action. An edit loses to a later one, and
 * so does a repeat that brings no later time of its own. One that names no time
 * is being made now, so it is the latest even if the stored one's clock ran ahead.
 */
export function losesTo<Item extends object>(
  stored: { record: Item; at: string },
  edit: { values: Partial<Item>; claimedAt: string | null; now: number },
): boolean {
  const at = actionTime(edit.claimedAt, edit.now);
  const isLater = at === edit.claimedAt && at > stored.at;
  const isEarlier = edit.claimedAt !== null && at < stored.at;
  return isEarlier || (!isLater && alreadyHas(stored.record, edit.values));
}
