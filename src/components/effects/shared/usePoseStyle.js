import { useAnimatedStyle } from 'react-native-reanimated';
import { COMPOSITED_LAYER } from '../../../styles/compositedLayer.js';

// Reanimated compares style values by reference, so a constant array lets it skip a view that is hidden or at rest.
const IDENTITY_TRANSFORM = [{ scale: 1 }];

/**
 * Returns the styles of a view that is laid out at `motion.rect` and transformed about `motion.pivot`, or its centre.
 * The worklet `getPose(motion, time)` returns any of { x, y, angle, scale, scaleX, scaleY, opacity }.
 * `motion` is copied to the UI thread, so it must not hold strokes.
 */
const usePoseStyle = ({ elapsedMs, intensity, exitProgress }, motion, getPose) => {
  const poseStyle = useAnimatedStyle(() => {
    const time = { elapsedMs: elapsedMs.get(), intensity: intensity.get(), exitProgress: exitProgress.get() };
    const { x = 0, y = 0, angle = 0, scale = 1, scaleX = scale, scaleY = scale, opacity = 1 } = getPose(motion, time);
    const isAtRest = x === 0 && y === 0 && angle === 0 && scaleX === 1 && scaleY === 1;
    if (opacity === 0 || isAtRest) {
      return { opacity, transform: IDENTITY_TRANSFORM };
    }
    return {
      opacity,
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${angle}rad` }, { scaleX }, { scaleY }],
    };
  });
  const { rect, pivot } = motion;
  return [COMPOSITED_LAYER, rect, pivot && { transformOrigin: [pivot.x, pivot.y, 0] }, poseStyle];
};

export default usePoseStyle;
