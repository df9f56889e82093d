export const clamp = (value: number, low: number, high: number): number =>
  value < low ? low : value > high ? high : value;

/** 0 at `from`, 1 at `to`, straight between them and level beyond. */
export const ramp = (value: number, from: number, to: number): number => {
  const share = (value - from) / (to - from);
  return share < 0 ? 0 : share > 1 ? 1 : share;
};

export const sumOf = <Item>(
  items: readonly Item[],
  value: (item: Item) => number,
): number => items.reduce((sum, item) => sum + value(item), 0);

export const quantile = (values: ArrayLike<number>, share: number): number =>
  new Float64Array(values).sort()[Math.round((values.length - 1) * share)];

export const median = (values: ArrayLike<number>): number =>
  quantile(values, 0.5);

/** The mean and standard deviation of a sample of two or more. */
export const spreadOf = (values: readonly number[]) => {
  const mean = sumOf(values, value => value) / values.length;
  const squares = sumOf(values, value => (value - mean) ** 2);
  return {mean, deviation: Math.sqrt(squares / (values.length - 1))};
};

/** The item with the highest score; `null` if there are none. */
export const bestOf = <Item>(
  items: readonly Item[],
  score: (item: Item) => number,
): Item | null =>
  items.reduce<Item | null>(
    (best, item) => (best === null || score(item) > score(best) ? item : best),
    null,
  );

/** Adding zero turns -0, which JSON can't keep, into 0. */
export const rounded = (value: number, decimals: number): number => {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale + 0;
};
