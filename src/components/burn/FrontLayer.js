import { PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getClipY } from '../../animation/burn/frontGeometry.js';
import { COMPOSITED_LAYER } from '../../styles/compositedLayer.js';

/** Moves `children` with the clip line. It moves by whole pixels, so that they are never resampled. */
const FrontLayer = ({ geometry, progress, children }) => {
  const pixelRatio = PixelRatio.get();
  const travelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.round(getClipY(geometry, progress.get()) * pixelRatio) / pixelRatio }],
  }));

  return <Animated.View style={[styles.layer, travelStyle]}>{children}</Animated.View>;
};

const styles = StyleSheet.create({
  layer: { ...COMPOSITED_LAYER, inset: 0 },
});

export default FrontLayer;
