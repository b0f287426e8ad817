import { useId } from 'react';
import Svg, { Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';
import theme from '../../../styles/theme.js';

const { colors } = theme;

const CandleArt = ({ isLit }) => {
  const waxGradientId = useId();
  return (
    <Svg width={104} height={140} viewBox="0 0 104 140">
      <Defs>
        <LinearGradient id={waxGradientId}>
          <Stop offset={0} stopColor={colors.paperShade} />
          <Stop offset={0.35} stopColor={colors.paperLight} />
          <Stop offset={1} stopColor={colors.paperEdge} />
        </LinearGradient>
      </Defs>
      <Path d="M80 122c20 2 20-22 6-20c-8 2-7 12-2 16" fill="none" stroke={colors.brass} strokeWidth={3.5} />
      <Ellipse cx={48} cy={126} rx={38} ry={9} fill={colors.brassDark} />
      <Ellipse cx={48} cy={123} rx={38} ry={8} fill={colors.brass} />
      <Ellipse cx={48} cy={122} rx={27} ry={4.5} fill={colors.brassDark} opacity={0.55} />
      <Path d="M16 125q14 6 36 5" fill="none" stroke={colors.brassLight} strokeWidth={1.2} strokeLinecap="round" />
      <Path d="M35 60q13 5 26-2v62q-13 6-26 0z" fill={`url(#${waxGradientId})`} />
      <Path d="M34 60q14 2 28-3v16q-3 6-5 0v-5q-3-3-5 1v17q-3 6-6 0V70q-4-4-6 0v5q-3 5-6 0z" fill={colors.paperLight} />
      {isLit ? (
        <G>
          <Path d="M50 6c1 14 12 22 11 36c-1 17-25 17-26 0c0-14 11-21 15-36z" fill={colors.nibGlow} />
          <Path d="M49 22c2 9 8 14 7 22c-1 11-15 11-16 0c0-8 7-13 9-22z" fill={colors.paperLight} />
        </G>
      ) : (
        <Path d="M49 46c-10-10 10-15 1-25c-5-6 0-11 3-14" fill="none" stroke={colors.textLocked} strokeWidth={1.6} strokeLinecap="round" opacity={0.6} />
      )}
      <Path d="M48 61q-1-7 1-11" fill="none" stroke={colors.brassDark} strokeWidth={2} strokeLinecap="round" />
    </Svg>
  );
};

export default CandleArt;
