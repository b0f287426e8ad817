import { range } from 'es-toolkit';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { createRandom } from '../../../animation/effects/random.js';
import { getSparklePath } from '../../../animation/stars/skyPaths.js';

const buildRainPath = (seed) => {
  const random = createRandom(seed);
  return range(15).map(() => {
    const length = random(2, 5);
    return `M${random(-44, 58)} ${random(-62, 18)}l${-length} ${4 * length}`;
  }).join('');
};

const RAIN_LAYERS = [0.25, 0.5, 0.9].map((opacity) => ({ opacity, path: buildRainPath(opacity) }));
const RIPPLES = [[-10, 36], [30, 48]].flatMap(([x, y]) => [7, 15, 24].map((radius) => ({ x, y, radius })));

export const RainVignette = () => (
  <G stroke="#a9c0ee">
    {RAIN_LAYERS.map(({ opacity, path }) => <Path key={opacity} d={path} strokeWidth={1.2} strokeOpacity={opacity} />)}
    {RIPPLES.map(({ x, y, radius }, index) => (
      <Ellipse key={index} cx={x} cy={y} rx={radius} ry={0.28 * radius} strokeOpacity={1 - radius / 32} />
    ))}
  </G>
);

const FROST_BRANCH = 'M0 -7V-43M-6 -19L0 -14L6 -19M-10 -31L0 -23L10 -31M-6 -37L0 -31L6 -37M-3 -42L0 -38L3 -42M0 -7L6 -3.5';

export const FrostVignette = () => (
  <G transform="translate(4 -4) rotate(12)">
    {range(0, 360, 60).map((angle) => (
      <G key={angle} transform={`rotate(${angle})`}>
        <Path d={FROST_BRANCH} stroke="#8fd0f5" strokeWidth={5} strokeOpacity={0.14} />
        <Path d={FROST_BRANCH} stroke="#e3f4ff" strokeWidth={1.4} />
      </G>
    ))}
    <Path d={getSparklePath(44, 4, 4) + getSparklePath(-30, -38, 3) + getSparklePath(26, 42, 3)} fill="#e3f4ff" />
  </G>
);

const FOG_BANDS = 'M-26 -10H16M28 -10H44M-44 4H-30M-18 4H36M-32 18H8M20 18H48M-8 32H30';

export const MistVignette = () => (
  <>
    <Circle cx={14} cy={-22} r={19} fill="#f4e8cf" fillOpacity={0.6} />
    {[20, 15, 10, 5].map((width) => (
      <Path key={width} d={FOG_BANDS} stroke="#cdd6ee" strokeWidth={width} strokeOpacity={1.9 / width - 0.04} />
    ))}
  </>
);

const GUSTS = 'M-46 -8C-20 0 4 -4 18 -12C34 -22 22 -42 10 -33C4 -28 9 -20 15 -24'
  + 'M-38 6C-10 12 18 0 36 6C54 13 44 34 32 28C26 24 30 17 35 19M-26 21C-12 24 0 19 12 20';
const LEAF = 'M0 0Q3 -8 14 -6Q11 3 0 0Z';

export const GaleVignette = () => (
  <>
    <Path d={GUSTS} transform="translate(-5 -5)" stroke="#bfe3e0" strokeOpacity={0.25} />
    <Path d={GUSTS} stroke="#d8f0ee" strokeWidth={1.7} />
    <Path d={LEAF} transform="translate(34 -20) rotate(-30)" fill="#ffb95f" />
    <Path d={LEAF} transform="translate(-26 -26) rotate(20)" fill="#d9803a" />
    <Path d={LEAF} transform="translate(8 36) rotate(50) scale(0.8)" fill="#d9b05a" />
  </>
);
