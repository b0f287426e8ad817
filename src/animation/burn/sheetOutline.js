import { HOLE } from './assetMetrics.js';

/** Returns SVG path data for an anticlockwise circle. */
export const getCirclePath = ({ x, y }, radius) => (
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`
);

/** Returns SVG path data for the sheet, clockwise, with a circular cutout at each hole. */
export const getSheetOutlinePath = ({ width, height, scale }, holes, cornerRadius) => [
  `M${cornerRadius} 0H${width - cornerRadius}Q${width} 0 ${width} ${cornerRadius}`,
  `V${height - cornerRadius}Q${width} ${height} ${width - cornerRadius} ${height}`,
  `H${cornerRadius}Q0 ${height} 0 ${height - cornerRadius}`,
  `V${cornerRadius}Q0 0 ${cornerRadius} 0z`,
  ...holes.map((hole) => getCirclePath(hole, HOLE.cutoutRadius * scale)),
].join('');
