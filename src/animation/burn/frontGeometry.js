import { getProgress, lerp } from '../../utils/math.js';
import { BAND, FRONT_ANGLE } from './assetMetrics.js';

// Front coordinates have their origin at the sheet's centre: x runs along the front and y towards the burnt side.

const SIN = Math.sin(FRONT_ANGLE);
const COS = Math.cos(FRONT_ANGLE);
const MIN_SCALE = 0.8;

/** The front leaves the sheet at this progress. The remainder lets the last particles fade. */
export const FRONT_END_PROGRESS = 0.94;

/** Returns the sheet's bounding box in front coordinates (`span` by `depth`) and the points per asset unit. */
export const getFrontGeometry = (width, height) => {
  const span = width * COS + height * SIN;
  const depth = width * SIN + height * COS;
  const scale = Math.max(MIN_SCALE, span / BAND.length);
  const startY = depth / 2 + BAND.scorchDepth * scale;
  const endY = -depth / 2 - BAND.charDepth * scale;
  return { width, height, span, depth, scale, startY, endY };
};

/** Returns the front y of the straight line beyond which the paper is clipped. */
export const getClipY = (geometry, progress) => {
  'worklet';
  return lerp(geometry.startY, geometry.endY, getProgress(progress, 0, FRONT_END_PROGRESS));
};

export const toSheetPoint = (geometry, frontX, frontY) => {
  'worklet';
  return {
    x: geometry.width / 2 + frontX * COS - frontY * SIN,
    y: geometry.height / 2 + frontX * SIN + frontY * COS,
  };
};

export const toFrontY = (geometry, { x, y }) => (y - geometry.height / 2) * COS - (x - geometry.width / 2) * SIN;

/** Returns the distance from a sheet point to the nearest side, negative outside the sheet. */
export const getInsetDistance = (geometry, { x, y }) => {
  'worklet';
  return Math.min(x, y, geometry.width - x, geometry.height - y);
};
