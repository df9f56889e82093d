/** Longer than any transition. A command that the system drops never answers. */
const PATIENCE_MS = 1000;

const underWay = new Map<string, {at: number; done: Promise<unknown>}>();

/**
 * Runs a command unless the same one is still under way. The library would run both, and no double
 * tap is needed: the link that starts iOS comes twice, and a slow phone invites another try.
 */
export const once = (
  key: string,
  command: () => Promise<unknown>,
): Promise<unknown> => {
  const earlier = underWay.get(key);
  if (earlier && Date.now() - earlier.at < PATIENCE_MS) {
    return earlier.done;
  }
  const done = command().finally(() => underWay.delete(key));
  underWay.set(key, {at: Date.now(), done});
  return done;
};
