import { memo } from 'react';
import { Path } from 'react-native-svg';
import { convertBoundsToRect } from '../../ink/bounds.js';
import { getInkBounds } from '../../ink/strokeGeometry.js';
import { joinOutlinePaths } from '../../ink/strokePaths.js';
import theme from '../../styles/theme.js';
import CroppedSvg from './CroppedSvg.js';

const PADDING = 6;

/** Static ink, cropped to its bounds and scaled down, never up, to fit `maxWidth` by `maxHeight`. */
const InkPreview = ({ strokes, maxWidth, maxHeight }) => {
  if (strokes.length === 0) {
    return null;
  }
  const rect = convertBoundsToRect(getInkBounds(strokes), PADDING);
  const scale = Math.min(1, maxWidth / rect.width, maxHeight / rect.height);
  return (
    <CroppedSvg rect={rect} scale={scale}>
      <Path d={joinOutlinePaths(strokes)} fill={theme.colors.userInk} />
    </CroppedSvg>
  );
};

export default memo(InkPreview);
