export interface Random {
  /** From 0 up to 1. */
  uniform: () => number;
  /** Mean 0, standard deviation 1. */
  normal: () => number;
}

// The Park-Miller generator: its products stay exact in a double.
const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** The same seed gives the same numbers on every engine. */
export const seededRandom = (seed: number): Random => {
  let state = (Math.abs(Math.round(seed)) % (MODULUS - 1)) + 1;
  const uniform = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  // Small seeds give small numbers at first.
  uniform();
  uniform();
  return {
    uniform,
    normal: () =>
      Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform()),
  };
};

/** Noise with a memory, as gusts, steering and GPS errors have. Each call moves on by `stepS`. */
export const wander = (
  random: Random,
  spread: number,
  memoryS: number,
  stepS: number,
): (() => number) => {
  const kept = Math.exp(-stepS / memoryS);
  const fresh = spread * Math.sqrt(1 - kept * kept);
  let value = spread * random.normal();
  return () => {
    value = value * kept + fresh * random.normal();
    return value;
  };
};
