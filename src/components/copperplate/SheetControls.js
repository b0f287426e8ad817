import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet, View } from 'react-native';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';
import FeedbackPressable from '../ui/FeedbackPressable.js';

export const SHEET_CONTROLS_HEIGHT = theme.layout.minTouchTarget;

const SheetButton = ({ icon, label, color, ...pressableProps }) => (
  <FeedbackPressable aria-label={label} {...pressableProps} style={styles.button}>
    <MaterialDesignIcons name={icon} size={24} color={color} aria-hidden />
  </FeedbackPressable>
);

/** `color` and `backgroundColor` are colour values. `onSelect` receives the index of the sheet to show. */
const SheetControls = ({ sheetIndex, sheetCount, color, backgroundColor, onSelect }) => (
  <View style={[styles.controls, { backgroundColor }]}>
    <SheetButton
      icon="chevron-left"
      label="Previous sheet"
      color={color}
      disabled={sheetIndex === 0}
      onPress={() => onSelect(sheetIndex - 1)}
    />
    <AppText variant="captionBold" style={{ color }} maxFontSizeMultiplier={2} aria-live="polite">
      {`${sheetIndex + 1} of ${sheetCount}`}
    </AppText>
    <SheetButton
      icon="chevron-right"
      label="Next sheet"
      color={color}
      disabled={sheetIndex === sheetCount - 1}
      onPress={() => onSelect(sheetIndex + 1)}
    />
  </View>
);

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    height: SHEET_CONTROLS_HEIGHT,
    borderRadius: theme.radius.pill,
    pointerEvents: 'auto',
  },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radius.pill },
});

export default SheetControls;
