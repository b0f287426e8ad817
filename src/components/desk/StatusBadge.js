import { StyleSheet, View } from 'react-native';
import { COMPOSITING_HINT } from '../../styles/compositedLayer.js';
import AppText from '../ui/AppText.js';
import DeskCaption from './DeskCaption.js';

/** A drawn gauge (`children`) with a title and a value beside it. */
const StatusBadge = ({ title, value, isMirrored, children }) => (
  <View accessible style={[styles.badge, isMirrored && styles.mirrored]}>
    <View aria-hidden>{children}</View>
    <DeskCaption style={isMirrored && styles.mirroredText}>
      <AppText variant="label" color="paperHeading" maxFontSizeMultiplier={1.4}>{title}</AppText>
      <AppText variant="captionBold" color="paperLabel" maxFontSizeMultiplier={1.4}>{value}</AppText>
    </DeskCaption>
  </View>
);

const styles = StyleSheet.create({
  badge: { ...COMPOSITING_HINT, flexDirection: 'row', alignItems: 'center', gap: 5, pointerEvents: 'none' },
  mirrored: { flexDirection: 'row-reverse' },
  mirroredText: { alignItems: 'flex-end' },
});

export default StatusBadge;
