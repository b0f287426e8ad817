import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { FAILURE_MESSAGES, OFFLINE_MESSAGE } from '../../content/replyStatusMessages.js';
import usePageActions from '../../hooks/usePageActions.js';
import { findReplyByStatus } from '../../rules/entries.js';
import useAppStore from '../../stores/appStore.js';
import useReplyStore from '../../stores/replyStore.js';
import theme from '../../styles/theme.js';
import DeskControl from '../desk/DeskControl.js';
import AppText from '../ui/AppText.js';
import RadialGlow from '../ui/RadialGlow.js';

const PULSE_MS = 700;

const WaitingIndicator = () => {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      role="progressbar"
      aria-label="He is reading your page"
      style={[styles.indicator, pulseStyle]}
      testID="reply-pending"
    >
      <RadialGlow color={theme.colors.nibGlow} style={styles.glow} />
    </Animated.View>
  );
};

const StatusMessage = ({ line, action, isBrief }) => (
  <>
    {!isBrief && (
      <AppText variant="script" color="paperLabel" style={styles.line}>
        {line}
      </AppText>
    )}
    <AppText variant="captionBold" color="paperLabel" style={styles.action}>
      {action}
    </AppText>
  </>
);

/** Shows that a reply of `entry` is awaited or has failed. `isBrief` is for a page that already shows reply text. */
const ReplyStatus = ({ entry, isBrief = false }) => {
  const isOnline = useAppStore((state) => state.isOnline);
  const isQueueStalled = useReplyStore((state) => state.isQueueStalled);
  const { retryReplies } = usePageActions();
  const isPending = Boolean(findReplyByStatus(entry, 'pending'));
  const failureReason
    = isPending && isQueueStalled ? 'unavailable' : findReplyByStatus(entry, 'failed')?.failureReason;

  if (failureReason) {
    return (
      <DeskControl
        onPress={() => retryReplies(entry.id)}
        aria-live="polite"
        style={styles.retry}
        testID="reply-failed"
      >
        <StatusMessage {...FAILURE_MESSAGES[failureReason]} isBrief={isBrief} />
      </DeskControl>
    );
  }
  if (isPending && !isOnline) {
    return (
      <View aria-live="polite" style={styles.offline} testID="reply-pending">
        <StatusMessage {...OFFLINE_MESSAGE} isBrief={isBrief} />
      </View>
    );
  }
  return isPending && !isBrief ? <WaitingIndicator /> : null;
};

const styles = StyleSheet.create({
  indicator: { width: 44, height: 44, marginTop: 24, marginLeft: 20, pointerEvents: 'none' },
  glow: { width: 44, height: 44 },
  retry: { alignSelf: 'flex-start', justifyContent: 'center' },
  offline: { pointerEvents: 'none' },
  line: { fontSize: 44, lineHeight: 68, paddingHorizontal: 10 },
  action: { paddingHorizontal: 10 },
});

export default ReplyStatus;
