import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { convertBoundsToRect } from '../../ink/bounds.js';
import { getInkBounds } from '../../ink/strokeGeometry.js';
import { joinOutlinePaths } from '../../ink/strokePaths.js';
import theme from '../../styles/theme.js';

const PADDING = 6;

/** Static ink, cropped to its bounds and scaled down, never up, to fit `maxWidth` by `maxHeight`. */
const InkPreview = ({ strokes, maxWidth, maxHeight }) => {
  if (strokes.length === 0) {
    return null;
  }
  const { left, top, width, height } = convertBoundsToRect(getInkBounds(strokes), PADDING);
  const scale = Math.min(1, maxWidth / width, maxHeight / height);
  return (
    <Svg width={width * scale} height={height * scale} viewBox={`${left} ${top} ${width} ${height}`}>
      <Path d={joinOutlinePaths(strokes)} fill={theme.colors.userInk} />
    </Svg>
  );
};

export default memo(InkPreview);
