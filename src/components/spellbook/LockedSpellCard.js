import { StyleSheet, View } from 'react-native';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';
import Chip from '../ui/Chip.js';
import SpellVignette from './SpellVignette.js';
import SpellWord from './SpellWord.js';

const LockedSpellCard = ({ incantation: { word, effect, unlockLevel, description }, isFeatured, isNext }) => (
  <View
    accessible
    role="group"
    aria-label={`${word}, sealed until trust ${unlockLevel}. ${description}`}
    style={[styles.card, isFeatured && styles.featured]}
    testID={`spell-${word}`}
  >
    <SpellVignette effect={effect} scale={isFeatured ? 0.68 : 0.52} style={!isFeatured && styles.dimmed} />
    <View style={styles.text}>
      <SpellWord word={word} fontSize={34} color="textLocked" />
      <AppText variant="caption" color="textLocked" style={styles.description}>{description}</AppText>
    </View>
    <Chip icon="lock" label={`Trust ${unlockLevel}`} isMuted={!isNext} style={styles.chip} />
  </View>
);

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    paddingRight: 18,
    borderRadius: theme.radius.large,
    overflow: 'hidden',
    backgroundColor: theme.colors.nightLow,
  },
  featured: { minHeight: 96, backgroundColor: theme.colors.nightSunken },
  dimmed: { opacity: 0.55 },
  text: { flex: 1, gap: 2, paddingTop: 6, paddingBottom: 8 },
  chip: { alignSelf: 'center' },
  description: { fontSize: 13 },
});

export default LockedSpellCard;
