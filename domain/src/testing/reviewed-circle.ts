import { reviewCircle, withChanges, type Change } from '..';
import { ANA, testCircle, winter } from './test-circle';

/** A test circle that is reviewed as the server would: after a write, and when it asked to be. */
export function reviewedCircle() {
  const circle = testCircle();
  const inbox = [];
  let before = circle.records;
  let next: number | null = null;

  function changedSince(): Change[] {
    return Object.entries(circle.records).flatMap(([kind, ofKind]) =>
      Object.keys({ ...before[kind], ...ofKind })
        .filter((id) => ofKind[id] !== before[kind][id])
        .map((id) => ({ kind, id, version: 0, record: ofKind[id] ?? null })),
    ) as Change[];
  }

  function review() {
    const result = reviewCircle({
      circle: { id: 'circle', adminId: ANA, version: circle.version },
      records: circle.records,
      changed: changedSince(),
      now: circle.now,
    });
    circle.version += result.changes.length;
    before = circle.records = withChanges(circle.records, result.changes);
    inbox.push(...result.notices);
    next = result.nextReviewAt;
    return result;
  }

  return Object.assign(circle, {
    review,
    /** Lets time pass with the server up. */
    runUntil(wallTime: string) {
      review();
      while (next !== null && next <= winter(wallTime)) {
        circle.at(next);
        review();
      }
      circle.at(wallTime);
    },
    told: (kind: string, userId?: string) =>
      inbox.filter((n) => n.kind === kind && (!userId || n.userId === userId)),
    openAlerts: () =>
      Object.values(circle.records.alerts).filter((a) => !a.settledAt),
  });
}
