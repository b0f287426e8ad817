import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { getClipY } from '../../animation/burn/frontGeometry.js';
import { getCenteredBox, getLayerStyle } from './layerStyles.js';

// The char covers the clip line, so the clip can advance in steps of this many asset units without it showing.
const CLIP_STEP = 12;

/**
 * Hides the part of `children` that is behind the clip line. A clipping view moves with the front while its
 * content gets the inverse transform, so the content stays still and is never redrawn.
 */
const FrontClip = ({ geometry, progress, children }) => {
  const { width, height, angle } = geometry;
  const clipWidth = width * Math.cos(angle) + height * Math.sin(angle);
  const clipHeight = width * Math.sin(angle) + height * Math.cos(angle);
  const stepSize = Math.ceil(CLIP_STEP * geometry.scale);
  const offset = useDerivedValue(() => {
    const exactOffset = (getClipY(geometry, progress.get()) - height / 2) * Math.cos(angle) - clipHeight / 2;
    return Math.min(0, Math.ceil(exactOffset / stepSize) * stepSize);
  });
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angle}rad` }, { translateY: offset.get() }],
  }));
  const inverseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -offset.get() }, { rotate: `${-angle}rad` }],
  }));
  const layerStyle = getLayerStyle(geometry);
  const contentBox = { left: (clipWidth - width) / 2, top: (clipHeight - height) / 2, width, height };

  return (
    <Animated.View style={[layerStyle, styles.clip, getCenteredBox(geometry, clipWidth, clipHeight), clipStyle]}>
      <Animated.View style={[layerStyle, contentBox, inverseStyle]}>{children}</Animated.View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});

export default FrontClip;
