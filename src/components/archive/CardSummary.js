import { StyleSheet } from 'react-native';
import { getEntryTitle } from '../../rules/archive/entrySummary.js';
import { buildExcerpt } from '../../rules/archive/excerpt.js';
import { joinVisibleReplies } from '../../rules/entries.js';
import useArchiveStore from '../../stores/archiveStore.js';
import theme from '../../styles/theme.js';
import { formatLocalTime } from '../../utils/dates.js';
import AppText from '../ui/AppText.js';
import CorrespondentText from './CorrespondentText.js';
import EntryChips from './EntryChips.js';
import HighlightedText from './HighlightedText.js';

// The characters shown before a match: a little under half of what the title's lines hold.
const COMPACT_CONTEXT_LENGTH = 18;
const REGULAR_CONTEXT_LENGTH = 40;

const CardSummary = ({ entry, variant, isInkDamaged }) => {
  const query = useArchiveStore(({ results }) => results?.query ?? '');
  const contextLength = variant === 'compact' ? COMPACT_CONTEXT_LENGTH : REGULAR_CONTEXT_LENGTH;
  // Without text from the user, the reply is already the title.
  const hasReplyLine = (variant === 'hero' || variant === 'wide') && entry.recognizedText !== '';
  const replyExcerpt = hasReplyLine ? buildExcerpt(joinVisibleReplies(entry.replies)) : '';
  return (
    <>
      <AppText variant="overline" color="textMuted">{formatLocalTime(entry.localTime)}</AppText>
      <HighlightedText
        text={buildExcerpt(getEntryTitle(entry, query !== ''), query, contextLength)}
        query={query}
        numberOfLines={variant === 'compact' || query ? 3 : 2}
        style={variant === 'hero' ? styles.heroTitle : styles.title}
      />
      {replyExcerpt !== '' && <CorrespondentText numberOfLines={1}>{replyExcerpt}</CorrespondentText>}
      <EntryChips entry={entry} isInkDamaged={isInkDamaged} style={styles.chips} />
    </>
  );
};

const styles = StyleSheet.create({
  title: { fontSize: 17, lineHeight: 23 },
  heroTitle: { fontFamily: theme.fonts.bold, fontSize: 24, lineHeight: 31 },
  chips: { marginTop: 3 },
});

export default CardSummary;
