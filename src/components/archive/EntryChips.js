import { StyleSheet, View } from 'react-native';
import { listEntryChips } from '../../rules/archive/entrySummary.js';
import Chip from '../ui/Chip.js';

const EntryChips = ({ entry, isInkDamaged, style }) => {
  const chips = listEntryChips(entry, isInkDamaged);
  return chips.length > 0 && (
    <View style={[styles.chips, style]}>
      {chips.map((chip) => <Chip key={chip.label} {...chip} />)}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

export default EntryChips;
