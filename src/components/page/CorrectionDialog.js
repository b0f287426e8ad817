import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_PAGE_CHARACTERS } from '../../constants/limits.js';
import usePageActions from '../../hooks/usePageActions.js';
import { formatCount } from '../../utils/text.js';
import AppText from '../ui/AppText.js';
import Dialog from '../ui/Dialog.js';
import PillButton from '../ui/PillButton.js';
import TextField from '../ui/TextField.js';

const ERROR_MESSAGES = {
  empty: 'Write at least one word. To remove the page, tear it out in the archive.',
  tooLong: `A page holds ${formatCount(MAX_PAGE_CHARACTERS, 'character')}.`,
  storageFailed: 'That could not be saved. This device may be out of space.',
};

const CorrectionDialog = ({ entry, onClose }) => {
  const [text, setText] = useState(entry.recognizedText);
  const [errorCode, setErrorCode] = useState(null);
  const { correctPage } = usePageActions();

  const handleSave = async () => {
    const result = text.trim() === entry.recognizedText ? { page: entry } : await correctPage(entry.id, text);
    if (result?.page) {
      onClose();
    } else {
      setErrorCode(result?.rejection ?? 'storageFailed');
    }
  };

  return (
    <Dialog
      title="What he read"
      onClose={onClose}
      actions={(
        <>
          <PillButton label="Leave it" onPress={onClose} />
          <PillButton label="Correct it" variant="primary" onPress={handleSave} testID="correction-save" />
        </>
      )}
    >
      <AppText color="textMuted">
        Put it right, and he will forget the misreading and answer afresh.
        {entry.isCorrected ? ' Another correction uses one of today’s replies.' : ' The first correction costs no ink.'}
      </AppText>
      <TextField
        label="Your words"
        multiline
        autoFocus
        value={text}
        onChangeText={setText}
        error={ERROR_MESSAGES[errorCode]}
        inputStyle={styles.input}
        testID="correction-text"
      />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  input: { height: 140, textAlignVertical: 'top' },
});

export default CorrectionDialog;
