import { StyleSheet, View } from 'react-native';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';
import RadialGlow from '../ui/RadialGlow.js';
import CatalogueArt from './art/CatalogueArt.js';

const NoMemories = () => (
  <View style={styles.container}>
    <View style={styles.art} aria-hidden>
      <RadialGlow color={theme.colors.brass} opacity={0.45} style={styles.glow} />
      <View><CatalogueArt size={180} isEmpty /></View>
    </View>
    <AppText variant="heading" role="heading" aria-level={2}>His cards are blank</AppText>
    <AppText color="textMuted" style={styles.message}>
      Tell him your name, or something about your day, and seal the page. What he notes will be listed here.
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10, paddingVertical: 24 },
  art: { alignItems: 'center', justifyContent: 'center', marginBottom: 12 },
  glow: { width: 350, height: 350 },
  message: { maxWidth: 400, textAlign: 'center' },
});

export default NoMemories;
