import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { collapseWhitespace, truncateText } from '../../../utils/text.js';
import AppText from '../../ui/AppText.js';
import Icon from '../../ui/Icon.js';

const MAX_QUOTE_LENGTH = 24;

const quoteText = (text = '') => `“${truncateText(collapseWhitespace(text), MAX_QUOTE_LENGTH)}”`;

const getRejectionMessage = ({ status, text }) => ({
  empty: 'Nothing was burned. Write or type “burn” first.',
  otherWord: `Nothing was burned. That reads ${quoteText(text)}, not “burn”.`,
  illegible: 'Nothing was burned. That could not be read: clear the slip and try again, or type it.',
  recognitionFailed: 'Nothing was burned. Handwriting cannot be read just now, so please type the word.',
  deletionFailed: 'Nothing was burned. This device may be out of space. Free some and try again.',
  deletionIncomplete: 'The burning began but could not finish. Try again, or it will finish when Inkwake next opens.',
})[status];

const getFeedback = ({ liveResult, rejection, isSubmitting }) => {
  if (isSubmitting) {
    return { icon: 'timer-sand', color: 'textMuted', message: 'Reading your word…' };
  }
  if (rejection) {
    return { icon: 'alert-circle-outline', color: 'danger', message: getRejectionMessage(rejection) };
  }
  switch (liveResult?.status) {
    case 'confirmed':
      return { icon: 'check-circle', color: 'amber', message: 'That reads “burn”. Ready when you are.' };
    case 'otherWord':
      return { icon: 'eye-outline', color: 'textMuted', message: `So far that reads ${quoteText(liveResult.text)}.` };
    case 'illegible':
      return { icon: 'eye-outline', color: 'textMuted', message: 'That cannot be read yet.' };
    default:
      return { icon: 'information-outline', color: 'textMuted', message: 'Nothing burns until you press the button.' };
  }
};

const ConfirmationFeedback = ({ liveResult, rejection, isSubmitting }) => {
  const { icon, color, message } = getFeedback({ liveResult, rejection, isSubmitting });

  // iOS has no live regions.
  useEffect(() => {
    if (rejection) {
      AccessibilityInfo.announceForAccessibility(getRejectionMessage(rejection));
    }
  }, [rejection]);

  return (
    <View role="status" style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.4} style={styles.message} testID="burn-feedback">
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  // Room for two lines, so that a longer message does not move the slip under the pen.
  row: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: 8 },
  message: { flex: 1 },
});

export default ConfirmationFeedback;
