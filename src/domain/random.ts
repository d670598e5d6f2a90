import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns a Fisher–Yates permutation of `items` that depends only on the integer `seed`. */
export function shuffleItems<Item>(
  items: readonly Item[],
  seed: number,
): Item[] {
  const generator = mersenne(seed);
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const swapIndex = uniformInt(generator, 0, index);
    [shuffled[index], shuffled[swapIndex]] = [
      shuffled[swapIndex],
      shuffled[index],
    ];
  }
  return shuffled;
}
