/** Work gives way after this long, so that with one more step the screen still waits under 100 ms. */
const TURN_MS = 12;

let turnEndsAt = 0;

/** Lets the screen draw and take taps, if work has had its turn. */
export const breathe = async () => {
  if (performance.now() > turnEndsAt) {
    await new Promise<void>(resolve => setTimeout(resolve));
    turnEndsAt = performance.now() + TURN_MS;
  }
};

/** Runs work that yields its progress, giving way to the screen as it goes. Abandoned, it gives `undefined`. */
export const runInSteps = async <Result>(
  steps: Generator<number, Result, void>,
  signal: AbortSignal,
  onProgress: (share: number) => void,
) => {
  for (await breathe(); !signal.aborted; await breathe()) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
    onProgress(step.value);
  }
  return undefined;
};
