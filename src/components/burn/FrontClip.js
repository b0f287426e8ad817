import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { FRONT_ANGLE } from '../../animation/burn/assetMetrics.js';
import { getClipY } from '../../animation/burn/frontGeometry.js';
import { getCenteredBox, MOVING_LAYER } from './layerStyles.js';

/**
 * Hides the part of `children` that is behind the clip line. A rotated clipping view moves with the front while its
 * content gets the inverse transform, so the content stays still and is never redrawn.
 */
const FrontClip = ({ geometry, progress, children }) => {
  const { width, height, span, depth } = geometry;
  const offset = useDerivedValue(() => Math.min(0, getClipY(geometry, progress.get()) - depth / 2));
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${FRONT_ANGLE}rad` }, { translateY: offset.get() }],
  }));
  const inverseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -offset.get() }, { rotate: `${-FRONT_ANGLE}rad` }],
  }));
  const contentBox = { left: (span - width) / 2, top: (depth - height) / 2, width, height };

  return (
    <Animated.View style={[MOVING_LAYER, styles.clip, getCenteredBox(geometry, span, depth), clipStyle]}>
      <Animated.View style={[MOVING_LAYER, contentBox, inverseStyle]}>{children}</Animated.View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});

export default FrontClip;
