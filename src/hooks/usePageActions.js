import { useMemo } from 'react';
import Toast from 'react-native-toast-message';
import { hasUnreservedQuota } from '../services/replies/replyActions.js';
import useReplyStore from '../stores/replyStore.js';
import useSealStore from '../stores/sealStore.js';
import useSheetStore from '../stores/sheetStore.js';
import usePaywall from './usePaywall.js';

const PAYWALL_REASON_BY_REPLY_KIND = { reply: 'replyQuota', drawingComment: 'drawingQuota' };

const createPageActions = (navigateToPaywall) => {
  const openPaywall = (reason, resumeAction) => {
    if (!useSheetStore.getState().isHelpCardVisible) {
      navigateToPaywall({ reason }, resumeAction);
    }
  };

  const openPaywallForRetry = (reason, entryId) =>
    openPaywall(reason, () => useReplyStore.getState().retryReplies(entryId));

  const handleResult = ({ page, animateBlocker } = {}) => {
    const blockedReply = page?.replies.find(({ failureReason }) => failureReason === 'quota');
    if (blockedReply) {
      openPaywallForRetry(PAYWALL_REASON_BY_REPLY_KIND[blockedReply.kind], page.id);
    } else if (animateBlocker === 'tier') {
      openPaywall('livingDrawing', () => useSealStore.getState().resumeBlockedAnimation(page.id));
    } else if (animateBlocker === 'noSketch') {
      Toast.show({
        type: 'info',
        text1: 'There is no sketch to wake',
        text2: 'Take up the quill and draw one first.',
      });
    }
  };

  const sealDraft = async (options) => handleResult(await useSealStore.getState().sealDraft(options));
  const sealWithDescription = () => sealDraft({ shouldDescribeSketch: true });

  return {
    sealDraft: () => sealDraft(),
    describeSketch: () =>
      hasUnreservedQuota('drawingComment') ? sealWithDescription() : openPaywall('drawingQuota', sealWithDescription),
    retryReplies: async (entryId) => handleResult({ page: await useReplyStore.getState().retryReplies(entryId) }),
    handleServerLimit: (entryId) => openPaywallForRetry('serverLimit', entryId),
    correctPage: async (pageId, text) => {
      const result = await useSealStore.getState().correctPage(pageId, text);
      handleResult(result);
      return result;
    },
  };
};

/** The page actions that can hit a tier limit. Each opens the paywall when it does, and resumes after a purchase. */
const usePageActions = () => {
  const openPaywall = usePaywall();
  return useMemo(() => createPageActions(openPaywall), [openPaywall]);
};

export default usePageActions;
