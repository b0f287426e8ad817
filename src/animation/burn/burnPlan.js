import alea from 'alea';
import { range } from 'es-toolkit';
import { lerp } from '../../utils/math.js';
import { BAND, FLAME, HOLE } from './assetMetrics.js';
import { getCrossingClipY, getFrontGeometry, getInsetDistance, toSheetPoint } from './frontGeometry.js';

// Ranges of each hole's centre, as fractions of the sheet. They are disjoint, so two cutouts never overlap.
const HOLE_REGIONS = [
  { x: [0.7, 0.82], y: [0.42, 0.56] },
  { x: [0.36, 0.56], y: [0.16, 0.24] },
];

// Distances are in asset units, and `cycleCount` is the number of emissions over the whole burn.
const SPARKS = { count: 16, cycleCount: [4, 7], driftX: [-140, 70], driftY: [-360, 90], size: [32, 60], spin: [-1, 1] };
const ASH = { count: 20, cycleCount: [4, 6], driftX: [-70, 60], driftY: [220, 460], size: [48, 88], spin: [-4, 4] };

const createFlames = (geometry, bandOffset, random) => range(0, BAND.length, BAND.flameSpacing)
  .map((assetX, anchorIndex) => ({
    anchorIndex,
    bandX: (assetX - bandOffset) * geometry.scale - geometry.span / 2,
    variant: Math.floor(random() * FLAME.variantCount),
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

/** Makes every random choice of one burn, so that each frame is a pure function of the plan and the progress. */
export const createBurnPlan = ({ width, height, frontAngle, seed }) => {
  const random = alea(seed);
  const geometry = getFrontGeometry(width, height, frontAngle);
  const bandOffset = random() * Math.max(0, BAND.length - geometry.span / geometry.scale);
  return {
    geometry,
    bandOffset,
    holes: createHoles(geometry, random),
    flames: createFlames(geometry, bandOffset, random),
    sparks: createParticles(geometry, SPARKS, random),
    ashFlakes: createParticles(geometry, ASH, random),
  };
};
