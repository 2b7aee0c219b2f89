/** Returns a number in [0, 1). */
export type Random = () => number;

/** A linear congruential generator: equal seeds produce equal sequences. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Returns `value` changed by up to `spreadPct` in either direction. */
export function varyValue(random: Random, value: number, spreadPct: number): number {
  return value * (1 + ((random() * 2 - 1) * spreadPct) / 100);
}
