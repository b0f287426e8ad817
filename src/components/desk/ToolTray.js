import { StyleSheet, View } from 'react-native';
import useDraftStore from '../../stores/draftStore.js';
import useSheetStore from '../../stores/sheetStore.js';
import { COMPOSITING_HINT } from '../../styles/compositedLayer.js';
import theme from '../../styles/theme.js';
import Gradient from '../ui/Gradient.js';
import Icon from '../ui/Icon.js';
import DeskControl from './DeskControl.js';

const TrayButton = ({ icon, label, isSelected, ...controlProps }) => (
  <DeskControl aria-label={isSelected ? `${label}, in hand` : label} style={styles.button} {...controlProps}>
    {isSelected && <Gradient colors={theme.gradients.amber} direction="diagonal" />}
    <Icon name={icon} size={25} color={isSelected ? 'onAmber' : 'textMuted'} />
  </DeskControl>
);

const ToolTray = ({ isHorizontal, style }) => {
  const selectedTool = useDraftStore((state) => state.tool);
  const hasEdits = useDraftStore(({ undoStack }) => undoStack.length > 0);
  const isDraftShown = useSheetStore(({ sheet }) => sheet.kind === 'draft');
  const { setTool, undoEdit } = useDraftStore.getState();

  const getToolProps = (tool) => ({
    isSelected: tool === selectedTool,
    onPress: () => {
      setTool(tool);
      useSheetStore.getState().showDraft();
    },
  });

  return (
    <View
      role="toolbar"
      aria-label="Writing tools"
      style={[styles.tray, isHorizontal && styles.horizontal, style]}
      testID="tool-tray"
    >
      <TrayButton icon="fountain-pen-tip" label="Pen" {...getToolProps('pen')} testID="pen" />
      <TrayButton icon="eraser" label="Eraser" {...getToolProps('eraser')} testID="eraser" />
      <TrayButton icon="undo" label="Undo" disabled={!hasEdits || !isDraftShown} onPress={undoEdit} testID="undo" />
      <TrayButton icon="feather" label="Drawing quill" {...getToolProps('sketch')} testID="quill" />
      <TrayButton icon="keyboard-outline" label="Type instead" {...getToolProps('keyboard')} testID="type-instead" />
    </View>
  );
};

const styles = StyleSheet.create({
  tray: {
    ...COMPOSITING_HINT,
    gap: 10,
    padding: 7,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.nightMid,
    boxShadow: theme.shadows.onPaper,
  },
  horizontal: { flexDirection: 'row', padding: 4 },
  button: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    overflow: 'hidden',
  },
});

export default ToolTray;
