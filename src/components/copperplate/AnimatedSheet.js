import { useEffect, useEffectEvent, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleWords } from '../../copperplate/penTimeline.js';
import theme from '../../styles/theme.js';
import AnimatedWord from './AnimatedWord.js';
import NibGlow from './NibGlow.js';
import StaticLetters from './StaticLetters.js';
import usePenClock from './usePenClock.js';

const READING_PAUSE_MS = 3000;
const FADE_OUT_MS = 500;

/** Draws one `sheet` of layoutSheet and calls `onEnd`. If another sheet follows, it first pauses and fades out. */
const AnimatedSheet = ({ sheet, fontSize, color, onEnd }) => {
  const words = useMemo(() => scheduleWords(sheet.words), [sheet.words]);
  const { penTime, writtenCount, mountedCount } = usePenClock(words);
  const isWritten = sheet.isFinal && writtenCount === words.length;
  const isLeaving = isWritten && sheet.nextStartIndex !== null;

  const notifyEnd = useEffectEvent(onEnd);
  useEffect(() => {
    if (!isWritten) {
      return undefined;
    }
    const timer = setTimeout(() => notifyEnd(), isLeaving ? READING_PAUSE_MS + FADE_OUT_MS : theme.durations.fade);
    return () => clearTimeout(timer);
  }, [isWritten, isLeaving]);

  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isLeaving ? withDelay(READING_PAUSE_MS, withTiming(0, { duration: FADE_OUT_MS })) : 1,
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.sheet, fadeStyle]} aria-hidden>
      <NibGlow
        words={words.slice(Math.max(0, writtenCount - 1), mountedCount)}
        penTime={penTime}
        fontSize={fontSize}
        color={color}
        isVisible={!isWritten}
      />
      {words.slice(0, writtenCount).map((word) => (
        <StaticLetters key={word.startIndex} letters={word.letters} color={color} />
      ))}
      {words.slice(writtenCount, mountedCount).map((word) => (
        <AnimatedWord key={word.startIndex} letters={word.letters} penTime={penTime} color={color} />
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  sheet: { pointerEvents: 'none' },
});

export default AnimatedSheet;
