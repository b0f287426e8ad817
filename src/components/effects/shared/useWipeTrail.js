import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { extendTrail } from '../../../animation/effects/wipeTrail.js';

/** Returns a shared value with the recent path of `pointer`, as marks `spacing` points apart. */
const useWipeTrail = (pointer, { elapsedMs }, spacing) => {
  const trail = useSharedValue([]);
  useAnimatedReaction(() => pointer.get(), (point, previousPoint) => {
    if (point) {
      trail.set(extendTrail(trail.get(), point, { spacing, elapsedMs: elapsedMs.get(), isDragStart: !previousPoint }));
    }
  });
  return trail;
};

export default useWipeTrail;
