import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const LOOP_DURATION_MS = 20_000;

/**
 * Returns a shared value that varies irregularly within -1..1, and stays 0 under reduced motion.
 * It changes only `updatesPerSecond` times a second, so that a large layer is not composited on every frame.
 */
const useFlicker = (updatesPerSecond) => {
  const isMotionReduced = useReducedMotion();
  const isScreenFocused = useIsFocused();
  const loopProgress = useSharedValue(0);
  const stepCount = (LOOP_DURATION_MS / 1000) * updatesPerSecond;

  useEffect(() => {
    if (isScreenFocused && !isMotionReduced) {
      loopProgress.set(0);
      loopProgress.set(withRepeat(withTiming(1, { duration: LOOP_DURATION_MS, easing: Easing.linear }), -1));
    }
    return () => cancelAnimation(loopProgress);
  }, [isMotionReduced, isScreenFocused, loopProgress]);

  return useDerivedValue(() => {
    const angle = (Math.floor(loopProgress.get() * stepCount) / stepCount) * 2 * Math.PI;
    // Coprime whole frequencies loop seamlessly and do not repeat within the loop.
    return 0.45 * Math.sin(11 * angle) + 0.33 * Math.sin(29 * angle) + 0.22 * Math.sin(53 * angle);
  });
};

export default useFlicker;
