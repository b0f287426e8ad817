import { StyleSheet, View } from 'react-native';
import AppText from '../ui/AppText.js';
import Panel from '../ui/Panel.js';
import TierArt from './art/TierArt.js';
import { listBenefits } from './pactText.js';

const BENEFIT_LABELS = [...listBenefits('free').map(({ label }) => label), 'Spells', 'Every page you have written'];

const FreeTierCard = () => (
  <Panel style={styles.card}>
    <View aria-hidden><TierArt tier="free" size={60} /></View>
    <View style={styles.text}>
      <AppText variant="label" role="heading" aria-level={2}>Always yours, with or without a pact</AppText>
      <AppText variant="caption" color="textMuted">{BENEFIT_LABELS.join('. ')}.</AppText>
    </View>
  </Panel>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 20 },
  text: { flex: 1, gap: 2 },
});

export default FreeTierCard;
