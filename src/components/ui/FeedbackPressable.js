import { Pressable, StyleSheet } from 'react-native';
import theme from '../../styles/theme.js';

/** The base of every control: a button role, a 44-point target and visible press feedback. */
const FeedbackPressable = ({ style, disabled, ...pressableProps }) => (
  <Pressable
    role="button"
    {...pressableProps}
    disabled={disabled}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: theme.layout.minTouchTarget, minHeight: theme.layout.minTouchTarget },
  pressed: { opacity: 0.85, transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.45 },
});

export default FeedbackPressable;
