import useSpellStore from '../../stores/spellStore.js';
import AppText from '../ui/AppText.js';
import Dialog from '../ui/Dialog.js';
import PillButton from '../ui/PillButton.js';

const DeleteBindingDialog = ({ binding, onClose }) => {
  const handleConfirm = () => {
    useSpellStore.getState().deleteBoundWord(binding.id);
    onClose();
  };
  return (
    <Dialog
      title={`Unbind “${binding.word}”?`}
      onClose={onClose}
      actions={(
        <>
          <PillButton label="Keep it" onPress={onClose} />
          <PillButton label="Unbind it" variant="destructive" onPress={handleConfirm} testID="binding-delete" />
        </>
      )}
    >
      <AppText color="textMuted">It becomes an ordinary word again. Pages on which you cast it stay as they are.</AppText>
    </Dialog>
  );
};

export default DeleteBindingDialog;
