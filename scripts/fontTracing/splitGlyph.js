import { getRelativePathData, getStartPoint, mapPoints } from './contours.js';

const getSignature = (contours) => getRelativePathData(contours, getStartPoint(contours[0]));

const findBase = (contours, baseLetters) => {
  for (const base of baseLetters) {
    const signature = getSignature(base.contours);
    const index = contours.findIndex((_contour, startIndex) => (
      getSignature(contours.slice(startIndex, startIndex + base.contours.length)) === signature
    ));
    if (index !== -1) {
      return { base, index };
    }
  }
  return null;
};

/**
 * Splits a glyph's `contours` into components `{ character, contours, x, y, isMark }`: a copy of the first matching
 * entry of `baseLetters`, and its marks. An accented letter thereby shares its base letter's data and pen order.
 */
export const splitGlyph = ({ character, contours }, baseLetters) => {
  const match = findBase(contours, baseLetters);
  if (!match) {
    return contours.length > 0 ? [{ character, contours, x: 0, y: 0, isMark: false }] : [];
  }
  const { base, index } = match;
  const copyStart = getStartPoint(contours[index]);
  const baseStart = getStartPoint(base.contours[0]);
  const body = { ...base, x: copyStart.x - baseStart.x, y: copyStart.y - baseStart.y, isMark: false };

  const markContours = contours.toSpliced(index, base.contours.length);
  if (markContours.length === 0) {
    return [body];
  }
  const origin = getStartPoint(markContours[0]);
  const localContours = mapPoints(markContours, ({ x, y }) => ({ x: x - origin.x, y: y - origin.y }));
  return [body, { character: null, contours: localContours, ...origin, isMark: true }];
};
