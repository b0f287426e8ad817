import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useHasElapsed from '../../hooks/useHasElapsed.js';
import { findReplyByStatus, joinVisibleReplies } from '../../rules/entries.js';
import useReplyStore from '../../stores/replyStore.js';
import ReplyStatus from './ReplyStatus.js';
import ReplyWriter from './ReplyWriter.js';
import SpellAnnouncement from './SpellAnnouncement.js';

const getDisplayedText = (entry, streamingReply) => joinVisibleReplies(entry.replies.map((reply) => {
  if (reply.status === 'written') {
    return reply;
  }
  return { text: reply.id === streamingReply?.replyId ? streamingReply.text : '' };
}));

/** The replies of `entry`, animated as they stream in. */
const LiveReply = ({ layout, entry, placement, isSkipped }) => {
  const text = useReplyStore(({ streamingReply }) => getDisplayedText(entry, streamingReply));
  const isPaperClear = useHasElapsed(placement.delayMs);
  const [isWritingFinished, setIsWritingFinished] = useState(false);
  const isPending = Boolean(findReplyByStatus(entry, 'pending'));
  const hasFailed = Boolean(findReplyByStatus(entry, 'failed'));
  const isWriting = text !== '' && isPaperClear;
  const { width, height } = placement.rect;

  // A failed reply stays unread until the user leaves the page, so that its retry is offered again after a restart.
  useEffect(() => {
    const markRead = () => {
      useReplyStore.getState().markEntryRead(entry.id);
    };
    if (!isPending && !hasFailed) {
      markRead();
    }
    return hasFailed ? markRead : undefined;
  }, [entry.id, isPending, hasFailed]);

  return (
    <>
      <View style={[styles.area, placement.rect]}>
        {isWriting && (
          <ReplyWriter
            text={text}
            isTextComplete={!isPending}
            isInstant={isSkipped}
            ignoresPointers
            width={width}
            height={height}
            fontSize={layout.fontSize}
            onFinished={() => setIsWritingFinished(true)}
            testID="reply"
          />
        )}
        <View style={[styles.status, isWriting && styles.statusBelowText]}>
          <ReplyStatus entry={entry} isBrief={isWriting} />
        </View>
      </View>
      {(isWritingFinished || entry.replies.length === 0) && <SpellAnnouncement layout={layout} />}
    </>
  );
};

const styles = StyleSheet.create({
  area: { position: 'absolute', pointerEvents: 'box-none' },
  status: { pointerEvents: 'box-none' },
  statusBelowText: { position: 'absolute', bottom: 0, maxWidth: '50%' },
});

export default LiveReply;
