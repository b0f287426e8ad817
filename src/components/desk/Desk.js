import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import SeasonalCandle from '../candle/SeasonalCandle.js';
import EdgeControls from './EdgeControls.js';
import QuotaBadge from './QuotaBadge.js';
import SealButton from './SealButton.js';
import ToolTray from './ToolTray.js';
import TrustBadge from './TrustBadge.js';

/** The controls around the paper. The bottom row rises with the keyboard, so the seal stays in reach. */
const Desk = ({ layout, isSealing, onSeal }) => {
  const { insets, margin, toolEdge, claspEdge, isCompact, isWide, isLeftHanded } = layout;
  const sidePadding = { [toolEdge]: margin, [claspEdge]: isWide ? 58 : margin + 6 };
  const bottomStyle = {
    paddingLeft: sidePadding.left,
    paddingRight: sidePadding.right,
    paddingBottom: insets.bottom + (isCompact ? 12 : 36),
  };

  return (
    <View style={styles.overlay}>
      <View style={[styles.trust, { top: insets.top + margin, [toolEdge]: margin - 8 }]}>
        <TrustBadge layout={layout} />
      </View>
      {!isCompact && (
        <View style={[styles.trayColumn, { [toolEdge]: margin }]}>
          <ToolTray />
        </View>
      )}
      <EdgeControls layout={layout} />
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View style={[styles.bottom, bottomStyle]}>
          <View style={[styles.bottomRow, isLeftHanded && styles.mirrored]}>
            <QuotaBadge layout={layout} />
            <SealButton layout={layout} isSealing={isSealing} onPress={onSeal} />
          </View>
          {isCompact && <ToolTray isHorizontal style={styles.horizontalTray} />}
        </View>
      </KeyboardAvoidingView>
      <SeasonalCandle layout={layout} />
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  trust: { position: 'absolute', pointerEvents: 'none' },
  trayColumn: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center', pointerEvents: 'box-none' },
  bottom: { pointerEvents: 'box-none' },
  bottomRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', pointerEvents: 'box-none' },
  mirrored: { flexDirection: 'row-reverse' },
  horizontalTray: { alignSelf: 'center' },
});

export default Desk;
