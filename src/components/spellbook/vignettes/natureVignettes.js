import { range } from 'es-toolkit';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { getCirclePath } from '../../../utils/circlePath.js';

const PETAL = 'M0 0C-15 -16 -12 -32 0 -42C12 -32 15 -16 0 0Z';
const PETAL_RINGS = [
  { scale: 1, offset: 0, fill: '#b05a76' },
  { scale: 0.74, offset: 22.5, fill: '#e58ea0' },
  { scale: 0.46, offset: 0, fill: '#f8bcc0' },
];

export const BloomVignette = () => (
  <G transform="translate(0 -3)">
    {PETAL_RINGS.map(({ scale, offset, fill }) => (
      <G key={scale} fill={fill} fillOpacity={0.92} stroke="#7a3450" strokeWidth={0.6} strokeOpacity={0.5}>
        {range(0, 360, 45).map((angle) => (
          <Path key={angle} d={PETAL} transform={`rotate(${angle + offset}) scale(${scale})`} />
        ))}
      </G>
    ))}
    <Circle r={5.5} fill="#ffe2b0" />
  </G>
);

const FLAME = 'M0 0C-34 2 -42 -20 -25 -48C-24 -38 -20 -34 -16 -33C-20 -52 0 -60 -2 -82C14 -68 18 -54 15 -40'
  + 'C21 -44 23 -50 23 -56C42 -26 36 2 0 0Z';
const FLAME_LAYERS = [[1, '#c2450f'], [0.86, '#f0701a'], [0.68, '#ffa230'], [0.48, '#ffd070'], [0.28, '#fff3c8']];
const SPARKS = getCirclePath(-26, -66, 1.5) + getCirclePath(20, -76, 1.2) + getCirclePath(34, -58, 1.5);

export const FireVignette = () => (
  <G transform="translate(0 38)">
    {FLAME_LAYERS.map(([scale, fill]) => <Path key={scale} d={FLAME} transform={`scale(${scale})`} fill={fill} />)}
    <Path d={SPARKS} fill="#ffb95f" />
  </G>
);

export const MothsVignette = () => (
  <G transform="translate(2 -4) rotate(16)">
    {[1, -1].map((side) => (
      <G key={side} transform={`scale(${side} 1)`}>
        <Path d="M2 0C22 -2 36 8 30 20C24 34 6 28 2 8Z" fill="#b89f74" />
        <Path d="M2 -8C14 -24 34 -32 45 -27C46 -12 38 2 30 5L2 3Z" fill="#eadbb8" />
        <Path d="M38 -26Q39 -10 26 2M13 -16Q17 -8 12 2M25 11Q24 23 13 22" stroke="#7d6540" />
        <Circle cx={25} cy={-12} r={4} fill="#3d2c18" stroke="#d9a04a" strokeWidth={2} />
        <Path d="M1 -14Q3 -26 11 -31M3 -21l4 0M5 -25l4 1M8 -28l3 1" stroke="#eadbb8" />
      </G>
    ))}
    <Ellipse cy={2} rx={4} ry={17} fill="#f7eed8" />
    <Path d="M-3 4H3M-3 8H3M-2 12H2" stroke="#7d6540" />
  </G>
);
