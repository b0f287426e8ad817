import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { COMPOSITED_LAYER } from '../../styles/compositedLayer.js';
import { WICK_BASE } from './candleMetrics.js';
import useFlicker from './useFlicker.js';

const WIDTH = 30;
const HEIGHT = 56;
const SMOKE_COLOR = '#5d5650';
const UPDATES_PER_SECOND = 20;

const CandleSmoke = () => {
  const gradientId = useId();
  const flicker = useFlicker(UPDATES_PER_SECOND);
  const smokeStyle = useAnimatedStyle(() => ({
    opacity: 0.85 + 0.15 * flicker.get(),
    transform: [{ rotate: `${3 * flicker.get()}deg` }, { scaleX: 1 + 0.25 * flicker.get() }],
  }));

  return (
    <Animated.View style={[COMPOSITED_LAYER, styles.smoke, smokeStyle]}>
      <Svg width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={1} x2={0} y2={0}>
            <Stop offset={0} stopColor={SMOKE_COLOR} stopOpacity={0.75} />
            <Stop offset={1} stopColor={SMOKE_COLOR} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d="M15 56C17 47 7 42 9 33S24 21 19 11C17 7 12 5 12 0C17 5 25 7 25 15C24 25 12 27 11 35S19 47 15 56Z" />
        <Path d="M15 52C16 44 21 41 18 33S4 22 7 11C8 21 19 25 20 33S18 44 15 52Z" opacity={0.5} />
      </Svg>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  smoke: { left: WICK_BASE.x - WIDTH / 2 + 1.5, top: WICK_BASE.y - HEIGHT - 9, transformOrigin: 'center bottom' },
});

export default CandleSmoke;
