/** Returns a linear congruential generator of numbers from 0 to the exclusive 1. */
export function createSeededRandom(seed: number): () => number {
  // The multiplication separates the sequences of small consecutive seeds.
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}
