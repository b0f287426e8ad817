import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import useInk from '../../hooks/useInk.js';
import InkPreview from '../ink/InkPreview.js';
import LivingSketch from '../livingSketch/LivingSketch.js';
import DamageNotice from './DamageNotice.js';

const MAX_HEIGHT = 900;
const LIVING_SKETCH_ASPECT_RATIO = 1.6;

const ArchivedInk = ({ entry, width }) => {
  const { strokes, isDamaged } = useInk(entry);
  const [animatedStrokes, staticStrokes] = useMemo(
    () => partition(strokes, ({ isSketch }) => isSketch && entry.isAnimated),
    [strokes, entry.isAnimated],
  );
  if (isDamaged) {
    return (
      <DamageNotice
        title="The ink of this page is damaged"
        description="What he read and what he replied are safe."
        testID="archive-damaged-ink"
      />
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={entry.drawing ? 'Your drawing' : 'Your handwriting'}
      style={entry.drawing && styles.drawing}
      testID="archive-ink"
    >
      {animatedStrokes.length > 0 && (
        <LivingSketch strokes={animatedStrokes} width={width} height={width / LIVING_SKETCH_ASPECT_RATIO} />
      )}
      <InkPreview strokes={staticStrokes} maxWidth={width} maxHeight={MAX_HEIGHT} />
    </View>
  );
};

const styles = StyleSheet.create({
  drawing: { alignItems: 'center', gap: 24 },
});

export default ArchivedInk;
