/** Work that is done a little at a time. After each step it yields the share that is done. */
export type Steps<Result> = Generator<number, Result, void>;

/** The same, for work that can't tell how far it has got. */
export type Pauses<Result> = Generator<void, Result, void>;

/** Maps one item a step. */
export function* inTurn<Item, Result>(
  items: Item[],
  work: (item: Item, index: number) => Result,
): Pauses<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(work(item, results.length));
    yield;
  }
  return results;
}

/** Counts the pauses of some work against the number expected. */
export function* withProgress<Result>(
  work: Pauses<Result>,
  expected: number,
): Steps<Result> {
  for (let done = 1; ; done++) {
    const step = work.next();
    if (step.done) {
      return step.value;
    }
    yield Math.min(1, done / expected);
  }
}

/** Runs all the steps at once. */
export const completed = <Result>(steps: Steps<Result>): Result => {
  for (;;) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
  }
};
