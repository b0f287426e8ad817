import { StyleSheet, View } from 'react-native';
import { STORY_CHAPTERS } from '../../content/chapters/index.js';
import useSizeClass from '../../hooks/useSizeClass.js';
import useTier from '../../hooks/useTier.js';
import { findNextChapter, getChapterState, isChapterComplete } from '../../rules/chapters.js';
import useChapterStore from '../../stores/chapterStore.js';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';
import Panel from '../ui/Panel.js';
import PillButton from '../ui/PillButton.js';
import useOpenChapter from './useOpenChapter.js';

const ACTION_VERBS = { available: 'Begin', inProgress: 'Continue', lockedByTier: 'Unlock' };

const StoryProgress = () => {
  const progressRecords = useChapterStore((state) => state.progressRecords);
  const { isWide } = useSizeClass();
  const tier = useTier();
  const openChapter = useOpenChapter();
  const nextChapter = findNextChapter(progressRecords);
  const completedCount = STORY_CHAPTERS.filter(({ chapterNo }) => isChapterComplete(progressRecords, chapterNo)).length;

  return (
    <Panel title={`${completedCount} of ${STORY_CHAPTERS.length} told`} style={isWide && styles.pinnedToBottom}>
      <View style={styles.track} aria-hidden>
        {STORY_CHAPTERS.map(({ chapterNo }) => (
          <View key={chapterNo} style={[styles.segment, chapterNo <= completedCount && styles.completedSegment]} />
        ))}
      </View>
      {nextChapter ? (
        <PillButton
          label={`${ACTION_VERBS[getChapterState(progressRecords, nextChapter.chapterNo, tier)]} chapter ${nextChapter.chapterNo}`}
          icon="book-open-page-variant"
          variant="primary"
          onPress={() => openChapter(nextChapter.chapterNo)}
        />
      ) : (
        <AppText color="textMuted">Read any chapter again and choose otherwise, and he will tell it differently.</AppText>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  pinnedToBottom: { marginTop: 'auto' },
  track: { flexDirection: 'row', gap: 5, marginBottom: 6 },
  segment: { flex: 1, height: 6, borderRadius: theme.radius.pill, backgroundColor: theme.colors.nightTrack },
  completedSegment: { backgroundColor: theme.colors.amber },
});

export default StoryProgress;
