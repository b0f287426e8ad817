import { StyleSheet, View } from 'react-native';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';
import Chip from '../ui/Chip.js';
import SpellVignette from './SpellVignette.js';
import SpellWord from './SpellWord.js';

const LockedSpellCard = ({ incantation: { word, effect, unlockLevel, description }, isFeatured, isNext }) => {
  const levelChip = <Chip icon="lock" label={`Trust ${unlockLevel}`} isMuted={!isNext} style={styles.chip} />;
  return (
    <View
      accessible
      role="group"
      aria-label={`${word}, sealed until trust ${unlockLevel}. ${description}`}
      style={[styles.card, isFeatured && styles.featured]}
      testID={`spell-${word}`}
    >
      <SpellVignette effect={effect} scale={isFeatured ? 0.68 : 0.52} style={!isFeatured && styles.dimmed} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <SpellWord word={word} fontSize={isFeatured ? 38 : 34} color="textLocked" />
          {isFeatured && levelChip}
        </View>
        <AppText variant="caption" color="textLocked" style={styles.description}>{description}</AppText>
      </View>
      {!isFeatured && levelChip}
    </View>
  );
};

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
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  chip: { alignSelf: 'center' },
  description: { fontSize: 13 },
});

export default LockedSpellCard;
