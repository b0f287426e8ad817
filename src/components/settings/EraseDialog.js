import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useAppStore from '../../stores/appStore.js';
import AppText from '../ui/AppText.js';
import Chip from '../ui/Chip.js';
import Dialog from '../ui/Dialog.js';
import Epigraph from '../ui/Epigraph.js';
import Notice from '../ui/Notice.js';
import PillButton from '../ui/PillButton.js';

const ERASED_ITEMS = [
  { icon: 'file-document-outline', label: 'Every page and reply' },
  { icon: 'cards-outline', label: 'All he remembers' },
  { icon: 'fire', label: 'Trust and streak' },
  { icon: 'creation-outline', label: 'Spells and bound words' },
  { icon: 'book-open-page-variant-outline', label: 'Chapter progress' },
  { icon: 'tune-variant', label: 'Settings' },
];

/** The two-step confirmation of eraseAllData. Both steps share one Dialog, as iOS presents one modal at a time. */
const EraseDialog = ({ onClose }) => {
  const [step, setStep] = useState('explanation');
  const eraseAllData = useAppStore((state) => state.eraseAllData);
  const isErasing = step === 'erasing';
  const cancelButton = <PillButton key="cancel" label="Keep my diary" disabled={isErasing} onPress={onClose} />;

  const confirmErasure = () => {
    setStep('erasing');
    eraseAllData();
  };

  if (step === 'explanation') {
    const continueButton = <PillButton key="continue" label="Continue" variant="destructive" onPress={() => setStep('confirmation')} />;
    return (
      <Dialog overline="Step 1 of 2" title="Have him forget you?" onClose={onClose} actions={[cancelButton, continueButton]}>
        <AppText color="textMuted">The diary returns to its first blank page. All of this is erased:</AppText>
        <View style={styles.items}>{ERASED_ITEMS.map((item) => <Chip key={item.label} {...item} />)}</View>
        <Notice
          icon="information-outline"
          title="A subscription is not cancelled"
          message="To stop paying for a pact, use Manage in Settings."
        />
      </Dialog>
    );
  }

  // The buttons swap sides, so that a double tap on Continue cannot confirm.
  const eraseButton = (
    <PillButton
      key="erase"
      label={isErasing ? 'Forgetting…' : 'Forget me for good'}
      variant="destructive"
      disabled={isErasing}
      onPress={confirmErasure}
    />
  );
  return (
    <Dialog overline="Step 2 of 2" title="This cannot be undone" onClose={onClose} actions={[eraseButton, cancelButton]}>
      <AppText color="textMuted">There is no backup. To keep your pages, export them from the archive first.</AppText>
      <Epigraph text="It has been a pleasure to know you." />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  items: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

export default EraseDialog;
