import { StyleSheet, View } from 'react-native';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';
import RadialGlow from '../ui/RadialGlow.js';

/** A title, description and control (`children`) beside an illustration. `glowColor` is a key of theme.colors. */
const CardContent = ({ title, description, art, glowColor, children }) => (
  <View style={styles.content}>
    <View style={styles.art} aria-hidden>
      {glowColor && <RadialGlow color={theme.colors[glowColor]} opacity={0.55} style={styles.glow} />}
      <View>{art}</View>
    </View>
    <View style={styles.text}>
      <AppText variant="subheading">{title}</AppText>
      <AppText variant="caption" color="textMuted">{description}</AppText>
      {children && <View style={styles.control}>{children}</View>}
    </View>
  </View>
);

const styles = StyleSheet.create({
  // The art is the first child so that its glow is painted under the text.
  content: { flexGrow: 1, flexDirection: 'row-reverse', gap: 10 },
  art: { alignItems: 'center', justifyContent: 'center', marginVertical: -10, marginRight: -6 },
  glow: { width: 280, height: 280 },
  text: { flex: 1, gap: 2 },
  control: { marginTop: 'auto', paddingTop: 12, alignItems: 'flex-start' },
});

export default CardContent;
