import alea from 'alea';
import { range } from 'es-toolkit';
import { lerp } from '../../utils/math.js';
import { BAND, FLAME, HOLE } from './assetMetrics.js';
import { getCrossingClipY, getFrontGeometry, getInsetDistance, staggerFronts, toSheetPoint } from './frontGeometry.js';

// Ranges of each hole's centre, as fractions of the sheet. They are disjoint, so two cutouts never overlap.
const HOLE_REGIONS = [
  { x: [0.7, 0.82], y: [0.42, 0.56] },
  { x: [0.36, 0.56], y: [0.16, 0.24] },
];

// Distances are in asset units, and `cycleCount` is the number of emissions over the whole burn.
const SPARKS = { count: 12, cycleCount: [4, 7], driftX: [-140, 70], driftY: [-360, 90], size: [32, 60], spin: [-1, 1] };
const ASH = { count: 16, cycleCount: [4, 6], driftX: [-70, 60], driftY: [220, 460], size: [48, 88], spin: [-4, 4] };

// Every nth anchor has a flame, from the top sheet down. A third sheet has none, which leaves its ember edge in view.
const FLAME_STRIDES = [1, 2];

const createFlames = ({ geometry, bandOffset, stride }, random) => range(0, BAND.length, stride * BAND.flameSpacing)
  .map((assetX) => ({
    anchorIndex: assetX / BAND.flameSpacing,
    bandX: (assetX - bandOffset) * geometry.scale - geometry.span / 2,
    variant: Math.floor(random() * FLAME.heights.length),
    phase: random(),
    cycleCount: lerp(8, 13, random()),
  }))
  .filter(({ bandX }) => {
    const { x } = toSheetPoint(geometry, 0, { x: bandX, y: (BAND.charDepth / 2) * geometry.scale });
    return x >= 0 && x <= geometry.width;
  });

const createParticles = ({ scale }, { count, ...ranges }, random) => {
  const pickValue = ([min, max]) => lerp(min, max, random());
  return range(count).map(() => ({
    position: random(),
    phase: random(),
    cycleCount: pickValue(ranges.cycleCount),
    driftX: pickValue(ranges.driftX) * scale,
    driftY: pickValue(ranges.driftY) * scale,
    size: pickValue(ranges.size) * scale,
    spin: pickValue(ranges.spin),
  }));
};

const createHoles = (geometry, random) => HOLE_REGIONS
  .map(({ x, y }) => ({
    x: Math.round(lerp(...x, random()) * geometry.width),
    y: Math.round(lerp(...y, random()) * geometry.height),
  }))
  .filter((center) => getInsetDistance(geometry, center) >= HOLE.scorchRadius * geometry.scale)
  .map((center) => ({ ...center, crossingClipY: getCrossingClipY(geometry, center), angle: random() * 2 * Math.PI }));

// Each front shows a different part of the band, so that no two edges have the same shape.
const createFronts = (geometries, random) => {
  const firstFraction = random();
  return geometries.map((geometry, index) => {
    const fraction = (firstFraction + index / geometries.length) % 1;
    const bandOffset = fraction * Math.max(0, BAND.length - geometry.span / geometry.scale);
    const stride = FLAME_STRIDES[index];
    return {
      geometry,
      bandOffset,
      // Flames hide the upper edges, so only the lowest one changes shape.
      frameCount: index === geometries.length - 1 ? BAND.frameCount : 1,
      flames: stride ? createFlames({ geometry, bandOffset, stride }, random) : [],
    };
  });
};

/**
 * Makes every random choice of one burn, so that each frame is a pure function of the plan and the progress. `fronts`
 * has one item per sheet, from the top down. `geometry` and the holes belong to the top sheet.
 */
export const createBurnPlan = ({ width, height, seed, frontAngle, overhang, sheetCount = 1 }) => {
  const random = alea(seed);
  const geometries = staggerFronts(getFrontGeometry({ width, height, angle: frontAngle, overhang }), sheetCount);
  const [geometry] = geometries;
  return {
    geometry,
    fronts: createFronts(geometries, random),
    holes: createHoles(geometry, random),
    sparks: createParticles(geometry, SPARKS, random),
    ashFlakes: createParticles(geometry, ASH, random),
  };
};
