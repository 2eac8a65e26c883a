import { compareText } from '../lists';
import type { Dose, DoseEntry } from './dose-entry';

export function byTimeOfAction(a: DoseEntry, b: DoseEntry): number {
  return compareText(a.recordedAt, b.recordedAt) || a.version - b.version;
}

export function givenAt(entry: DoseEntry): number {
  return Date.parse(entry.givenAt ?? entry.recordedAt);
}

/** The Taken and Skipped entries that no undo has cancelled. */
export function standingEntries(entries: DoseEntry[]): DoseEntry[] {
  const undone = new Set(
    entries.filter((e) => e.status === 'undone').map((e) => e.replaces),
  );
  return entries.filter((e) => e.status !== 'undone' && !undone.has(e.id));
}

/** The ids of the entries that these entries' authors are known to have seen. */
export function seenBy(later: DoseEntry[], entries: DoseEntry[]): Set<string> {
  const replaced = new Map(entries.map(({ id, replaces }) => [id, replaces]));
  const seen = new Set<string>();
  for (const entry of later) {
    let id: string | null | undefined = entry.replaces;
    for (; id && !seen.has(id); id = replaced.get(id)) seen.add(id);
  }
  return seen;
}

export type Outcome = Pick<Dose, 'conflict' | 'conflicting'> & {
  deciding: DoseEntry | undefined;
};

function hasSeveralAuthors(entries: DoseEntry[]): boolean {
  return entries.some((entry) => entry.recordedBy !== entries[0]?.recordedBy);
}

/** What one scheduled dose's entries, oldest first, come to. */
export function outcomeOf(entries: DoseEntry[]): Outcome {
  const standing = standingEntries(entries);
  // A correction wins over what it corrects, whatever the two clocks said.
  const corrected = seenBy(standing, entries);
  const unseen = standing.filter(({ id }) => !corrected.has(id));
  const deciding = unseen.at(-1) ?? standing.at(-1);
  if (!hasSeveralAuthors(unseen) || unseen.every((e) => e.status !== 'taken')) {
    return { deciding, conflict: null, conflicting: [] };
  }
  const twice = hasSeveralAuthors(unseen.filter((e) => e.status === 'taken'));
  return {
    deciding,
    conflict: twice ? 'takenTwice' : 'disagree',
    conflicting: unseen,
  };
}
