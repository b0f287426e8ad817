import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import theme from '../../styles/theme.js';

/** Decorative: the enclosing control carries the label. `color` is a key of theme.colors. */
const Icon = ({ name, size = 22, color = 'textMuted' }) => (
  <MaterialDesignIcons name={name} size={size} color={theme.colors[color]} aria-hidden />
);

export default Icon;
