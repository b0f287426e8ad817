import { useId } from 'react';
import Svg, { Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import theme from '../../../styles/theme.js';

const { colors } = theme;

const SPARKLE_PATH = 'M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10z';
const BLUE_INK_COLORS = [colors.userInkBleed, colors.userInk];
const APPEARANCE_BY_TIER = {
  free: { inkTop: 132, inkColors: BLUE_INK_COLORS, featherColor: colors.textLocked, sparkles: [] },
  pact: { inkTop: 116, inkColors: BLUE_INK_COLORS, featherColor: colors.text, sparkles: [] },
  deeper: {
    inkTop: 106,
    inkColors: [colors.brassLight, colors.nibGlow],
    featherColor: colors.brassLight,
    sparkles: [[30, 58, 1.1], [52, 32, 0.55], [128, 92, 0.75], [14, 92, 0.45], [142, 122, 0.4]],
  },
};

const TierArt = ({ tier, size }) => {
  const inkGradientId = useId();
  const { inkTop, inkColors, featherColor, sparkles } = APPEARANCE_BY_TIER[tier];
  return (
    <Svg width={size} height={size} viewBox="0 0 160 160">
      <Defs>
        <LinearGradient id={inkGradientId} x1={0} y1={0} x2={0.3} y2={1}>
          <Stop offset={0} stopColor={inkColors[0]} />
          <Stop offset={1} stopColor={inkColors[1]} />
        </LinearGradient>
      </Defs>
      <Ellipse cx={68} cy={150} rx={52} ry={6} fill={colors.nightSunken} opacity={0.7} />
      <Path d="M78 68C80 38 112 10 154 4c-4 12-9 21-16 29l-12 2l7 4c-6 6-12 11-19 15l-12 0l5 4c-9 5-19 8-29 10z" fill={featherColor} />
      <Path d="M92 50l2-13M104 38l3-13M118 26l4-10M94 52l14-3M110 36l16-5M124 24l15-4" stroke={colors.night} strokeWidth={0.8} opacity={0.35} />
      <Path d="M56 132Q66 86 80 66" fill="none" stroke={featherColor} strokeWidth={2.6} strokeLinecap="round" />
      <Path d="M80 66Q104 32 146 9" fill="none" stroke={colors.night} strokeWidth={1.2} opacity={0.45} />
      <Path d="M54 88v6c-16 2-26 6-26 18v26q0 12 12 12h56q12 0 12-12v-26c0-12-10-16-26-18v-6z" fill={colors.text} fillOpacity={0.12} stroke={colors.textLocked} strokeOpacity={0.7} strokeWidth={1.4} />
      <Path d={`M34 ${inkTop + 2}q17-5 34 0t34 0V136q0 8-8 8H42q-8 0-8-8z`} fill={`url(#${inkGradientId})`} />
      <Path d="M39 132v-18q0-8 9-11" fill="none" stroke={colors.paperLight} strokeWidth={2.6} strokeLinecap="round" opacity={0.6} />
      <Rect x={50} y={79} width={36} height={12} rx={3.5} fill={colors.brass} />
      <Rect x={50} y={87} width={36} height={4} rx={2} fill={colors.brassDark} opacity={0.6} />
      <Rect x={55} y={81} width={14} height={2.5} rx={1.2} fill={colors.brassLight} />
      <G fill={colors.amberLight}>
        {sparkles.map(([x, y, scale]) => <Path key={x} d={SPARKLE_PATH} transform={`translate(${x} ${y}) scale(${scale})`} />)}
      </G>
    </Svg>
  );
};

export default TierArt;
