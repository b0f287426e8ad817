// Dimensions shared by scripts/drawBurnAssets.js and the components that show its output, in asset units.

/** The band that covers the clip line: scorch extends ahead of the line (y < 0), char behind it (y > 0). */
export const BAND = {
  length: 1400,
  scorchDepth: 100,
  charDepth: 130,
  frameCount: 80,
  frameDistance: 4,
  flameSpacing: 36,
};

/** `heights` has one item per variant. A sprite extends `baseDepth` below the ember edge. */
export const FLAME = { width: 76, heights: [116, 76, 102, 76, 82], baseDepth: 8 };

/** The paper is cut out inside `cutoutRadius`, which the opaque char inside `charRadius` covers. */
export const HOLE = { cutoutRadius: 42, charRadius: 46, scorchRadius: 96 };

export const ASH_HEAP = { width: 760, height: 130 };
