import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import useArchiveStore from '../../stores/archiveStore.js';
import AppText from '../ui/AppText.js';
import PillButton from '../ui/PillButton.js';
import PaperCard from '../ui/PaperCard.js';

const Notice = ({ scriptText, title, description, action, testID }) => (
  <View style={styles.notice} testID={testID}>
    <View style={styles.sheets} aria-hidden>
      <PaperCard borderRadius={10} style={styles.backSheet} />
      <PaperCard borderRadius={10} style={styles.frontSheet}>
        <AppText variant="script" color="replyInk" allowFontScaling={false} style={styles.centred}>{scriptText}</AppText>
      </PaperCard>
    </View>
    <AppText variant="heading" role="heading" aria-level={2} numberOfLines={3} style={styles.centred}>{title}</AppText>
    <AppText color="textMuted" style={styles.description}>{description}</AppText>
    <PillButton {...action} isSmall />
  </View>
);

/** Shown in place of the rows when the archive is empty or a finished search found nothing. */
const ArchiveEmptyState = () => {
  const navigation = useNavigation();
  const results = useArchiveStore((state) => state.results);
  const setQuery = useArchiveStore((state) => state.setQuery);
  if (!results) {
    return (
      <Notice
        scriptText="The shelf is dusted and waiting."
        title="Nothing is shelved yet"
        description="Write a page and press the wax seal. It will be kept here, with his reply."
        action={{ label: 'Write a page', icon: 'feather', onPress: () => navigation.popToTop() }}
        testID="archive-empty"
      />
    );
  }
  return results.isComplete && (
    <Notice
      scriptText="I have looked on every shelf."
      title={`No page says “${results.query.trim()}”`}
      description="Try fewer words, or just the start of one."
      action={{ label: 'Show every page', icon: 'bookshelf', onPress: () => setQuery('') }}
      testID="archive-no-match"
    />
  );
};

const styles = StyleSheet.create({
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, paddingVertical: 48 },
  sheets: { width: 260, height: 200, marginBottom: 36 },
  backSheet: { position: 'absolute', inset: 0, opacity: 0.55, transform: [{ rotate: '6deg' }] },
  frontSheet: { flex: 1, justifyContent: 'center', padding: 16, transform: [{ rotate: '-3deg' }] },
  centred: { alignSelf: 'stretch', textAlign: 'center' },
  description: { maxWidth: 360, marginBottom: 14, textAlign: 'center' },
});

export default ArchiveEmptyState;
