import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import StrokeLayer from '../ink/StrokeLayer.js';

/**
 * The reduced-motion form of an effect: a cross-fade from the plain ink to the frame at `frameMs`, and back.
 * `children` is a function that receives the stopped clock.
 */
const StillFrame = ({ clock, frameMs, strokes, isInkConsumed, children }) => {
  const elapsedMs = useSharedValue(frameMs);
  const exitProgress = useSharedValue(0);
  const intensity = useSharedValue(1);
  const stillClock = useMemo(() => ({ elapsedMs, exitProgress, intensity }), [elapsedMs, exitProgress, intensity]);
  const frameStyle = useAnimatedStyle(() => ({ opacity: clock.intensity.get() }));
  const inkStyle = useAnimatedStyle(() => ({
    opacity: isInkConsumed && clock.exitProgress.get() > 0 ? 0 : 1 - clock.intensity.get(),
  }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, inkStyle]}>
        <StrokeLayer strokes={strokes} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, frameStyle]} needsOffscreenAlphaCompositing testID="still-frame">
        {children(stillClock)}
      </Animated.View>
    </>
  );
};

export default StillFrame;
