import AppText from '../ui/AppText.js';
import Dialog from '../ui/Dialog.js';
import PillButton from '../ui/PillButton.js';

const DeletePageDialog = ({ onConfirm, onClose }) => (
  <Dialog
    overline="This cannot be undone"
    title="Tear out this page?"
    onClose={onClose}
    testID="delete-page-dialog"
    actions={(
      <>
        <PillButton label="Keep it" onPress={onClose} testID="delete-page-cancel" />
        <PillButton label="Tear it out" variant="destructive" onPress={onConfirm} testID="delete-page-confirm" />
      </>
    )}
  >
    <AppText color="textMuted">
      The page and his reply go for good, and he forgets what he learned from it. Your other pages stay.
    </AppText>
  </Dialog>
);

export default DeletePageDialog;
