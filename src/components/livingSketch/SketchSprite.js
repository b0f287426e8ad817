import { memo } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { applyPose, getTremble } from '../../animation/livingSketch/poses.js';
import { convertBoundsToRect } from '../../ink/bounds.js';
import { getInkBounds } from '../../ink/strokeGeometry.js';
import { joinCentreLinePaths, joinOutlinePaths } from '../../ink/strokePaths.js';
import { COMPOSITED_LAYER } from '../../styles/compositedLayer.js';
import theme from '../../styles/theme.js';

const PADDING = 4;
const TREMBLE_DISTANCE = 0.6;
const THUMBNAIL_TREMBLE_DISTANCE = 0.2;
const THUMBNAIL_LINE = { fill: 'none', strokeWidth: 1.4, strokeLinecap: 'round', strokeLinejoin: 'round' };

/** One sprite of a rig, drawn once. `frame` is a shared value of {time, poses}. */
const SketchSprite = ({ sprite: { index, strokes }, frame, isThumbnail }) => {
  const rect = convertBoundsToRect(getInkBounds(strokes), PADDING);
  const { left, top, width, height } = rect;
  const centre = [left + width / 2, top + height / 2];
  const trembleDistance = isThumbnail ? THUMBNAIL_TREMBLE_DISTANCE : TREMBLE_DISTANCE;

  const poseStyle = useAnimatedStyle(() => {
    const { time, poses } = frame.get();
    const pose = poses[index];
    // `frame` lags one update behind when the rig is rebuilt with more sprites.
    if (!pose) {
      return { transform: [] };
    }
    const [x, y] = applyPose(pose, centre);
    const [trembleX, trembleY] = getTremble(index, time);
    return {
      transform: [
        { translateX: x - centre[0] + trembleX * trembleDistance },
        { translateY: y - centre[1] + trembleY * trembleDistance },
        { rotate: `${pose.angle.toFixed(5)}rad` },
        { scaleX: pose.scaleX },
        { scaleY: pose.scaleY },
      ],
    };
  });

  return (
    <Animated.View style={[COMPOSITED_LAYER, rect, poseStyle]} testID="sketch-sprite">
      <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
        {isThumbnail
          ? <Path d={joinCentreLinePaths(strokes)} stroke={theme.colors.userInk} {...THUMBNAIL_LINE} />
          : <Path d={joinOutlinePaths(strokes)} fill={theme.colors.userInk} />}
      </Svg>
    </Animated.View>
  );
};

export default memo(SketchSprite);
