import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { COMPOSITED_LAYER } from '../../styles/compositedLayer.js';
import theme from '../../styles/theme.js';
import RadialGlow from '../ui/RadialGlow.js';
import { WICK_BASE } from './candleMetrics.js';
import useFlicker from './useFlicker.js';

const WIDTH = 22;
const HEIGHT = 46;
const HALO_SIZE = 170;
const UPDATES_PER_SECOND = 30;

const CandleFlame = () => {
  const gradientId = useId();
  const flicker = useFlicker(UPDATES_PER_SECOND);
  const flameStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${4 * Math.sin(flicker.get() * 4)}deg` },
      { scaleX: 1 - 0.06 * flicker.get() },
      { scaleY: 1 + 0.12 * flicker.get() },
    ],
  }));

  return (
    <>
      <RadialGlow color={theme.colors.nibGlow} opacity={0.7} style={styles.halo} />
      <Animated.View style={[COMPOSITED_LAYER, styles.flame, flameStyle]}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Defs>
            <RadialGradient id={gradientId} cx="50%" cy="70%" r="68%">
              <Stop offset={0.25} stopColor="#fffdf0" />
              <Stop offset={0.55} stopColor="#ffd76a" />
              <Stop offset={0.85} stopColor="#ff8f1f" />
            </RadialGradient>
          </Defs>
          <Path d="M11 1C13 12 20 22 20 33C20 41 15 45 11 45S2 41 2 33C2 22 10 13 11 1Z" fill={`url(#${gradientId})`} />
          <Path d="M11 31C13 35 14.5 38 14.5 41Q11 45 7.5 41C7.5 38 9 35 11 31Z" fill="#c9701c" opacity={0.45} />
          <Path d="M4.5 41Q11 45 17.5 41Q11 49.5 4.5 41Z" fill="#5b6fc4" opacity={0.6} />
          <Path d="M11 46C11 43 11 41 12.5 39" fill="none" stroke={theme.colors.char} strokeWidth={1.4} />
        </Svg>
      </Animated.View>
    </>
  );
};

const styles = StyleSheet.create({
  halo: {
    left: WICK_BASE.x - HALO_SIZE / 2,
    top: WICK_BASE.y - HEIGHT / 2 - HALO_SIZE / 2,
    width: HALO_SIZE,
    height: HALO_SIZE,
  },
  flame: { left: WICK_BASE.x - WIDTH / 2, top: WICK_BASE.y - HEIGHT - 2, transformOrigin: 'center bottom' },
});

export default CandleFlame;
