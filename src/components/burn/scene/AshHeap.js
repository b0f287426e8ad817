import { Image, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import ashHeapImage from '../../../assets/burn/ashHeap.png';
import { COMPOSITED_LAYER } from '../../../styles/compositedLayer.js';
import theme from '../../../styles/theme.js';
import { getProgress, lerp } from '../../../utils/math.js';
import RadialGlow from '../../ui/RadialGlow.js';

const AshHeap = ({ box, progress }) => {
  const isMotionReduced = useReducedMotion();
  const growthStyle = useAnimatedStyle(() => {
    const growth = isMotionReduced ? 1 : getProgress(progress.get(), 0.15, 1);
    return {
      opacity: getProgress(progress.get(), 0.15, 0.35),
      transform: [{ scaleX: lerp(0.75, 1, growth) }, { scaleY: lerp(0.3, 1, growth) }],
    };
  });

  return (
    <Animated.View style={[COMPOSITED_LAYER, styles.heap, box, growthStyle]}>
      <RadialGlow color={theme.colors.ember} opacity={0.9} style={styles.glow} />
      <Image source={ashHeapImage} style={styles.image} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  heap: { transformOrigin: 'center bottom' },
  glow: { top: '-40%', width: '100%', height: '170%' },
  image: { width: '100%', height: '100%' },
});

export default AshHeap;
