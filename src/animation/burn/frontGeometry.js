import { range } from 'es-toolkit';
import { getProgress, lerp } from '../../utils/math.js';
import { BAND } from './assetMetrics.js';

// The paper is hidden behind a straight clip line that moves up the sheet. Band coordinates have their origin where
// that line crosses the sheet's centre column: x runs along the line, and y towards the burnt side.

const SHEET_WIDTH_AT_UNIT_SCALE = 1100;

/** The front leaves the sheet at this progress. The remainder lets the last particles fade. */
export const FRONT_END_PROGRESS = 0.94;

/** The distance between the clip lines of two stacked sheets, in asset units. */
export const FRONT_SPACING = 72;

/**
 * `angle` is the front's clockwise tilt in radians, and `overhang` how far paper may extend beyond `width` and `height`
 * on each side. In the result, `scale` is points per asset unit, and `span` the band's length.
 */
export const getFrontGeometry = ({ width, height, angle = 0, overhang = 0 }) => {
  const chordLength = (width + 2 * overhang) / Math.cos(angle);
  const widthRatio = chordLength / SHEET_WIDTH_AT_UNIT_SCALE;
  // The fire shrinks more slowly than the sheet, so that its detail stays visible on a small one.
  const scale = Math.max(widthRatio, Math.sqrt(widthRatio));
  const cornerOffset = (width / 2 + overhang) * Math.tan(angle) + overhang;
  return {
    width,
    height,
    angle,
    scale,
    chordLength,
    span: chordLength + 2 * BAND.charDepth * scale * Math.tan(angle),
    startY: height + cornerOffset + (BAND.scorchDepth * scale) / Math.cos(angle),
    endY: -cornerOffset - (BAND.charDepth * scale) / Math.cos(angle),
  };
};

/** Returns one geometry per sheet of a stack, from the top down. `lagY` is the distance behind the first front. */
export const staggerFronts = (geometry, sheetCount) => {
  const spacingY = (FRONT_SPACING * geometry.scale) / Math.cos(geometry.angle);
  return range(sheetCount).map((index) => ({
    ...geometry,
    lagY: index * spacingY,
    startY: geometry.startY + index * spacingY,
    endY: geometry.endY - (sheetCount - 1 - index) * spacingY,
  }));
};

/** Returns the sheet y at which the clip line crosses the centre column. */
export const getClipY = (geometry, progress) => {
  'worklet';
  return lerp(geometry.startY, geometry.endY, getProgress(progress, 0, FRONT_END_PROGRESS));
};

/** Returns the value of getClipY at which the clip line passes through a sheet point. */
export const getCrossingClipY = (geometry, { x, y }) => y - (x - geometry.width / 2) * Math.tan(geometry.angle);

export const toSheetPoint = (geometry, progress, bandPoint) => {
  'worklet';
  const sin = Math.sin(geometry.angle);
  const cos = Math.cos(geometry.angle);
  return {
    x: geometry.width / 2 + bandPoint.x * cos - bandPoint.y * sin,
    y: getClipY(geometry, progress) + bandPoint.x * sin + bandPoint.y * cos,
  };
};

/** Returns the distance from a sheet point to the nearest side, negative outside the sheet. */
export const getInsetDistance = (geometry, { x, y }) => {
  'worklet';
  return Math.min(x, y, geometry.width - x, geometry.height - y);
};
