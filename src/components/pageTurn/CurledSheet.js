import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { COMPOSITED_LAYER } from '../../styles/compositedLayer.js';
import { getFoldToPageTransform, getPageToFoldTransform } from './foldTransforms.js';

/** Clips `children`, a full-size sheet, to the side of the fold that still lies flat. */
const CurledSheet = ({ fold, isCurled, width, height, children }) => {
  const reach = width + height;

  const clipStyle = useAnimatedStyle(() => {
    const line = isCurled ? fold.get() : { x: width, y: 0, angle: 0 };
    return { transform: [...getFoldToPageTransform(line), { translateX: -reach }, { translateY: -reach }] };
  });
  const sheetStyle = useAnimatedStyle(() => {
    const line = isCurled ? fold.get() : { x: width, y: 0, angle: 0 };
    return { transform: [{ translateX: reach }, { translateY: reach }, ...getPageToFoldTransform(line)] };
  });

  return (
    <Animated.View
      style={[styles.layer, styles.clip, !isCurled && COMPOSITED_LAYER, { width: reach, height: 2 * reach }, clipStyle]}
    >
      <Animated.View style={[styles.layer, { width, height }, sheetStyle]}>{children}</Animated.View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: '0% 0%' },
  clip: { overflow: 'hidden' },
});

export default CurledSheet;
