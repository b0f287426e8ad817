import { getInkIndexes } from './rasterize.js';

// Guo and Hall, "Parallel thinning with two-subiteration algorithms" (1989), algorithm A1.
const isRemovable = (pixels, width, index, isFirstPass) => {
  const [n, ne, e, se, s, sw, w, nw] = [-width, 1 - width, 1, width + 1, width, width - 1, -1, -width - 1]
    .map((offset) => pixels[index + offset]);
  const componentCount = (!n & (ne | e)) + (!e & (se | s)) + (!s & (sw | w)) + (!w & (nw | n));
  const neighborCount = Math.min((nw | n) + (ne | e) + (se | s) + (sw | w), (n | ne) + (e | se) + (s | sw) + (w | nw));
  const isKeptInPass = isFirstPass ? (s | sw | !nw) & w : (n | ne | !se) & e;
  return componentCount === 1 && neighborCount >= 2 && neighborCount <= 3 && !isKeptInPass;
};

/** Returns the pixel indexes of the one-pixel-wide skeleton of a bitmap that has an empty border. */
export const thinBitmap = (bitmap) => {
  const pixels = bitmap.pixels.slice();
  let inkIndexes = getInkIndexes(pixels);
  let previousCount;
  do {
    previousCount = inkIndexes.length;
    for (const isFirstPass of [true, false]) {
      for (const index of inkIndexes.filter((inkIndex) => isRemovable(pixels, bitmap.width, inkIndex, isFirstPass))) {
        pixels[index] = 0;
      }
      inkIndexes = inkIndexes.filter((index) => pixels[index] === 1);
    }
  } while (inkIndexes.length < previousCount);
  return inkIndexes;
};
