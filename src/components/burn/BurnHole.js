import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { HOLE } from '../../animation/burn/assetMetrics.js';
import { getHoleState } from '../../animation/burn/burnFrame.js';
import { getCentredRect } from '../../animation/effects/placement.js';
import contours from '../../assets/burn/contours.json';
import scorchRingImage from '../../assets/burn/scorchRing.png';
import theme from '../../styles/theme.js';
import { lerp } from '../../utils/math.js';
import RotatedImage from '../ui/RotatedImage.js';
import EmberContour from './EmberContour.js';

const LAST_FRAME_INDEX = contours.holePaths.length - 1;
const CHAR_VIEW_BOX = `${-HOLE.charRadius} ${-HOLE.charRadius} ${2 * HOLE.charRadius} ${2 * HOLE.charRadius}`;

/** A spot that scorches and then burns through. Without an `openingColor` the opening is transparent. */
const BurnHole = ({ geometry, hole, progress, openingColor, style }) => {
  const charSize = 2 * Math.round(HOLE.charRadius * geometry.scale);
  const scorchRect = getCentredRect(hole, 2 * Math.round(HOLE.scorchRadius * geometry.scale));
  const charStyle = { backgroundColor: openingColor, transform: [{ rotate: `${hole.angle}rad` }] };
  const scorch = useDerivedValue(() => getHoleState(geometry, hole, progress.get()).scorch);
  const frameIndex = useDerivedValue(() => (
    Math.round(getHoleState(geometry, hole, progress.get()).opening * LAST_FRAME_INDEX)
  ));
  const scorchStyle = useAnimatedStyle(() => ({
    opacity: scorch.get() ** 2,
    transform: [{ scale: lerp(0.3, 1, scorch.get()) }],
  }));

  return (
    <Animated.View style={[styles.scorch, style, scorchRect, scorchStyle]} needsOffscreenAlphaCompositing>
      <View style={[styles.char, charStyle]}>
        <Svg width={charSize} height={charSize} viewBox={CHAR_VIEW_BOX}>
          <EmberContour paths={contours.holePaths} frameIndex={frameIndex} />
        </Svg>
      </View>
      <RotatedImage image={scorchRingImage} angle={hole.angle} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  scorch: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  char: { position: 'absolute', borderRadius: theme.radius.pill, overflow: 'hidden' },
});

export default BurnHole;
