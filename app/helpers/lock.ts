import AsyncLock from 'async-lock';

const locks = new AsyncLock({maxPending: Infinity});

/** Runs tasks under the same name one after another, in the order asked. It uses no timer. */
export const withLock = <Result>(name: string, task: () => Promise<Result>) =>
  locks.acquire(name, task);
