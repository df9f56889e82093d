import {type RootState, store} from './store';

/** Calls back, outside React, each time the selected value changes. Returns the way to stop. */
export const watch = <Value>(
  select: (state: RootState) => Value,
  onChange: (value: Value, before: Value) => void,
): (() => void) => {
  let current = select(store.getState());
  return store.subscribe(() => {
    const before = current;
    current = select(store.getState());
    if (current !== before) {
      onChange(current, before);
    }
  });
};
