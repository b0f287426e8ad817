import { StyleSheet } from 'react-native';
import theme from '../../styles/theme.js';
import FeedbackPressable from './FeedbackPressable.js';
import Icon from './Icon.js';

const IconButton = ({ icon, label, color = 'amberLight', style, ...pressableProps }) => (
  <FeedbackPressable aria-label={label} {...pressableProps} style={[styles.button, style]}>
    <Icon name={icon} color={color} />
  </FeedbackPressable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radius.pill },
});

export default IconButton;
