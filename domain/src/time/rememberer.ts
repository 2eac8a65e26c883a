const MOST_REMEMBERED = 20_000;

/** A store of answers that never change, for sums that a schedule repeats for every dose. */
export function rememberer<Key, Answer>(): (
  key: Key,
  workOut: () => Answer,
) => Answer {
  const answers = new Map<Key, Answer>();
  return (key, workOut) => {
    let answer = answers.get(key);
    if (answer === undefined) {
      if (answers.size >= MOST_REMEMBERED) answers.clear();
      answers.set(key, (answer = workOut()));
    }
    return answer;
  };
}
