import {
  withChanges,
  noRecords,
  type Change,
  type CircleRecords,
  type Draft,
  type Kind,
  type RecordOf,
} from '@family-care/domain';
import type { Db } from '../db/database';
import { updateCircle } from '../db/queries/circles';
import { commitChanges } from '../db/queries/commit';
import { loadRecords, type Selection } from '../db/queries/records';
import type { CircleRow } from '../db/schema/circles';

/** A record as it should now stand; a null draft deletes it. */
export type Wanted = {
  [K in Kind]: { kind: K; id: string; draft: Draft<RecordOf<K>> | null };
}[Kind];

type Details = Partial<
  Pick<CircleRow, 'name' | 'adminId' | 'inviteCode' | 'inviteExpiresAt'>
>;

/** A circle that nobody else can write until the transaction ends. */
export class LockedCircle {
  private readonly lockedAt: number;

  /** `row` and `members` follow what is stored through this object. */
  constructor(
    private readonly work: { tx: Db; now: number },
    public row: CircleRow,
    public members: CircleRecords['members'],
  ) {
    this.lockedAt = row.version;
  }

  get hasChanged(): boolean {
    return this.row.version !== this.lockedAt;
  }

  /** The selected records, and always the members. */
  async load(selection: Selection): Promise<CircleRecords> {
    const circleId = this.row.id;
    const loaded = await loadRecords(this.work.tx, { ...selection, circleId });
    return { ...loaded, members: this.members };
  }

  /** Stores records without asking any rule. Of two for one id, the last counts. */
  async store(
    wanted: Wanted[],
    { needsReview = false } = {},
  ): Promise<Change[]> {
    const { id: circleId, version: from } = this.row;
    const distinct = new Map(wanted.map((each) => [each.id, each]));
    const changes = [...distinct.values()].map(({ kind, id, draft }, index) => {
      const version = from + index + 1;
      const record = draft && { ...draft, id, circleId, version };
      return { kind, id, version, record } as Change;
    });
    if (changes.length === 0) return changes;

    const reviewAt = needsReview ? this.work.now : null;
    const commit = { circleId, from, changes, reviewAt };
    if (!(await commitChanges(this.work.tx, commit))) {
      throw new Error('A locked circle was written past its lock.');
    }
    this.row = { ...this.row, version: from + changes.length };
    this.members = withChanges(
      { ...noRecords(), members: this.members },
      changes.filter(({ kind }) => kind === 'members'),
    ).members;
    return changes;
  }

  /** Changes the circle itself, which raises its version too. */
  async update(details: Details): Promise<void> {
    const changes = { ...details, version: this.row.version + 1 };
    await updateCircle(this.work.tx, this.row.id, changes);
    this.row = { ...this.row, ...changes };
  }
}
