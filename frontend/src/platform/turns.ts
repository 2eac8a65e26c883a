export function ignore(): void {}

type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs pieces of work one after another, in the order in which they came. */
export function takingTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(ignore);
    return result;
  };
}

/** Never runs twice at once. Callers share the next run that starts after their call. */
export function coalesced(work: () => Promise<void>): () => Promise<void> {
  const inTurn = takingTurns();
  let next: Promise<void> | null = null;
  return () =>
    (next ??= inTurn(() => {
      next = null;
      return work();
    }));
}

/** Like `Promise.all`, but lets every part finish before it fails. */
export async function allOf(parts: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(parts);
  await Promise.all(parts);
}

/** For reads from disk, where giving up means starting without the data. */
export function insisting<Result>(
  read: () => Promise<Result>,
): Promise<Result> {
  return read().catch(read).catch(read);
}
