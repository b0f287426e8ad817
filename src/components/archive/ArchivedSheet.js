import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useSizeClass from '../../hooks/useSizeClass.js';
import useArchiveStore from '../../stores/archiveStore.js';
import theme from '../../styles/theme.js';
import ReplyStatus from '../page/ReplyStatus.js';
import ArchivedInk from './ArchivedInk.js';
import ArchivedReply from './ArchivedReply.js';
import DamageNotice from './DamageNotice.js';
import HighlightedText from './HighlightedText.js';
import PaperCard from '../ui/PaperCard.js';

const SheetContent = ({ entry, width }) => {
  const query = useArchiveStore((state) => state.query);
  const repliesWithText = entry.replies.filter(({ text }) => text);
  const isTyped = entry.type === 'page' && entry.strokeCount === 0;
  return (
    <>
      {entry.strokeCount > 0 && <ArchivedInk entry={entry} width={width} />}
      {isTyped && (
        <HighlightedText
          text={entry.recognizedText}
          query={query}
          variant="typed"
          color="userInk"
          selectable
          testID="archive-text"
        />
      )}
      {repliesWithText.map((reply) => <ArchivedReply key={reply.id} entryId={entry.id} reply={reply} width={width} />)}
      <ReplyStatus entry={entry} isBrief={repliesWithText.length > 0} />
    </>
  );
};

/** The page and its replies, read-only. `entry` is null for a damaged record. */
const ArchivedSheet = ({ entry }) => {
  const { isCompact } = useSizeClass();
  const [width, setWidth] = useState(0);
  // A screen that another one covers can be measured as zero wide.
  const handleLayout = ({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width) || width);
  return (
    <PaperCard borderRadius={theme.radius.medium} style={[styles.sheet, isCompact && styles.compactSheet]}>
      <View style={styles.content} onLayout={handleLayout}>
        {entry && width > 0 && <SheetContent entry={entry} width={width} />}
        {!entry && (
          <DamageNotice
            title="This page could not be read"
            description="It was damaged on this device. Your other pages are safe. You can leave it here or tear it out."
            testID="archive-damaged-page"
          />
        )}
      </View>
    </PaperCard>
  );
};

const styles = StyleSheet.create({
  sheet: { flexGrow: 1, paddingHorizontal: 56, paddingTop: 64, paddingBottom: 48 },
  compactSheet: { paddingHorizontal: 22, paddingTop: 36, paddingBottom: 28 },
  content: { flexGrow: 1, gap: 36 },
});

export default ArchivedSheet;
