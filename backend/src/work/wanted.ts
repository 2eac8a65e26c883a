import type { Kind, RecordOf } from '@family-care/domain';
import type { Wanted } from './locked-circle';

/** Records listed by kind, as a locked circle stores them. */
export function wantedOf(byKind: { [K in Kind]?: RecordOf<K>[] }): Wanted[] {
  return Object.entries(byKind).flatMap(([kind, drafts]) =>
    drafts.map((draft) => ({ kind, id: draft.id, draft }) as Wanted),
  );
}
