import { StyleSheet } from 'react-native';
import theme from '../../../styles/theme.js';
import RadialGlow from '../../ui/RadialGlow.js';

/** The glow below the stack. It is positioned relative to the sheet box. */
const Firelight = () => <RadialGlow color={theme.colors.ember} opacity={0.28} style={styles.glow} />;

const styles = StyleSheet.create({
  glow: { left: '-20%', top: '30%', width: '140%', height: '160%' },
});

export default Firelight;
