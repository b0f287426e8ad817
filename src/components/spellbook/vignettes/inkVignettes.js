import { Circle, G, Path } from 'react-native-svg';
import { getSparklePath } from '../../../animation/stars/skyPaths.js';
import useArtGradients from '../../desk/art/useArtGradients.js';

export const GlowVignette = () => (
  <>
    {[30, 25, 20, 15, 10].map((radius) => <Circle key={radius} r={radius} fill="#ffddb8" fillOpacity={0.04} />)}
    <Path d={getSparklePath(0, 0, 26)} fill="#fff4dc" />
    <Path d={getSparklePath(27, -27, 8) + getSparklePath(-26, 22, 5) + getSparklePath(34, 20, 3)} fill="#ffddb8" />
  </>
);

const LOOPS = 'c10 0 16 -18 9 -18s-3 18 7 18'.repeat(2);

export const HideVignette = () => [0.85, 0.55, 0.28].map((opacity, rowIndex) => (
  <G key={opacity} transform={`translate(-36 ${24 * rowIndex - 16})`} stroke="#aab3d2" strokeWidth={1.5}>
    <Path d={`M0 0${LOOPS}`} strokeOpacity={opacity} />
    <Path d={`M32 0${LOOPS}`} strokeOpacity={0.7 * opacity} strokeDasharray={[1, 4]} />
    <Path d={`M50 0${LOOPS}`} strokeOpacity={0.35 * opacity} strokeDasharray={[0.2, 9]} />
  </G>
));

const BOAT = 'M-28 10Q0 15 32 8Q28 22 16 24H-12Q-24 22 -28 10M0 12V-40L-12 -37L0 -33M3 -34Q22 -18 24 4L3 5ZM-3 -28L-22 5H-3';
const WAVES = 'M-38 31q6 -6 12 0t12 0t12 0t12 0t12 0t12 0t12 0';

export const AnimateVignette = () => (
  <G stroke="#dae2fd" strokeWidth={1.6} transform="translate(0 -3)">
    <Path d={BOAT} transform="translate(-18 2) rotate(-16)" strokeOpacity={0.1} />
    <Path d={BOAT} transform="translate(-9 1) rotate(-8)" strokeOpacity={0.22} />
    <Path d={`${BOAT}${WAVES}M30 -30q4 -4 8 1q4 -5 8 -1`} />
  </G>
);

const GOLD_SHEET = 'M-26 -24L22 -28L21 -14L26 -9L22 -2L27 22L4 23L-2 27L-22 26L-25 6L-22 1Z';
const GOLD_FLAKES = 'M34 -22l7 -2l2 7l-7 1ZM40 2l5 2l-2 5l-5 -3ZM26 -42l5 1l-1 4l-5 -1ZM34 30l6 -3l2 6l-6 1ZM-38 -22l4 -2l2 4l-4 2Z';

export const AurumVignette = () => {
  const { defs, fills } = useArtGradients(['brass']);
  return (
    <>
      {defs}
      <Path d={GOLD_SHEET} transform="rotate(-16)" fill="#6b4514" />
      <Path d={GOLD_SHEET} transform="rotate(10)" fill={fills.brass} />
      <Path d="M-18 -12L-4 -5L3 -20M-4 -5L-1 10L14 16M-1 10L-17 16" stroke="#fbeab0" strokeWidth={0.6} strokeOpacity={0.6} />
      <Path d={GOLD_FLAKES} fill="#d9b05a" />
      <Path d={getSparklePath(-20, -27, 11)} fill="#fff8e0" />
    </>
  );
};
