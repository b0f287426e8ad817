import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import useTrustLevel from '../../hooks/useTrustLevel.js';
import { listUnlockedIncantations } from '../../rules/spells.js';
import { clamp } from '../../utils/math.js';
import SpellCard from './SpellCard.js';
import SpellSection from './SpellSection.js';
import useContentWidth from './useContentWidth.js';

const MIN_CARD_WIDTH = 230;
const MAX_COLUMN_COUNT = 3;

/** Splits `items` into rows whose lengths differ by at most one. */
const splitIntoRows = (items, columnCount) => {
  const rowCount = Math.ceil(items.length / columnCount);
  const getStartIndex = (rowIndex) => Math.round(rowIndex * items.length / rowCount);
  return range(rowCount).map((rowIndex) => items.slice(getStartIndex(rowIndex), getStartIndex(rowIndex + 1)));
};

const UnlockedSpells = () => {
  const incantations = listUnlockedIncantations(useTrustLevel());
  const contentWidth = useContentWidth();
  const columnCount = clamp(Math.floor(contentWidth / MIN_CARD_WIDTH), 1, MAX_COLUMN_COUNT);
  return (
    <SpellSection title="Yours to cast" detail={`${incantations.length} learned`} testID="unlocked-spells">
      {splitIntoRows(incantations, columnCount).map((row, rowIndex) => (
        <View key={row[0].word} style={styles.row}>
          {row.map((incantation, columnIndex) => (
            <SpellCard
              key={incantation.word}
              incantation={incantation}
              isFeatured={columnCount === MAX_COLUMN_COUNT && columnIndex === (rowIndex % 2 === 0 ? 0 : row.length - 1)}
            />
          ))}
        </View>
      ))}
    </SpellSection>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: 12 },
});

export default UnlockedSpells;
