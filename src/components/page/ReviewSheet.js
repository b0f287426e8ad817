import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import useEntry from '../../hooks/useEntry.js';
import useInk from '../../hooks/useInk.js';
import { joinVisibleReplies } from '../../rules/entries.js';
import InkPreview from '../ink/InkPreview.js';
import AppText from '../ui/AppText.js';
import PageDate from './PageDate.js';
import ReplyStatus from './ReplyStatus.js';
import ReplyWriter from './ReplyWriter.js';

const MAX_INK_HEIGHT_FRACTION = 0.45;
const MAX_FONT_SIZE = 40;

const ReviewContent = ({ layout, entry }) => {
  const { strokes, isDamaged } = useInk(entry);
  const [replyHeight, setReplyHeight] = useState(0);
  const { width, height } = layout.contentRect;
  const maxHeight = height * (entry.replies.length > 0 ? MAX_INK_HEIGHT_FRACTION : 1);
  const replyText = joinVisibleReplies(entry.replies);

  return (
    <View style={[styles.content, layout.contentRect]} testID="review-sheet">
      {entry.strokeCount === 0 || isDamaged ? (
        <ScrollView style={[styles.typedText, { maxHeight }]}>
          <AppText variant="typed" color="userInk">{entry.recognizedText}</AppText>
        </ScrollView>
      ) : (
        <View accessible role="img" aria-label={entry.recognizedText || 'Your sketch'} style={styles.ink}>
          <InkPreview strokes={strokes} maxWidth={width} maxHeight={maxHeight} />
        </View>
      )}
      <View style={styles.reply} onLayout={({ nativeEvent }) => setReplyHeight(nativeEvent.layout.height)}>
        {replyText === '' && <ReplyStatus entry={entry} />}
        {replyText !== '' && replyHeight > 0 && (
          <ReplyWriter
            text={replyText}
            isInstant
            width={width}
            height={replyHeight}
            fontSize={Math.min(MAX_FONT_SIZE, layout.fontSize)}
            testID="review-reply"
          />
        )}
      </View>
    </View>
  );
};

/** An earlier page, read-only. */
const ReviewSheet = ({ layout, sheet }) => {
  const entry = useEntry(sheet.entryId);
  return entry && (
    <>
      <PageDate layout={layout} localDate={entry.localDate} />
      <ReviewContent layout={layout} entry={entry} />
    </>
  );
};

const styles = StyleSheet.create({
  content: { position: 'absolute', gap: 20, pointerEvents: 'box-none' },
  typedText: { flexGrow: 0 },
  ink: { pointerEvents: 'none' },
  reply: { flex: 1, pointerEvents: 'box-none' },
});

export default ReviewSheet;
