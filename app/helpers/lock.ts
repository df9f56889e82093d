import AsyncLock from 'async-lock';

const locks = new AsyncLock({maxPending: Infinity});

/** Runs tasks under the same name one after another, in the order asked. It uses no timer. */
export const withLock = <Result>(name: string, task: () => Promise<Result>) =>
  locks.acquire(name, task);

/** For work that brings something up to date: all who ask during one run share the next. */
export const coalesced = (name: string, task: () => Promise<unknown>) => {
  let next: Promise<unknown> | null = null;
  const run = () => {
    next = null;
    return task();
  };
  return () => (next ??= Promise.resolve().then(() => withLock(name, run)));
};
