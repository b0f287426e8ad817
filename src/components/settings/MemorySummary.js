import { StyleSheet } from 'react-native';
import AppText from '../ui/AppText.js';
import PaperCard from '../ui/PaperCard.js';

const MemorySummary = ({ summary }) => (
  <PaperCard style={styles.card}>
    <AppText variant="script" color="replyInk" role="heading" aria-level={2}>Concerning the present keeper</AppText>
    <AppText color="paperHeading" style={styles.summary} testID="memory-summary">{summary}</AppText>
    <AppText variant="overline" color="paperLabel">His summary, sent with each page</AppText>
  </PaperCard>
);

const styles = StyleSheet.create({
  card: {
    marginHorizontal: 4,
    marginBottom: 32,
    paddingVertical: 26,
    paddingHorizontal: 32,
    transform: [{ rotate: '-0.8deg' }],
  },
  summary: { marginTop: 8, marginBottom: 16 },
});

export default MemorySummary;
