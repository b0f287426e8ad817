import { chunk } from 'es-toolkit';
import { memo } from 'react';
import { Path } from 'react-native-svg';
import { snapBoundsToGrid } from '../../ink/bounds.js';
import { getInkBounds } from '../../ink/strokeGeometry.js';
import { joinOutlinePaths } from '../../ink/strokePaths.js';
import theme from '../../styles/theme.js';
import InkRegion from './InkRegion.js';

const STROKES_PER_PATH = 32;
const PADDING = 4;

const haveSameStrokes = (previous, next) =>
  previous.scale === next.scale
  && previous.color === next.color
  && previous.strokes.length === next.strokes.length
  && previous.strokes.every((stroke, index) => stroke === next.strokes[index]);

const StrokePath = memo(({ strokes, color }) => <Path d={joinOutlinePaths(strokes)} fill={color} />, haveSameStrokes);

const StrokeBatch = memo(
  ({ strokes, strokesPerPath, scale, color }) => strokes.length > 0 && (
    <InkRegion rect={snapBoundsToGrid(getInkBounds(strokes), PADDING)} scale={scale}>
      {chunk(strokes, strokesPerPath).map((group) => (
        <StrokePath key={group[0].id} strokes={group} color={color} />
      ))}
    </InkRegion>
  ),
  haveSameStrokes,
);

/**
 * Draws finished strokes. An Svg view is redrawn whole when a child changes, so the newest strokes have a view of
 * their own, and adding one costs the same on a full page as on an empty one.
 */
const StrokeLayer = ({ strokes, scale = 1, color = theme.colors.userInk }) => {
  const batchedCount = strokes.length - (strokes.length % STROKES_PER_PATH);
  return (
    <>
      <StrokeBatch
        strokes={strokes.slice(0, batchedCount)}
        strokesPerPath={STROKES_PER_PATH}
        scale={scale}
        color={color}
      />
      <StrokeBatch strokes={strokes.slice(batchedCount)} strokesPerPath={1} scale={scale} color={color} />
    </>
  );
};

export default StrokeLayer;
