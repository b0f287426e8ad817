import { useId } from 'react';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';
import theme from '../../../styles/theme.js';

const { colors } = theme;

const BellArt = ({ isRinging }) => {
  const brassGradientId = useId();
  return (
    <Svg width={116} height={124} viewBox="0 0 124 132">
      <Defs>
        <LinearGradient id={brassGradientId}>
          <Stop offset={0} stopColor={colors.brass} />
          <Stop offset={0.32} stopColor={colors.brassLight} />
          <Stop offset={0.6} stopColor={colors.brass} />
          <Stop offset={1} stopColor={colors.brassDark} />
        </LinearGradient>
      </Defs>
      <G transform={`rotate(${isRinging ? 14 : 0} 62 66)`} opacity={isRinging ? 1 : 0.6}>
        <Path d="M58 48c1-12-5-20-4-29c1-11 15-11 16 0c1 9-5 17-4 29z" fill={colors.wax} />
        <Path d="M58 24q-1-8 3-9" fill="none" stroke={colors.danger} strokeWidth={1.4} strokeLinecap="round" opacity={0.6} />
        <Path d="M55 46h14v7c14 3 15 16 16 27c1 12 6 17 11 23H28c5-6 10-11 11-23c1-11 2-24 16-27z" fill={`url(#${brassGradientId})`} />
        <Path d="M41 68q21-6 42 0M36 91q26-7 52 0" fill="none" stroke={colors.brassDark} opacity={0.55} />
        <Ellipse cx={62} cy={103} rx={34} ry={6.5} fill={colors.paperShadow} stroke={colors.brass} strokeWidth={1.5} />
        <Circle cx={isRinging ? 74 : 62} cy={108} r={6.5} fill={`url(#${brassGradientId})`} />
      </G>
      {isRinging && (
        <G fill="none" stroke={colors.amberLight} strokeWidth={2} strokeLinecap="round">
          <Path d="M27 52q-8 10-8 23M98 68q4 11 0 24" />
          <Path d="M18 43Q6 57 7 76M109 62q7 17 0 35" opacity={0.4} />
        </G>
      )}
    </Svg>
  );
};

export default BellArt;
