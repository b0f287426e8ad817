import { isEqual } from 'es-toolkit';
import { memo, useImperativeHandle, useRef, useState } from 'react';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { getPointBounds, snapBoundsToGrid } from '../../ink/bounds.js';
import theme from '../../styles/theme.js';
import InkRegion from './InkRegion.js';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const EMPTY_PATH = 'M0 0';
// Room for the pen to travel while a larger view is being mounted.
const PADDING = 96;

/** The stroke under the pen. Its path bypasses React, which renders only when the stroke outgrows its view. */
const LiveStroke = ({ ref, scale, opacity }) => {
  const [rect, setRect] = useState(null);
  const path = useSharedValue(EMPTY_PATH);
  const pathProps = useAnimatedProps(() => ({ d: path.get() }));
  const clearFrame = useRef(null);

  useImperativeHandle(ref, () => ({
    showPath: (pathData, points) => {
      cancelAnimationFrame(clearFrame.current);
      path.set(pathData);
      const requiredRect = snapBoundsToGrid(getPointBounds(points), PADDING);
      if (!isEqual(requiredRect, rect)) {
        setRect(requiredRect);
      }
    },
    // Deferred by a frame, so that React has mounted the finished stroke.
    clearPath: () => {
      clearFrame.current = requestAnimationFrame(() => {
        path.set(EMPTY_PATH);
        setRect(null);
      });
    },
  }));

  return rect && (
    <InkRegion rect={rect} scale={scale}>
      <AnimatedPath animatedProps={pathProps} fill={theme.colors.userInk} fillOpacity={opacity} />
    </InkRegion>
  );
};

export default memo(LiveStroke);
