import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { HOLE } from '../../animation/burn/assetMetrics.js';
import { getHoleState } from '../../animation/burn/burnFrame.js';
import { getCentredRect } from '../../animation/effects/placement.js';
import { getCirclePath } from '../../utils/circlePath.js';
import SheetPaper from './SheetPaper.js';

/** Fills the sheet's cutout at `hole` with paper and a copy of `children`, until the char over it is opaque. */
const HolePatch = ({ geometry, hole, progress, children }) => {
  const radius = Math.round(HOLE.charRadius * geometry.scale);
  const rect = getCentredRect(hole, 2 * radius);
  const visibilityStyle = useAnimatedStyle(() => ({
    display: getHoleState(geometry, hole, progress.get()).scorch < 1 ? 'flex' : 'none',
  }));

  return (
    <Animated.View style={[styles.patch, rect, visibilityStyle]}>
      <SheetPaper geometry={geometry} region={rect} outlinePath={getCirclePath(hole.x, hole.y, radius)}>
        {children}
      </SheetPaper>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  patch: { position: 'absolute' },
});

export default HolePatch;
