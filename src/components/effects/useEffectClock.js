import { useMemo } from 'react';
import {
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getIntensity, getTimedExitProgress, QUICK_EXIT_MS } from '../../animation/effects/effectTiming.js';
import useTimeline from '../../hooks/useTimeline.js';

// useTimeline needs a finite duration, so an effect that lasts until tapped is capped at one day.
const MAX_DURATION_MS = 24 * 60 * 60 * 1000;
const QUICK_EXIT_TIMING = { duration: QUICK_EXIT_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/**
 * `clock` holds three shared values: `elapsedMs`; `exitProgress`, 0 to 1 during the exit; and `intensity`, which
 * rises to 1 during the entrance and falls to 0 during the exit. `onFinished` is called once, after the exit.
 */
const useEffectClock = ({ durationMs, idleAfterMs = Infinity }, onFinished) => {
  const endMs = Math.min(durationMs, MAX_DURATION_MS);
  const elapsedMs = useTimeline(Math.min(endMs, idleAfterMs));
  const quickExitProgress = useSharedValue(0);
  const exitProgress = useDerivedValue(() =>
    Math.max(quickExitProgress.get(), getTimedExitProgress(elapsedMs.get(), endMs)));
  const intensity = useDerivedValue(() => getIntensity(elapsedMs.get(), exitProgress.get()));
  const clock = useMemo(() => ({ elapsedMs, exitProgress, intensity }), [elapsedMs, exitProgress, intensity]);

  useAnimatedReaction(() => exitProgress.get() === 1, (isFinished, wasFinished) => {
    if (isFinished && !wasFinished) {
      scheduleOnRN(onFinished);
    }
  });

  const startQuickExit = () => {
    if (quickExitProgress.get() === 0) {
      quickExitProgress.set(withTiming(1, QUICK_EXIT_TIMING));
    }
  };

  return { clock, startQuickExit };
};

export default useEffectClock;
