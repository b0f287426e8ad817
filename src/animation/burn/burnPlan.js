import alea from 'alea';
import { range } from 'es-toolkit';
import { lerp } from '../../utils/math.js';
import { BAND, FLAME, HOLE } from './assetMetrics.js';
import { getFrontGeometry, getInsetDistance, toFrontY } from './frontGeometry.js';

// Ranges of each hole's centre, as fractions of the sheet. They are disjoint, so two cutouts never overlap.
const HOLE_REGIONS = [
  { x: [0.7, 0.82], y: [0.42, 0.56] },
  { x: [0.36, 0.56], y: [0.16, 0.24] },
];
const PARTICLE_SPACING = 100;

// Distances are in asset units, and `cycleCount` is the number of emissions over the whole burn.
const SPARK = { cycleCount: [4, 7], driftX: [-70, 110], driftY: [-300, -120], size: [14, 34], spin: [-0.6, 0.6] };
const ASH = { cycleCount: [2.5, 4], driftX: [-70, 60], driftY: [240, 460], size: [14, 36], spin: [-7, 7] };

const createFlames = ({ span, scale }, bandOffset, random) => {
  const firstIndex = Math.ceil(bandOffset / BAND.flameSpacing);
  const endIndex = Math.floor((bandOffset + span / scale) / BAND.flameSpacing);
  return range(firstIndex, endIndex).map((anchorIndex) => ({
    anchorIndex,
    frontX: (anchorIndex * BAND.flameSpacing - bandOffset) * scale - span / 2,
    variant: anchorIndex % FLAME.variantCount,
    phase: random(),
    cycleCount: lerp(7, 11, random()),
  }));
};

const createParticles = ({ span, scale }, ranges, random) => {
  const pickValue = ([min, max]) => lerp(min, max, random());
  return range(Math.round(span / scale / PARTICLE_SPACING)).map(() => ({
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
  .map((center) => ({ ...center, frontY: toFrontY(geometry, center), angle: random() * 2 * Math.PI }));

/** Makes every random choice of one burn, so that each frame is a pure function of the plan and the progress. */
export const createBurnPlan = (width, height, seed) => {
  const random = alea(seed);
  const geometry = getFrontGeometry(width, height);
  const bandOffset = random() * Math.max(0, BAND.length - geometry.span / geometry.scale);
  return {
    geometry,
    bandOffset,
    holes: createHoles(geometry, random),
    flames: createFlames(geometry, bandOffset, random),
    sparks: createParticles(geometry, SPARK, random),
    ashFlakes: createParticles(geometry, ASH, random),
  };
};
