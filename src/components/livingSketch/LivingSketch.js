import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { fitSketch } from '../../animation/livingSketch/fitSketch.js';
import { LOOP_MS } from '../../animation/livingSketch/motions.js';
import SketchRig from './SketchRig.js';

const MAX_THUMBNAIL_SCALE = 0.6;
const LOOP_TIMING = { duration: LOOP_MS, easing: Easing.linear };

/** Fits `strokes` into `width` by `height` and loops while its screen has focus. It is static under reduced motion. */
const LivingSketch = ({ strokes, width, height }) => {
  const isReducedMotion = useReducedMotion();
  const elapsedMs = useSharedValue(0);
  const intensity = useSharedValue(isReducedMotion ? 0 : 1);
  const sketch = useMemo(() => fitSketch(strokes, width, height), [strokes, width, height]);

  useFocusEffect(useCallback(() => {
    if (!isReducedMotion) {
      elapsedMs.set(withRepeat(withTiming(elapsedMs.get() + LOOP_MS, LOOP_TIMING), -1));
    }
    return () => cancelAnimation(elapsedMs);
  }, [elapsedMs, isReducedMotion]));

  return (
    <View style={[styles.sketch, { width, height }]} aria-hidden testID="living-sketch">
      <SketchRig
        strokes={sketch.strokes}
        elapsedMs={elapsedMs}
        intensity={intensity}
        isThumbnail={sketch.scale < MAX_THUMBNAIL_SCALE}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  sketch: { pointerEvents: 'none' },
});

export default memo(LivingSketch);
