import { Text } from 'react-native';
import theme from '../../styles/theme.js';

/** `variant` is a key of theme.typography and `color` a key of theme.colors. */
const AppText = ({ variant = 'body', color = 'text', style, ...textProps }) => (
  <Text {...textProps} style={[theme.typography[variant], { color: theme.colors[color] }, style]} />
);

export default AppText;
