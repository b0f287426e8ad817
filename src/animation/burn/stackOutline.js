import { range } from 'es-toolkit';
import { SHEET_ROTATIONS } from './stackLayout.js';

const RAY_COUNT = 720;
const STEPS_PER_RAY = 6;

/** Returns the distance to a sheet from a point outside it, given by `radius` and `angle` about the sheet's centre. */
const getDistanceToSheet = ({ sheetBox: { width, height }, cornerRadius }, radius, angle) => {
  const excessX = Math.abs(radius * Math.cos(angle)) - width / 2 + cornerRadius;
  const excessY = Math.abs(radius * Math.sin(angle)) - height / 2 + cornerRadius;
  return Math.hypot(Math.max(0, excessX), Math.max(0, excessY)) - cornerRadius;
};

/** Approaches the stack from outside, each time by the distance to the nearest sheet, so it never passes the edge. */
const findEdgeRadius = (layout, rotations, angle) => {
  let radius = Math.hypot(layout.sheetBox.width, layout.sheetBox.height) / 2;
  for (let step = 0; step < STEPS_PER_RAY; step++) {
    radius -= Math.min(...rotations.map((rotation) => getDistanceToSheet(layout, radius, angle - rotation)));
  }
  return radius;
};

/** Returns the outline of the top `sheetCount` sheets together, as [x, y] points in the sheet box. */
export const getStackOutline = (layout, sheetCount) => {
  const { width, height } = layout.sheetBox;
  const rotations = SHEET_ROTATIONS.slice(0, sheetCount).map((degrees) => (degrees * Math.PI) / 180);
  return range(RAY_COUNT).map((index) => {
    const angle = (2 * Math.PI * index) / RAY_COUNT;
    const radius = findEdgeRadius(layout, rotations, angle);
    return [width / 2 + radius * Math.cos(angle), height / 2 + radius * Math.sin(angle)];
  });
};
