/** Splits a line wherever its key changes. Each run also takes the next one's first item, so that they join up. */
export const runsOf = <Item, Key>(line: Item[], keyOf: (item: Item) => Key) => {
  const runs: {key: Key; items: Item[]}[] = [];
  for (const item of line) {
    const key = keyOf(item);
    const current = runs.at(-1);
    current?.items.push(item);
    if (!current || current.key !== key) {
      runs.push({key, items: [item]});
    }
  }
  return runs;
};
