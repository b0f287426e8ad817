import { memoize, round } from 'es-toolkit';
import { UNITS_PER_EM } from './metrics.js';

const INTEGER = /\d+/g;
const ANTIALIASING_MARGIN = 1;

// Outlines use relative commands, so one scaled copy serves every position after a leading "M".
const getOutlineScaler = memoize((scale) => memoize((relativePathData) => (
  relativePathData.replace(INTEGER, (value) => round(value * scale, 3))
)));

/** Returns the SVG path data of `glyph`'s outline with its origin at `x`, `y`. */
export const getGlyphPathData = ({ glyph, x, y, fontSize }) => {
  const scale = fontSize / UNITS_PER_EM;
  const scaleOutline = getOutlineScaler(scale);
  return glyph.outlines.map((outline) => (
    `M${round(x + outline.x * scale, 3)} ${round(y + outline.y * scale, 3)}${scaleOutline(outline.relativePathData)}`
  )).join('');
};

/** Returns the SVG path data of `letters`, in their layout's coordinates. Fallback type has no outline. */
export const getLettersPathData = (letters) => letters.filter((letter) => letter.glyph).map(getGlyphPathData).join('');

/** Returns the whole-point rectangle around the outlines of `letters`, swashes included, or null if they have none. */
export const getOutlineFrame = (letters) => {
  const boxes = letters.filter((letter) => letter.glyph).flatMap(({ glyph, x, y, fontSize }) => {
    const scale = fontSize / UNITS_PER_EM;
    return glyph.componentBounds.map((bounds) => ({
      left: x + bounds.left * scale,
      top: y + bounds.top * scale,
      right: x + bounds.right * scale,
      bottom: y + bounds.bottom * scale,
    }));
  });
  if (boxes.length === 0) {
    return null;
  }
  const left = Math.floor(Math.min(...boxes.map((box) => box.left))) - ANTIALIASING_MARGIN;
  const top = Math.floor(Math.min(...boxes.map((box) => box.top))) - ANTIALIASING_MARGIN;
  const right = Math.ceil(Math.max(...boxes.map((box) => box.right))) + ANTIALIASING_MARGIN;
  const bottom = Math.ceil(Math.max(...boxes.map((box) => box.bottom))) + ANTIALIASING_MARGIN;
  return { left, top, width: right - left, height: bottom - top };
};
