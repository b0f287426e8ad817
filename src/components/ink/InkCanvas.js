import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import useStrokeInput from '../../hooks/useStrokeInput.js';
import { findStrokesAlongSegment, scalePoints } from '../../ink/strokeGeometry.js';
import { buildOutlinePath } from '../../ink/strokePaths.js';
import theme from '../../styles/theme.js';
import StrokeLayer from './StrokeLayer.js';
import SvgLayer from './SvgLayer.js';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const ERASER_RADIUS = 12;
const EMPTY_PATH = 'M0 0';

const buildCirclePath = ([x, y], radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

/**
 * A writing surface that fills its parent. `strokes` and the points passed to `onStrokeEnd` are in page coordinates,
 * which are view coordinates divided by `scale`.
 */
const InkCanvas = ({
  strokes,
  scale = 1,
  isErasing,
  isAtPageEdge,
  onStrokeStart,
  onStrokeEnd,
  onErase,
  label,
  testID,
}) => {
  const livePath = useSharedValue(EMPTY_PATH);
  const livePathProps = useAnimatedProps(() => ({ d: livePath.get() }));
  const clearFrame = useRef(null);

  const showLivePath = (path) => {
    cancelAnimationFrame(clearFrame.current);
    livePath.set(path);
  };

  const handleChange = (viewPoints) => {
    if (!isErasing) {
      showLivePath(buildOutlinePath(scalePoints(viewPoints, 1 / scale)));
      return;
    }
    const segment = scalePoints([viewPoints.at(-2) ?? viewPoints[0], viewPoints.at(-1)], 1 / scale);
    const erasedStrokes = findStrokesAlongSegment(strokes, segment, ERASER_RADIUS / scale);
    showLivePath(buildCirclePath(segment[1], ERASER_RADIUS / scale));
    if (erasedStrokes.length > 0) {
      onErase(erasedStrokes);
    }
  };

  const handleEnd = (viewPoints) => {
    if (!isErasing) {
      onStrokeEnd(scalePoints(viewPoints, 1 / scale));
    }
    // Cleared a frame later, once React has mounted the finished stroke.
    clearFrame.current = requestAnimationFrame(() => livePath.set(EMPTY_PATH));
  };

  const pointerHandlers = useStrokeInput({
    isAtPageEdge,
    onStart: onStrokeStart,
    onChange: handleChange,
    onEnd: handleEnd,
    onCancel: () => showLivePath(EMPTY_PATH),
  });

  return (
    <View {...pointerHandlers} role="img" aria-label={label} style={styles.canvas} testID={testID}>
      <StrokeLayer strokes={strokes} scale={scale} />
      <SvgLayer scale={scale}>
        <AnimatedPath animatedProps={livePathProps} fill={theme.colors.userInk} fillOpacity={isErasing ? 0.14 : 1} />
      </SvgLayer>
    </View>
  );
};

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'box-only' },
});

export default InkCanvas;
