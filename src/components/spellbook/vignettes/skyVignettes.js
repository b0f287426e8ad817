import { range } from 'es-toolkit';
import { Circle, Path } from 'react-native-svg';
import { createRandom } from '../../../animation/effects/random.js';
import { getMoonPath, getSparklePath } from '../../../animation/stars/skyPaths.js';
import { getCirclePath } from '../../../utils/circlePath.js';

const random = createRandom('stars vignette');
const FIELD_STARS = range(34).map(() => getCirclePath(random(-52, 54), random(-52, 44), random(0.4, 1))).join('');
const CONSTELLATION = [[2, -6, 4], [10, 18, 6], [38, 14, 5], [40, -16, 9], [2, -6, 4], [-14, -24, 6], [-38, -28, 7]];

export const StarsVignette = () => (
  <>
    <Path d={FIELD_STARS} fill="#aab3d2" />
    <Path d={`M${CONSTELLATION.map(([x, y]) => `${x} ${y}`).join('L')}`} stroke="#dae2fd" strokeOpacity={0.45} />
    <Path d={CONSTELLATION.map((star) => getSparklePath(...star)).join('')} fill="#f2f5ff" />
  </>
);

const MOONS = range(8).map((index) => (
  { x: 37 * Math.sin(index * Math.PI / 4), y: 37 * Math.cos(index * Math.PI / 4), phase: index / 8 }
));

export const MemoriaVignette = () => (
  <>
    <Circle r={24} stroke="#aab3d2" strokeOpacity={0.5} strokeDasharray={[0.5, 4.5]} />
    <Path d={MOONS.map(({ x, y }) => getCirclePath(x, y, 7.5)).join('')} fill="#39436a" />
    <Path d={MOONS.map(({ x, y, phase }) => getMoonPath(x, y, 7.5, phase)).join('')} fill="#e6e4f7" />
    <Path d="M-12 7A14 14 0 1 0 -13 -5M-15 -12L-13 -5L-6 -7M0 -7V0L5 4" stroke="#e8c49a" strokeWidth={1.5} />
  </>
);
