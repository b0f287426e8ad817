import { memo } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { getNotePose, getWrittenPath } from '../../../animation/voices/voicesPlan.js';
import PosedView from '../shared/PosedView.js';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** One note, drawn stroke by stroke. Its Svg is redrawn only while the path grows. */
const MarginNote = ({ note: { pathData, viewBox, color, strokeWidth, motion }, clock }) => {
  const { elapsedMs } = clock;
  const { startMs, rect } = motion;
  const pathProps = useAnimatedProps(() => ({ d: getWrittenPath(pathData, startMs, elapsedMs.get()) }));
  return (
    <PosedView clock={clock} motion={motion} getPose={getNotePose}>
      <Svg width={rect.width} height={rect.height} viewBox={viewBox}>
        <AnimatedPath
          animatedProps={pathProps}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </PosedView>
  );
};

export default memo(MarginNote);
