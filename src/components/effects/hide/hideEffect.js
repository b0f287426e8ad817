import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import StrokeLayer from '../../ink/StrokeLayer.js';

const Hide = ({ strokes, clock }) => {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - clock.intensity.get() }));
  return <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}><StrokeLayer strokes={strokes} /></Animated.View>;
};

export default {
  Component: Hide,
  description: 'The ink sinks from sight.',
  durationMs: Infinity,
  stillFrameMs: 6000,
  hint: 'Touch the page to bring it back',
};
