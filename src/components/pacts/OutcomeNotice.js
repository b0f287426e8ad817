import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Notice from '../ui/Notice.js';
import { OUTCOME_NOTICES } from './outcomeNotices.js';

const OutcomeNotice = ({ outcome }) => {
  const notice = OUTCOME_NOTICES[outcome];

  // iOS has no live regions, so the alert role alone is not announced there.
  useEffect(() => {
    if (notice) {
      AccessibilityInfo.announceForAccessibility(`${notice.title}. ${notice.message}`);
    }
  }, [notice]);

  return notice ? <Notice {...notice} role="alert" testID="billing-outcome" /> : null;
};

export default OutcomeNotice;
