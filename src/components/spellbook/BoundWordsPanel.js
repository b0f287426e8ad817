import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useSpellStore from '../../stores/spellStore.js';
import AppText from '../ui/AppText.js';
import FeedbackPressable from '../ui/FeedbackPressable.js';
import Panel from '../ui/Panel.js';
import PillButton from '../ui/PillButton.js';
import BoundWordRow from './BoundWordRow.js';

const COLLAPSED_ROW_COUNT = 3;
const EMPTY_BINDING = { word: '', effect: null };

const BoundWordsPanel = ({ onEdit, onDelete }) => {
  const boundWords = useSpellStore((state) => state.boundWords);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleWords = isExpanded ? boundWords : boundWords.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Panel style={styles.panel} testID="bound-words">
      <View style={styles.header}>
        <AppText variant="subheading" role="heading" aria-level={2}>Your bound words</AppText>
        {boundWords.length > COLLAPSED_ROW_COUNT && (
          <FeedbackPressable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          >
            <AppText variant="captionBold" color="amber">{isExpanded ? 'Fewer' : `See all ${boundWords.length}`}</AppText>
          </FeedbackPressable>
        )}
      </View>
      <View style={styles.rows}>
        {visibleWords.map((binding) => (
          <BoundWordRow key={binding.id} binding={binding} onEdit={onEdit} onDelete={onDelete} />
        ))}
        {boundWords.length === 0 && (
          <View style={styles.emptyState}>
            <AppText variant="script" color="replyInkOnNight">Any word will serve.</AppText>
            <AppText variant="caption" color="textMuted">
              Bind one of your own to a spell that you have learned. Written alone on its line, it casts that spell.
            </AppText>
          </View>
        )}
      </View>
      <PillButton label="Bind a word" icon="plus" variant="primary" onPress={() => onEdit(EMPTY_BINDING)} testID="bind-word" />
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { flexGrow: 1, padding: 16, gap: 10 },
  header: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 12,
  },
  toggle: { alignItems: 'flex-end', justifyContent: 'center' },
  rows: { flexGrow: 1, gap: 8, paddingBottom: 6 },
  emptyState: { flexGrow: 1, justifyContent: 'center', gap: 6, paddingHorizontal: 12, paddingBottom: 12 },
});

export default BoundWordsPanel;
