// Dimensions shared by scripts/drawBurnAssets.js and the components that show its output, in asset units.

/** Clockwise angle of the fire front. The fire starts at the bottom-left corner. */
export const FRONT_ANGLE = (28 * Math.PI) / 180;

/** The band that covers the clip line: scorch extends ahead of the line (y < 0), char behind it (y > 0). */
export const BAND = { length: 1400, scorchDepth: 110, charDepth: 140, frameDistance: 4, flameSpacing: 50 };

/** `baseY` is the row where the slanted base of a flame crosses the sprite's centre column. */
export const FLAME = { width: 124, height: 156, baseY: 116, variantCount: 4 };

/** The paper is cut out inside `cutoutRadius`, which the opaque char inside `charRadius` covers. */
export const HOLE = { cutoutRadius: 35, charRadius: 40, scorchRadius: 100 };

export const ASH_HEAP = { width: 760, height: 130 };
