import { range } from 'es-toolkit';
import { pickItem, shuffleItems } from './random.js';

export const getCentredRect = ({ x, y }, width, height = width) =>
  ({ left: Math.round(x - width / 2), top: Math.round(y - height / 2), width, height });

export const getRectCentre = ({ left, top, width, height }) => ({ x: left + width / 2, y: top + height / 2 });

export const getPageRect = ({ width, height }) => ({ left: 0, top: 0, width, height });

/** Returns the `rect` and `pivot` of a view that stands on `base` and is scaled and rotated about it. */
export const getBottomAnchoredBox = (base, width, height) => ({
  rect: { left: Math.round(base.x - width / 2), top: Math.round(base.y - height), width, height },
  pivot: { x: width / 2, y: height },
});

/** Returns `count` points spread evenly over `rect`, on a jittered grid and in random order. */
export const scatterPoints = (rect, count, random) => {
  const columnCount = Math.max(1, Math.round(Math.sqrt((count * rect.width) / rect.height)));
  const rowCount = Math.ceil(count / columnCount);
  return shuffleItems(range(columnCount * rowCount), random).slice(0, count).map((cellIndex) => ({
    x: rect.left + (((cellIndex % columnCount) + random(0.2, 0.8)) * rect.width) / columnCount,
    y: rect.top + ((Math.floor(cellIndex / columnCount) + random(0.2, 0.8)) * rect.height) / rowCount,
  }));
};

/** Returns `count` points on `strokes`, spread evenly in writing order. With no strokes, each is the page's centre. */
export const sampleInkPoints = ({ strokes, layout, count, random }) => range(count).map((index) => {
  if (strokes.length === 0) {
    return getRectCentre(getPageRect(layout));
  }
  const stroke = strokes[Math.floor(((index + random(0, 1)) * strokes.length) / count)];
  const [x, y] = pickItem(stroke.points, random);
  return { x, y };
});
