import { HOLE } from './assetMetrics.js';
import { getCirclePath } from '../../utils/circlePath.js';

/** Returns SVG path data for the sheet, clockwise, with a circular cutout at each hole. */
export const getSheetOutlinePath = ({ width, height, scale }, holes, cornerRadius) => [
  `M${cornerRadius} 0H${width - cornerRadius}Q${width} 0 ${width} ${cornerRadius}`,
  `V${height - cornerRadius}Q${width} ${height} ${width - cornerRadius} ${height}`,
  `H${cornerRadius}Q0 ${height} 0 ${height - cornerRadius}`,
  `V${cornerRadius}Q0 0 ${cornerRadius} 0z`,
  ...holes.map((hole) => getCirclePath(hole.x, hole.y, HOLE.cutoutRadius * scale)),
].join('');
