import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { HOLE } from '../../animation/burn/assetMetrics.js';
import { getHoleState } from '../../animation/burn/burnFrame.js';
import contours from '../../assets/burn/contours.json';
import scorchRingImage from '../../assets/burn/scorchRing.png';
import theme from '../../styles/theme.js';
import { lerp } from '../../utils/math.js';
import { getCirclePath } from '../../utils/circlePath.js';
import EmberContour from './EmberContour.js';
import SheetPaper from './SheetPaper.js';

const LAST_FRAME_INDEX = contours.holePaths.length - 1;
const CHAR_VIEW_BOX = `${-HOLE.charRadius} ${-HOLE.charRadius} ${2 * HOLE.charRadius} ${2 * HOLE.charRadius}`;

const getSquareBox = ({ x, y }, radius) => (
  { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius }
);

/**
 * A spot that scorches and then burns through. The sheet has a permanent cutout here, which a patch with a copy of
 * the sheet's `children` fills until the char is opaque.
 */
const BurnHole = ({ geometry, hole, progress, style, children }) => {
  const charRadius = Math.round(HOLE.charRadius * geometry.scale);
  const patchBox = getSquareBox(hole, charRadius);
  const scorchBox = getSquareBox(hole, HOLE.scorchRadius * geometry.scale);
  const scorch = useDerivedValue(() => getHoleState(geometry, hole, progress.get()).scorch);
  const frameIndex = useDerivedValue(() => (
    Math.round(getHoleState(geometry, hole, progress.get()).opening * LAST_FRAME_INDEX)
  ));
  const patchStyle = useAnimatedStyle(() => ({ display: scorch.get() < 1 ? 'flex' : 'none' }));
  const scorchStyle = useAnimatedStyle(() => ({
    opacity: scorch.get() ** 2,
    transform: [{ rotate: `${hole.angle}rad` }, { scale: lerp(0.3, 1, scorch.get()) }],
  }));

  return (
    <>
      <Animated.View style={[styles.patch, style, patchBox, patchStyle]}>
        <SheetPaper geometry={geometry} region={patchBox} outlinePath={getCirclePath(hole.x, hole.y, charRadius)}>
          {children}
        </SheetPaper>
      </Animated.View>
      <Animated.View style={[styles.scorch, style, scorchBox, scorchStyle]} needsOffscreenAlphaCompositing>
        <View style={styles.char}>
          <Svg width={patchBox.width} height={patchBox.height} viewBox={CHAR_VIEW_BOX}>
            <EmberContour paths={contours.holePaths} frameIndex={frameIndex} />
          </Svg>
        </View>
        <Image source={scorchRingImage} fadeDuration={0} style={styles.ring} />
      </Animated.View>
    </>
  );
};

const styles = StyleSheet.create({
  patch: { position: 'absolute' },
  scorch: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  char: { borderRadius: theme.radius.pill, overflow: 'hidden' },
  ring: { position: 'absolute', width: '100%', height: '100%' },
});

export default BurnHole;
