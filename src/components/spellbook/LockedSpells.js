import { chunk } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import useTrustLevel from '../../hooks/useTrustLevel.js';
import { listLockedIncantations } from '../../rules/spellProgress.js';
import LockedSpellCard from './LockedSpellCard.js';
import SpellSection from './SpellSection.js';
import useContentWidth from './useContentWidth.js';

const MIN_FEATURED_LEVEL = 10;
const MIN_TWO_COLUMN_WIDTH = 700;

const LockedSpells = () => {
  const hasColumns = useContentWidth() >= MIN_TWO_COLUMN_WIDTH;
  const incantations = listLockedIncantations(useTrustLevel());
  if (incantations.length === 0) {
    return null;
  }
  const columns = chunk(incantations, Math.ceil(incantations.length / 2));
  return (
    <SpellSection title="Still sealed" detail="He will teach these as his trust grows" testID="locked-spells">
      <View style={[styles.list, hasColumns && styles.columns]}>
        {columns.map((column) => (
          <View key={column[0].word} style={[styles.list, hasColumns && styles.column]}>
            {column.map((incantation) => (
              <LockedSpellCard
                key={incantation.word}
                incantation={incantation}
                isFeatured={incantation.unlockLevel >= MIN_FEATURED_LEVEL}
                isNext={incantation === incantations[0]}
              />
            ))}
          </View>
        ))}
      </View>
    </SpellSection>
  );
};

const styles = StyleSheet.create({
  list: { gap: 10 },
  columns: { flexGrow: 1, flexDirection: 'row', gap: 12 },
  column: { flex: 1 },
});

export default LockedSpells;
