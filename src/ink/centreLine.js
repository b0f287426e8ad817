import { sumBy } from 'es-toolkit';

// Ridge penalty, in squared letter heights. It stops one descender from tilting a short word.
const SLOPE_PENALTY = 30;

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
