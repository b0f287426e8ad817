import { StyleSheet, View } from 'react-native';
import theme from '../../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const Chip = ({ label, icon, isMuted = false, style }) => {
  const color = isMuted ? 'textMuted' : 'amberLight';
  return (
    <View style={[styles.chip, isMuted && styles.muted, style]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText variant="captionBold" color={color} style={styles.label}>{label}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.nightHighest,
  },
  muted: { backgroundColor: theme.colors.nightHigh },
  label: { flexShrink: 1 },
});

export default Chip;
