import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import useTimeline from '../../hooks/useTimeline.js';
import { planAbsorption } from '../../rules/absorption.js';
import theme from '../../styles/theme.js';
import { getProgress } from '../../utils/math.js';
import { collapseWhitespace } from '../../utils/text.js';

const MAX_WORD_COUNT = 60;
const MAX_LINE_COUNT = 3;
const CHARACTER_WIDTH = 13;

export const estimateTypedTextHeight = (text, width) =>
  Math.min(MAX_LINE_COUNT, Math.ceil((text.length * CHARACTER_WIDTH) / width)) * theme.typography.typed.lineHeight;

const FadingWord = ({ word, startMs, endMs, elapsedMs }) => {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: 1 - getProgress(elapsedMs.get(), startMs, endMs),
  }));
  return <Animated.Text style={[styles.word, fadeStyle]} testID="absorbed-word">{word}</Animated.Text>;
};

/** Fades the opening lines of a typed page word by word. */
const AbsorbedText = ({ text, rect }) => {
  const words = collapseWhitespace(text).split(' ', MAX_WORD_COUNT);
  const { durationMs, intervals } = planAbsorption(words.length);
  const elapsedMs = useTimeline(durationMs);
  return (
    <View style={[rect, styles.words, { height: estimateTypedTextHeight(text, rect.width) }]} aria-hidden>
      {words.map((word, index) => <FadingWord key={index} word={word} {...intervals[index]} elapsedMs={elapsedMs} />)}
    </View>
  );
};

const styles = StyleSheet.create({
  words: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    columnGap: 5,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  word: { ...theme.typography.typed, color: theme.colors.userInk },
});

export default memo(AbsorbedText);
