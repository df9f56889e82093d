export const keysOf = <Value extends object>(value: Value) =>
  Object.keys(value) as (keyof Value)[];
