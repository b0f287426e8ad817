import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { getPenPasses, getPenPosition } from '../../copperplate/penTimeline.js';
import theme from '../../styles/theme.js';
import RadialGlow from '../ui/RadialGlow.js';

const GLOW_DIAMETER_EM = 1.04;
const FADE_MS = theme.durations.fade;

/** The light that follows the pen over the scheduled `words`. */
const NibGlow = ({ words, penTime, fontSize, color, isVisible }) => {
  const passes = getPenPasses(words);
  const size = GLOW_DIAMETER_EM * fontSize;

  const positionStyle = useAnimatedStyle(() => {
    const position = getPenPosition(passes, penTime.get());
    const { x, y } = position ?? { x: 0, y: 0 };
    return { transform: [{ translateX: x - size / 2 }, { translateY: y - size / 2 }, { scale: position ? 1 : 0 }] };
  });
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isVisible ? 1 : 0, { duration: FADE_MS }) }));

  return (
    <Animated.View style={[styles.nib, { width: size, height: size }, positionStyle, fadeStyle]}>
      <RadialGlow color={theme.colors.nibGlow} opacity={0.95} style={StyleSheet.absoluteFill} />
      <View style={[styles.tip, { backgroundColor: color }]} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  nib: { position: 'absolute', left: 0, top: 0, alignItems: 'center', justifyContent: 'center' },
  tip: { width: '5.5%', height: '5.5%', borderRadius: theme.radius.pill },
});

export default NibGlow;
