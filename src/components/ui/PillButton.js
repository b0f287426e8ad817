import { StyleSheet } from 'react-native';
import theme from '../../styles/theme.js';
import AppText from './AppText.js';
import FeedbackPressable from './FeedbackPressable.js';
import Gradient from './Gradient.js';
import Icon from './Icon.js';

const VARIANTS = {
  primary: { background: 'amber', foreground: 'onAmber' },
  secondary: { background: 'nightHigh', foreground: 'amberLight' },
  caution: { background: 'nightLow', foreground: 'danger' },
  destructive: { background: 'danger', foreground: 'onDanger' },
  onPaper: { background: 'paperShade', foreground: 'paperHeading' },
};

const PillButton = ({ label, icon, variant = 'secondary', isSmall = false, style, ...pressableProps }) => {
  const { background, foreground } = VARIANTS[variant];
  return (
    <FeedbackPressable
      aria-label={label}
      {...pressableProps}
      style={[
        styles.pill,
        isSmall && styles.small,
        !icon && styles.centered,
        { backgroundColor: theme.colors[background] },
        style,
      ]}
    >
      {variant === 'primary' && <Gradient colors={theme.gradients.amber} direction="diagonal" />}
      {icon && <Icon name={icon} size={isSmall ? 20 : 22} color={foreground} />}
      <AppText variant="label" color={foreground} style={[styles.label, isSmall && styles.smallLabel]}>{label}</AppText>
    </FeedbackPressable>
  );
};

const styles = StyleSheet.create({
  pill: {
    minHeight: 56,
    paddingHorizontal: 25,
    paddingVertical: 8,
    gap: 11,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: theme.radius.pill,
    overflow: 'hidden',
  },
  small: { minHeight: 48, paddingHorizontal: 20, gap: 9 },
  centered: { justifyContent: 'center' },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 14 },
});

export default PillButton;
