/** A reproducible pseudo-random sequence for sample data. */

const MODULUS = 2 ** 32;

export function createSeededRandom(seed: number) {
  let counter = Math.imul(seed, 0x2c1b3c6d);

  /** SplitMix32: a uniform value in [0, 1). */
  function nextFraction(): number {
    counter = (counter + 0x9e3779b9) | 0;
    let hash = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / MODULUS;
  }

  /** Both bounds are inclusive. */
  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFraction() * (max - min + 1));
  }

  /** Samples `count` items without replacement. */
  function pickItems<Item>(items: readonly Item[], count: number): Item[] {
    const remaining = [...items];
    return Array.from({ length: count }).flatMap(() =>
      remaining.splice(nextInteger(0, remaining.length - 1), 1),
    );
  }

  return {
    nextInteger,
    pickItems,
    nextBoolean: (probability: number) => nextFraction() < probability,
  };
}

export type SeededRandom = ReturnType<typeof createSeededRandom>;
