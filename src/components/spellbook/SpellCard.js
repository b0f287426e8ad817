import { StyleSheet, View } from 'react-native';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';
import SpellVignette from './SpellVignette.js';
import SpellWord from './SpellWord.js';

// On a narrow card, a longer word extends under the vignette.
const MAX_SHORT_WORD_LENGTH = 4;
const REDUCED_VIGNETTE_SCALE = 0.82;

const SpellCard = ({ incantation: { word, effect, unlockLevel, description }, isFeatured }) => (
  <View
    accessible
    role="group"
    aria-label={`${word}, learned. ${description}`}
    style={[styles.card, isFeatured && styles.featured]}
    testID={`spell-${word}`}
  >
    <SpellVignette
      effect={effect}
      scale={isFeatured || word.length <= MAX_SHORT_WORD_LENGTH ? 1 : REDUCED_VIGNETTE_SCALE}
      style={styles.vignette}
    />
    <AppText variant="overline" color="amber" style={styles.level}>Trust {unlockLevel}</AppText>
    <SpellWord word={word} fontSize={48} color="amberLight" />
    <AppText variant="caption" style={styles.description}>{description}</AppText>
  </View>
);

const styles = StyleSheet.create({
  card: {
    flex: 1,
    paddingTop: 22,
    paddingBottom: 15,
    paddingLeft: 24,
    paddingRight: 10,
    borderRadius: theme.radius.large,
    overflow: 'hidden',
    backgroundColor: theme.colors.nightMid,
  },
  featured: { flex: 1.35 },
  vignette: { position: 'absolute', top: 0, right: 0 },
  level: { flexGrow: 1, marginBottom: 24 },
  description: { marginTop: 3, fontSize: 13 },
});

export default SpellCard;
