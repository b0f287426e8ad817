import { memo, useId } from 'react';
import Svg, { ClipPath, Defs, Ellipse, G, Path, Rect } from 'react-native-svg';
import { lerp } from '../../../utils/math.js';
import SoftShadow from './SoftShadow.js';
import useArtGradients from './useArtGradients.js';

const BOTTLE
  = 'M-11 -26V-20C-24 -18 -31 -13 -32 -3L-33 22Q-33 31 -24 31H24Q33 31 33 22L32 -3C31 -13 24 -18 11 -20V-26Z';
const INTERIOR = 'M-8 -17C-20 -15 -27 -11 -28 -2L-28.5 18Q-28 25 -20 25H20Q28 25 28.5 18L28 -2C27 -11 20 -15 8 -17Z';
const HIGHLIGHTS = 'M-17 -13C-23 -10 -24 -6 -24 0V16M-22 28H22';
const EMPTY_LEVEL = 27;
const FULL_LEVEL = -10;

const InkwellArt = ({ fillFraction, scale = 1 }) => {
  const { defs, fills } = useArtGradients(['glass', 'ink', 'brass', 'brassPlate']);
  const clipId = useId();
  const level = lerp(EMPTY_LEVEL, FULL_LEVEL, fillFraction);
  return (
    <Svg width={84 * scale} height={78 * scale} viewBox="-36 -37 84 78">
      {defs}
      <Defs>
        <ClipPath id={clipId}>
          <Path d={INTERIOR} />
        </ClipPath>
      </Defs>
      <SoftShadow path="M-26 27H33" offsetX={3} offsetY={2} lineWidth={7} />
      <Path d={BOTTLE} fill={fills.glass} stroke="#5c5a48" strokeOpacity={0.6} />
      <G clipPath={`url(#${clipId})`}>
        <Rect x={-30} y={level} width={60} height={60} fill={fills.ink} />
        <Ellipse cy={level} rx={28} ry={3.2} fill="#4a5a92" />
      </G>
      <Path d={HIGHLIGHTS} fill="none" stroke="#ffffff" strokeWidth={2.2} strokeOpacity={0.6} strokeLinecap="round" />
      <Path d="M25 2V17" stroke="#ffffff" strokeWidth={1.2} strokeOpacity={0.3} />
      <Rect x={-14} y={-31} width={28} height={10} rx={2} fill={fills.brass} stroke="#6b4514" strokeWidth={0.6} />
      <Ellipse cy={-31} rx={15} ry={3.8} fill={fills.brassPlate} stroke="#6b4514" strokeWidth={0.6} />
      <Ellipse cy={-31} rx={10} ry={2} fill="#0b1326" />
    </Svg>
  );
};

export default memo(InkwellArt);
