import { useCallback, useEffect, useState } from 'react';
import { useAnimatedReaction, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const FRAME_MS = 1000 / 60;
const MAX_STEP_MS = 3 * FRAME_MS;
// The current word and the next are mounted, so the pen does not wait for React between words.
const ANIMATED_WORD_COUNT = 2;

/**
 * Advances the shared value `penTime` through scheduled `words` on the UI thread, and renders once per word.
 * The clock stops at the end of the last mounted word until more are available.
 */
const usePenClock = (words) => {
  // Starting one frame in puts ink in the first render.
  const penTime = useSharedValue(FRAME_MS);
  const timeLimit = useSharedValue(0);
  const [writtenTime, setWrittenTime] = useState(0);
  const writtenCount = words.filter((word) => !word.isOpen && word.endTime <= writtenTime).length;
  const mountedCount = Math.min(writtenCount + ANIMATED_WORD_COUNT, words.length);
  const endTimes = words.slice(0, mountedCount).map((word) => word.endTime);
  const mountedEndTime = endTimes.at(-1) ?? 0;

  useEffect(() => {
    timeLimit.set(mountedEndTime);
  }, [timeLimit, mountedEndTime]);

  useFrameCallback(useCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    if (penTime.get() < timeLimit.get()) {
      const step = Math.min(timeSincePreviousFrame ?? FRAME_MS, MAX_STEP_MS);
      penTime.set(Math.min(penTime.get() + step, timeLimit.get()));
    }
  }, [penTime, timeLimit]));

  useAnimatedReaction(
    () => endTimes.findLast((endTime) => endTime <= penTime.get()) ?? 0,
    (time, previousTime) => {
      if (time !== previousTime) {
        scheduleOnRN(setWrittenTime, time);
      }
    },
  );

  return { penTime, writtenCount, mountedCount };
};

export default usePenClock;
