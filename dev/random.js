/** Seeded random choices, so that made-up data is the same on every run. */
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export function createRandom(seed) {
  const generator = mersenne(seed);
  const between = (low, high) => uniformInt(generator, low, high);
  return {
    between,
    pick: (choices) => choices[between(0, choices.length - 1)],
    chance: (probability) => between(0, 9999) < probability * 10_000,
  };
}
