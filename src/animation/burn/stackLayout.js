import { ASH_HEAP } from './assetMetrics.js';
import { PAGE_SIZE } from './pageLayout.js';

// The size, relative to a sheet, that the rotated stack and the ash below it need.
const STAGE_RATIO = { width: 1.2, height: 1.4 };
const CORNER_RADIUS = 12;
// The farthest that a corner of a rotated sheet extends beyond the sheet box, in PAGE_SIZE units.
const OVERHANG = 28;

/** Clockwise, in degrees, from the top of the stack down. */
export const SHEET_ROTATIONS = [-4, 0, 5];

/** Fits the stack and its heap of ash into a stage, and returns their boxes and the scale of PAGE_SIZE. */
export const getStackLayout = (stage) => {
  const scale = Math.min(
    stage.width / (PAGE_SIZE.width * STAGE_RATIO.width),
    stage.height / (PAGE_SIZE.height * STAGE_RATIO.height),
  );
  const getCenteredBox = (size) => ({
    left: Math.round((stage.width - size.width * scale) / 2),
    width: Math.round(size.width * scale),
    height: Math.round(size.height * scale),
  });
  const sheetBox = getCenteredBox(PAGE_SIZE);
  return {
    scale,
    cornerRadius: CORNER_RADIUS * scale,
    overhang: Math.ceil(OVERHANG * scale),
    sheetBox: { ...sheetBox, top: Math.round((stage.height - sheetBox.height) * 0.35) },
    heapBox: { ...getCenteredBox(ASH_HEAP), bottom: 4 },
  };
};
