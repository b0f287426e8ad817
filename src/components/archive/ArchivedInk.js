import { StyleSheet, View } from 'react-native';
import useInk from '../../hooks/useInk.js';
import InkPreview from '../ink/InkPreview.js';
import DamageNotice from './DamageNotice.js';

const MAX_HEIGHT = 900;

const ArchivedInk = ({ entry, width }) => {
  const { strokes, isDamaged } = useInk(entry);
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
      <InkPreview strokes={strokes} maxWidth={width} maxHeight={MAX_HEIGHT} />
    </View>
  );
};

const styles = StyleSheet.create({
  drawing: { alignItems: 'center', gap: 24 },
});

export default ArchivedInk;
