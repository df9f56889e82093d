/** Makes a function that runs tasks with the same key one after another, in the order asked. */
export const createTurns = () => {
  const lastInLine = new Map<string, Promise<unknown>>();

  return <Result>(key: string, task: () => Promise<Result>) => {
    const result = (lastInLine.get(key) ?? Promise.resolve()).then(task);
    const leave = () => {
      if (lastInLine.get(key) === finished) {
        lastInLine.delete(key);
      }
    };
    const finished = result.then(leave, leave);
    lastInLine.set(key, finished);
    return result;
  };
};
