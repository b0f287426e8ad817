import { sumBy } from 'es-toolkit';
import { getCentreLineY } from '../../src/ink/centreLine.js';

// In letter heights.
const MIN_UNDERLINE_WIDTH = 2;
// Vertical pen travel over width. A joined word has at least 1.
const MAX_UNDERLINE_TRAVEL = 0.25;
// Fraction of a caret's height that each of its ends lies below its apex.
const MIN_CARET_LEG_HEIGHT = 0.6;
// Vertical pen travel over height. An inverted V has 2.
const MAX_CARET_TRAVEL = 2.4;

const getVerticalTravel = ({ points }) => sumBy(points.slice(1), (point, index) => (
  Math.abs(point[1] - points[index][1])
));

export const isUnderline = (stroke, line) => stroke.width > MIN_UNDERLINE_WIDTH * line.letterHeight
  && getVerticalTravel(stroke) < MAX_UNDERLINE_TRAVEL * stroke.width;

const isInvertedV = (stroke) => {
  const { points, bounds, height } = stroke;
  const higherEndY = Math.min(points[0][1], points[points.length - 1][1]);
  return higherEndY - bounds.minY > MIN_CARET_LEG_HEIGHT * height
    && getVerticalTravel(stroke) < MAX_CARET_TRAVEL * height;
};

/** Returns the "^" low in `line` that was drawn just before or after `insertion`, if there is one. */
export const findCaret = (line, insertion) => {
  const { strokes } = insertion;
  const adjacentIndexes = [strokes[0].index - 1, strokes[strokes.length - 1].index + 1];
  return line.strokes.find((stroke) => adjacentIndexes.includes(stroke.index)
    && stroke.bounds.minY > getCentreLineY(line.centreLine, stroke.centreX) - stroke.height / 4
    && isInvertedV(stroke));
};
