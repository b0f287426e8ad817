import { chunk } from 'es-toolkit';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import useHasElapsed from '../../hooks/useHasElapsed.js';
import useTimeline from '../../hooks/useTimeline.js';
import { groupIntoWords } from '../../ink/groupWords.js';
import { planAbsorption } from '../../rules/absorption.js';
import AbsorbedWord from './AbsorbedWord.js';

// Bounds the number of animated views. On a crowded page neighbouring words fade together.
const MAX_GROUP_COUNT = 32;

const groupStrokes = (strokes) => {
  const words = groupIntoWords(strokes.map(({ points }) => points));
  return chunk(words, Math.ceil(words.length / MAX_GROUP_COUNT)).map((group) =>
    group.flatMap(({ strokeIndexes }) => strokeIndexes.map((index) => strokes[index])));
};

const AbsorbedInk = ({ strokes, residualOpacity }) => {
  const groups = useMemo(() => groupStrokes(strokes), [strokes]);
  const { durationMs, intervals } = planAbsorption(groups.length);
  const elapsedMs = useTimeline(durationMs);
  const isFinished = useHasElapsed(durationMs);
  if (isFinished && residualOpacity === 0) {
    return null;
  }
  return (
    <View style={styles.container} aria-hidden>
      {groups.map((group, index) => (
        <AbsorbedWord
          key={index}
          strokes={group}
          {...intervals[index]}
          elapsedMs={elapsedMs}
          isFinished={isFinished}
          residualOpacity={residualOpacity}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

export default memo(AbsorbedInk);
