import { StyleSheet, View } from 'react-native';
import AppText from '../../src/components/ui/AppText.js';
import PillButton from '../../src/components/ui/PillButton.js';

const OptionGroup = ({ title, options, selectedOption, onSelect }) => (
  <View style={styles.group}>
    <AppText variant="overline" color="textMuted">{title}</AppText>
    <View style={styles.options}>
      {options.map((option) => (
        <PillButton
          key={option}
          label={String(option)}
          variant={option === selectedOption ? 'primary' : 'secondary'}
          isSmall
          onPress={() => onSelect(option)}
        />
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  group: { gap: 8 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

export default OptionGroup;
