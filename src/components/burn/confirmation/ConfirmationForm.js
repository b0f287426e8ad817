import { StyleSheet, View } from 'react-native';
import useSizeClass from '../../../hooks/useSizeClass.js';
import DeskControl from '../../desk/DeskControl.js';
import Panel from '../../ui/Panel.js';
import PillButton from '../../ui/PillButton.js';
import TextField from '../../ui/TextField.js';
import ConfirmationFeedback from './ConfirmationFeedback.js';
import useBurnConfirmation from './useBurnConfirmation.js';
import WritingSlip from './WritingSlip.js';

// In a wide window, the height of everything in the main column except the slip.
const WIDE_RESERVED_HEIGHT = 520;

const getSlipHeight = ({ height, isCompact, isWide }) => {
  const proportionalHeight = height * (isCompact ? 0.17 : 0.28);
  return isWide ? Math.max(proportionalHeight, height - WIDE_RESERVED_HEIGHT) : proportionalHeight;
};

const ConfirmationForm = ({ onDeleted }) => {
  const { height, isCompact, isWide } = useSizeClass();
  const form = useBurnConfirmation(onDeleted);

  return (
    <Panel style={[styles.panel, isWide && styles.widePanel, isCompact && styles.compactPanel]}>
      <WritingSlip
        height={getSlipHeight({ height, isCompact, isWide })}
        strokes={form.strokes}
        onStrokeEnd={form.addStroke}
        onClear={form.clearStrokes}
      />
      <ConfirmationFeedback liveResult={form.liveResult} rejection={form.rejection} isSubmitting={form.isSubmitting} />
      <View style={styles.row}>
        <TextField
          label="Or type the word burn"
          icon="keyboard-outline"
          placeholder={isCompact ? 'Or type it' : 'Or type “burn”'}
          value={form.typedText}
          onChangeText={form.setTypedText}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          style={styles.field}
          testID="burn-typed"
        />
        <DeskControl
          as={PillButton}
          label={isCompact ? 'Burn' : 'Burn the archive'}
          icon="fire"
          variant="destructive"
          disabled={form.isSubmitting}
          onPress={form.submitInput}
          testID="burn-confirm"
        />
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { flexShrink: 1, gap: 8, marginLeft: 40, marginRight: 40, marginBottom: 36 },
  widePanel: { marginLeft: 24 },
  compactPanel: { gap: 4, padding: 16, marginLeft: 8, marginRight: 8, marginBottom: 8 },
  row: { flexDirection: 'row', gap: 12 },
  field: { flex: 1 },
});

export default ConfirmationForm;
