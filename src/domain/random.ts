/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

// Park-Miller generator. Every product stays below 2^53, so the sequence is
// the same on each JavaScript engine.
const MODULUS = 2147483647;
const MULTIPLIER = 48271;

export function createSeededRandom(seed: string): RandomSource {
  let state = 1;
  for (let index = 0; index < seed.length; index += 1) {
    state = (state * MULTIPLIER + seed.charCodeAt(index)) % MODULUS || 1;
  }
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** Returns a Fisher-Yates shuffled copy of `items`. */
export function shuffleItems<Item>(
  items: readonly Item[],
  random: RandomSource,
): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const swapIndex = Math.floor(random() * (index + 1));
    [shuffled[index], shuffled[swapIndex]] = [
      shuffled[swapIndex],
      shuffled[index],
    ];
  }
  return shuffled;
}
