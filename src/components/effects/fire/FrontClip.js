import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { getClipY } from '../../../animation/burn/frontGeometry.js';
import { COMPOSITED_LAYER } from '../../../styles/compositedLayer.js';

// The char covers the clip line, so the clip can advance in steps of this many asset units without it showing.
const CLIP_STEP = 12;

/**
 * Hides the part of `children` that is below a horizontal front. A clipping view moves with the front while its
 * content gets the inverse transform, so the content stays still and is never redrawn.
 */
const FrontClip = ({ geometry, progress, children }) => {
  const stepSize = Math.ceil(CLIP_STEP * geometry.scale);
  const offset = useDerivedValue(() => {
    const exactOffset = getClipY(geometry, progress.get()) - geometry.height;
    return Math.min(0, Math.ceil(exactOffset / stepSize) * stepSize);
  });
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const inverseStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -offset.get() }] }));

  return (
    <Animated.View style={[styles.layer, styles.clip, clipStyle]}>
      <Animated.View style={[styles.layer, inverseStyle]}>{children}</Animated.View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  layer: { ...COMPOSITED_LAYER, inset: 0 },
  clip: { overflow: 'hidden' },
});

export default FrontClip;
