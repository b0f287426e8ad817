import { getInkBounds } from '../../ink/strokeGeometry.js';
import { createBox } from './strokeGraph.js';

// Room for the motion on each side, as a fraction of the sketch's size.
const MOTION_MARGIN = 0.05;
const MAX_SCALE = 1.5;

/** Returns `strokes` centred in a box of `width` by `height`, and the `scale` that was applied. */
export const fitSketch = (strokes, width, height) => {
  const box = createBox(getInkBounds(strokes));
  const margin = 2 * MOTION_MARGIN * box.size;
  const scale = Math.min(MAX_SCALE, width / (box.width + margin), height / (box.height + margin));
  const fitPoint = ([x, y, pressure]) =>
    [width / 2 + (x - box.centre[0]) * scale, height / 2 + (y - box.centre[1]) * scale, pressure];
  return { strokes: strokes.map((stroke) => ({ ...stroke, points: stroke.points.map(fitPoint) })), scale };
};
