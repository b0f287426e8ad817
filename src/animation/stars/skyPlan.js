import { range, round } from 'es-toolkit';
import { getCentredRect, scatterPoints } from '../effects/placement.js';
import { createRandom } from '../effects/random.js';
import { getCirclePath } from '../../utils/circlePath.js';

const TWINKLING_STAR_COUNT = 18;
const METEOR_START_TIMES_MS = [4600, 6300, 7700];

const buildStarField = ({ width, height }, random) => {
  const buildPath = (count, radius, getY) => range(count).map(() => {
    const x = random(0, 1);
    return getCirclePath(round(x * width, 1), round(getY(x) * height, 1), radius);
  }).join('');
  const getUniformY = () => random(0, 0.95);
  const getGalaxyY = (x) => 0.85 - 0.75 * x + random(-0.13, 0.13) + random(-0.13, 0.13);
  return [
    { path: buildPath(700, 0.5, getGalaxyY), color: '#d9d6ff99' },
    { path: buildPath(260, 0.75, getUniformY), color: '#b8c8ffaa' },
    { path: buildPath(50, 1.125, getUniformY), color: '#ffe9c9dd' },
  ];
};

/** Returns the parallels and meridians of a celestial chart whose pole is above the page. */
const buildGraticule = ({ width, height }) => {
  const [poleX, poleY] = [0.62 * width, -0.3 * height];
  const length = 2 * Math.max(width, height);
  const parallels = range(2, 8).map((index) => getCirclePath(poleX, poleY, 0.21 * index * height));
  const meridians = range(1, 12).map((index) => index * Math.PI / 12)
    .map((angle) => `M${poleX} ${poleY}l${round(length * Math.cos(angle))} ${round(length * Math.sin(angle))}`);
  return [...parallels, ...meridians].join('');
};

const buildSkyline = ({ width, height }, random) => {
  const buildings = [`M${0.6 * width} ${height}v-84h4l11 -74l11 74h4v84Z`];
  const windows = [];
  for (let left = -10; left < width;) {
    const halfWidth = random(18, 36);
    const wallHeight = random(20, 48);
    const roofHeight = random(12, 24);
    buildings.push(
      `M${left} ${height}v${-wallHeight}l${halfWidth} ${-roofHeight}l${halfWidth} ${roofHeight}v${wallHeight}Z`,
      `M${left + 1.4 * halfWidth} ${height}v${-wallHeight - roofHeight}h6V${height}Z`,
    );
    if (random(0, 1) < 0.35) {
      windows.push(`M${left + halfWidth - 2} ${height - wallHeight + 2}h5v8h-5Z`);
    }
    left += 2 * halfWidth - 3;
  }
  return { buildingsPath: buildings.join(''), windowsPath: windows.join('') };
};

export const createSkyPlan = ({ width, height }) => {
  const random = createRandom('sky');
  const skyRect = { left: 0, top: 0, width, height: 0.85 * height };
  return {
    starField: buildStarField({ width, height }, random),
    graticulePath: buildGraticule({ width, height }),
    ...buildSkyline({ width, height }, random),
    twinklingStars: scatterPoints(skyRect, TWINKLING_STAR_COUNT, random).map((point) => ({
      rect: getCentredRect(point, Math.round(random(14, 30))),
      ignitionMs: random(1400, 2600),
      phase: random(0, 2 * Math.PI),
    })),
    meteors: METEOR_START_TIMES_MS.map((startMs) => ({
      rect: getCentredRect({ x: random(0.1, 0.55) * width, y: random(0.03, 0.2) * height }, 220, 11),
      startMs,
      angle: random(0.25, 0.6),
      distance: 0.45 * width,
    })),
  };
};
