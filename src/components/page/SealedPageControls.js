import { useState } from 'react';
import { StyleSheet } from 'react-native';
import useReplyStore from '../../stores/replyStore.js';
import { collapseWhitespace } from '../../utils/text.js';
import DeskControl from '../desk/DeskControl.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import CorrectionDialog from './CorrectionDialog.js';
import PageFooter from './PageFooter.js';

const FooterControl = ({ icon, label, style, ...controlProps }) => (
  <DeskControl {...controlProps} style={[styles.control, style]}>
    <Icon name={icon} size={17} color="paperLabel" />
    <AppText
      variant="captionBold"
      color="paperLabel"
      numberOfLines={1}
      maxFontSizeMultiplier={1.4}
      style={styles.shrinkable}
    >
      {label}
    </AppText>
  </DeskControl>
);

/** Lets the user correct the recognised text and hide an unwelcome reply. */
const SealedPageControls = ({ layout, entry }) => {
  const [isCorrecting, setIsCorrecting] = useState(false);
  const modelReply = entry.replies.findLast(({ kind, status }) => kind !== 'memoria' && status === 'written');
  const toggleHidden = () => useReplyStore.getState().setReplyHidden(entry.id, modelReply.id, !modelReply.isHidden);

  return (
    <PageFooter layout={layout}>
      {entry.recognizedText !== '' && (
        <FooterControl
          icon="pencil-outline"
          label={`He read: “${collapseWhitespace(entry.recognizedText)}”`}
          accessibilityHint="Opens the text so that you can correct it"
          onPress={() => setIsCorrecting(true)}
          style={styles.shrinkable}
          testID="recognised-text"
        />
      )}
      {modelReply && (
        <FooterControl
          icon={modelReply.isHidden ? 'eye-outline' : 'flag-outline'}
          label={modelReply.isHidden ? 'Show reply' : 'Unwelcome'}
          accessibilityHint="Hides or shows this reply"
          onPress={toggleHidden}
          testID="reply-unwelcome"
        />
      )}
      {isCorrecting && <CorrectionDialog entry={entry} onClose={() => setIsCorrecting(false)} />}
    </PageFooter>
  );
};

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 6 },
  shrinkable: { flexShrink: 1 },
});

export default SealedPageControls;
