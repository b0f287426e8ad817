import { StyleSheet, View } from 'react-native';
import theme from '../../styles/theme.js';
import RadialGlow from './RadialGlow.js';

const NightBackground = ({ children, style, ...viewProps }) => (
  <View {...viewProps} style={[styles.background, style]}>
    <RadialGlow color={theme.colors.nightGlow} style={styles.glow} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  background: { flex: 1, overflow: 'hidden', backgroundColor: theme.colors.night },
  glow: { left: -520, top: -400, width: 1200, height: 1200 },
});

export default NightBackground;
