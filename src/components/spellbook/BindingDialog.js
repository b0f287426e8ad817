import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { MAX_WORD_LENGTH, MIN_WORD_LENGTH } from '../../rules/boundWords.js';
import useSpellStore from '../../stores/spellStore.js';
import AppText from '../ui/AppText.js';
import Dialog from '../ui/Dialog.js';
import PillButton from '../ui/PillButton.js';
import TextField from '../ui/TextField.js';
import EffectPicker from './EffectPicker.js';

/** Edits `binding`, or creates a binding if it has no `id`. */
const BindingDialog = ({ binding, onClose }) => {
  const [word, setWord] = useState(binding.word);
  const [effect, setEffect] = useState(binding.effect);
  const [errors, setErrors] = useState({});

  const handleWordChange = (value) => {
    setWord(value);
    setErrors({ effect: errors.effect });
  };

  const handleEffectChange = (value) => {
    setEffect(value);
    setErrors({ word: errors.word });
  };

  const handleSubmit = async () => {
    const result = await useSpellStore.getState().saveBoundWord({ id: binding.id, word, effect });
    if (result?.errors) {
      setErrors(result.errors);
      AccessibilityInfo.announceForAccessibility(result.errors.word ?? result.errors.effect);
    } else if (result) {
      onClose();
    }
  };

  return (
    <Dialog
      overline="A spell of your own"
      title={binding.id ? 'Change a bound word' : 'Bind a word'}
      onClose={onClose}
      testID="binding-dialog"
      actions={(
        <>
          <PillButton label="Cancel" onPress={onClose} />
          <PillButton label={binding.id ? 'Save' : 'Bind it'} variant="primary" onPress={handleSubmit} testID="binding-save" />
        </>
      )}
    >
      <AppText color="textMuted">Write it alone on its line, and it casts the spell that you choose.</AppText>
      <TextField
        label="Your word"
        placeholder={`${MIN_WORD_LENGTH} to ${MAX_WORD_LENGTH} letters, a to z`}
        value={word}
        error={errors.word}
        onChangeText={handleWordChange}
        onSubmitEditing={handleSubmit}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        testID="binding-word"
      />
      <EffectPicker selectedEffect={effect} error={errors.effect} onChange={handleEffectChange} />
    </Dialog>
  );
};

export default BindingDialog;
