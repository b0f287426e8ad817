import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import useStrokeInput from '../../hooks/useStrokeInput.js';
import { findStrokesAlongSegment, scalePoints } from '../../ink/strokeGeometry.js';
import { buildOutlinePath } from '../../ink/strokePaths.js';
import { getCirclePath } from '../../utils/circlePath.js';
import LiveStroke from './LiveStroke.js';
import StrokeLayer from './StrokeLayer.js';

const ERASER_RADIUS = 12;
const ERASER_OPACITY = 0.14;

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
  const liveStroke = useRef(null);

  const handleChange = (viewPoints) => {
    if (!isErasing) {
      const points = scalePoints(viewPoints, 1 / scale);
      liveStroke.current.showPath(buildOutlinePath(points), points);
      return;
    }
    const segment = scalePoints([viewPoints.at(-2) ?? viewPoints[0], viewPoints.at(-1)], 1 / scale);
    const erasedStrokes = findStrokesAlongSegment(strokes, segment, ERASER_RADIUS / scale);
    const [eraserX, eraserY] = segment[1];
    liveStroke.current.showPath(getCirclePath(eraserX, eraserY, ERASER_RADIUS / scale), segment);
    if (erasedStrokes.length > 0) {
      onErase(erasedStrokes);
    }
  };

  const handleEnd = (viewPoints) => {
    if (!isErasing) {
      onStrokeEnd(scalePoints(viewPoints, 1 / scale));
    }
    liveStroke.current.clearPath();
  };

  const pointerHandlers = useStrokeInput({
    isAtPageEdge,
    onStart: onStrokeStart,
    onChange: handleChange,
    onEnd: handleEnd,
    onCancel: () => liveStroke.current.clearPath(),
  });

  return (
    <View {...pointerHandlers} role="img" aria-label={label} style={styles.canvas} testID={testID}>
      <StrokeLayer strokes={strokes} scale={scale} />
      <LiveStroke ref={liveStroke} scale={scale} opacity={isErasing ? ERASER_OPACITY : 1} />
    </View>
  );
};

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'box-only' },
});

export default InkCanvas;
