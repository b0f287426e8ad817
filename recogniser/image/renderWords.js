import { clamp, sumBy } from 'es-toolkit';
import { mergeBounds } from '../../src/ink/bounds.js';
import { IMAGE_HEIGHT, rasteriseStrokes } from './rasteriseStrokes.js';

// Lengths are in image px.
const PADDING_X = 6;
const PADDING_Y = 3;
const FRAME_WIDTH = 8;
const MIN_IMAGE_WIDTH = 32;
const MAX_INK_WIDTH = 1200;
const MIN_STRETCH = 0.5;
const MAX_STRETCH = 1.8;

/**
 * Draws straightened `words` at the proportions that the model reads best, whatever the size of the writing.
 *
 * @param {object} style
 * @param {number} style.crossingSpacing Target distance between vertical strokes, in px.
 * @param {number} style.maxCoreHeight Upper limit for the height of `coreBand`, in px.
 * @param {number} style.extenderScale Vertical scale of ascenders and descenders, relative to the core band.
 * @param {number} style.penWidth In px.
 * @param {number} style.slant Rightward lean, as dx/dy.
 * @returns {Promise<{image: object, getImageX: (x: number) => number}>}
 */
export const renderWords = async (words, coreBand, style, yieldIfDue) => {
  const compressY = (y) => {
    const coreY = clamp(y, coreBand.top, coreBand.bottom);
    return coreY + style.extenderScale * (y - coreY);
  };
  const { minX, minY, maxX, maxY } = mergeBounds(words.map((word) => word.bounds));
  const middleY = (compressY(minY) + compressY(maxY)) / 2;
  const scaleY = Math.min(
    (IMAGE_HEIGHT - 2 * PADDING_Y) / (compressY(maxY) - compressY(minY)),
    style.maxCoreHeight / (coreBand.bottom - coreBand.top),
  );
  const targetWidth = style.crossingSpacing * sumBy(words, (word) => word.crossingCount);
  const inkWidth = sumBy(words, ({ bounds }) => bounds.maxX - bounds.minX) || 1;
  const scaleX = Math.min(
    clamp(targetWidth / inkWidth, MIN_STRETCH * scaleY, MAX_STRETCH * scaleY),
    MAX_INK_WIDTH / (maxX - minX),
  );

  const getImageX = (x) => PADDING_X + scaleX * (x - minX);
  const pointLists = words.flatMap((word) => word.pointLists).map((points) => points.map((point) => {
    const offsetY = scaleY * (compressY(point[1]) - middleY);
    return [getImageX(point[0]) - style.slant * offsetY, IMAGE_HEIGHT / 2 + offsetY];
  }));
  const width = Math.max(MIN_IMAGE_WIDTH, FRAME_WIDTH * Math.ceil((getImageX(maxX) + PADDING_X) / FRAME_WIDTH));
  return { image: await rasteriseStrokes(pointLists, { width, penWidth: style.penWidth }, yieldIfDue), getImageX };
};
