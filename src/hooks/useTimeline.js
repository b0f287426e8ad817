import { useEffect } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

/** Returns a shared value that counts milliseconds from mount up to `durationMs`. The caller handles reduced motion. */
const useTimeline = (durationMs) => {
  const elapsedMs = useSharedValue(0);
  useEffect(() => {
    const duration = Math.max(0, durationMs - elapsedMs.get());
    elapsedMs.set(withTiming(durationMs, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }));
  }, [durationMs, elapsedMs]);
  return elapsedMs;
};

export default useTimeline;
