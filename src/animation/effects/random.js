import alea from 'alea';
import { lerp } from '../../utils/math.js';

/** Returns `random(min, max)`, a uniform generator whose sequence depends only on `seed`. */
export const createRandom = (seed) => {
  const getFraction = alea(seed);
  return (min, max) => lerp(min, max, getFraction());
};

/** Seeds a generator from the ink, so that each page gets its own variation and a page always plays the same. */
export const createInkRandom = (strokes) => createRandom(`${strokes.length} ${strokes[0]?.points[0]}`);

export const pickItem = (items, random) => items[Math.floor(random(0, items.length))];

export const shuffleItems = (items, random) => items
  .map((item) => ({ item, sortKey: random(0, 1) }))
  .sort((first, second) => first.sortKey - second.sortKey)
  .map(({ item }) => item);
