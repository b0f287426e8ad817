import { median, sumBy } from 'es-toolkit';
import { estimateLetterHeight } from './strokeMetrics.js';

// Ridge penalty, in squared letter heights. It stops one descender from tilting a short word.
const SLOPE_PENALTY = 30;

const PEN_ORDER_STEPS = [3, 8];
// In letter heights.
const MIN_PAIR_DISTANCE = 1.5;
const MAX_SLOPE = 0.7;
// With this many pairs of strokes, the page slope is half of their median slope.
const HALF_WEIGHT_PAIR_COUNT = 8;

/** Estimates the dy/dx that all lines share, from pairs of measured `strokes` that are close in pen order. */
export const estimatePageSlope = (strokes) => {
  const minDistance = MIN_PAIR_DISTANCE * estimateLetterHeight(strokes);
  const slopes = [];
  for (const step of PEN_ORDER_STEPS) {
    for (let index = step; index < strokes.length; index += 1) {
      const deltaX = strokes[index].centreX - strokes[index - step].centreX;
      const deltaY = strokes[index].centreY - strokes[index - step].centreY;
      if (deltaX > minDistance && Math.abs(deltaY) < MAX_SLOPE * deltaX) {
        slopes.push(deltaY / deltaX);
      }
    }
  }
  return slopes.length > 0 ? median(slopes) * slopes.length / (slopes.length + HALF_WEIGHT_PAIR_COUNT) : 0;
};

/**
 * Fits a straight line through the centres of measured `strokes` by weighted least squares.
 * The slope of a short group stays near `priorSlope`. `letterHeight` must be positive.
 */
export const fitCentreLine = (strokes, letterHeight, priorSlope = 0) => {
  const getWeight = (stroke) => Math.max(1, stroke.width / letterHeight);
  const sumWeighted = (getValue) => sumBy(strokes, (stroke) => getWeight(stroke) * getValue(stroke));
  const totalWeight = sumBy(strokes, getWeight);
  const x = sumWeighted((stroke) => stroke.centreX) / totalWeight;
  const y = sumWeighted((stroke) => stroke.centreY) / totalWeight;
  const variance = sumWeighted((stroke) => (stroke.centreX - x) ** 2);
  const covariance = sumWeighted((stroke) => (stroke.centreX - x) * (stroke.centreY - y));
  const penalty = SLOPE_PENALTY * letterHeight ** 2;
  return { x, y, slope: (covariance + penalty * priorSlope) / (variance + penalty) };
};

export const getCentreLineY = (centreLine, x) => centreLine.y + centreLine.slope * (x - centreLine.x);
