import { StyleSheet, View } from 'react-native';
import useTrustLevel from '../../hooks/useTrustLevel.js';
import { listUnlockedIncantations } from '../../rules/spells.js';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';
import FeedbackPressable from '../ui/FeedbackPressable.js';
import Icon from '../ui/Icon.js';

const LABEL = 'The spell it casts';

const EffectPicker = ({ selectedEffect, error, onChange }) => {
  const incantations = listUnlockedIncantations(useTrustLevel());
  return (
    <View style={styles.field}>
      <AppText variant="overline" color="textMuted">{LABEL}</AppText>
      <View role="radiogroup" aria-label={LABEL} style={styles.options}>
        {incantations.map(({ word, effect, icon, description }) => {
          const isSelected = effect === selectedEffect;
          return (
            <FeedbackPressable
              key={effect}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${word}. ${description}`}
              onPress={() => onChange(effect)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Icon name={icon} size={18} color={isSelected ? 'onAmber' : 'amber'} />
              <AppText variant="label" color={isSelected ? 'onAmber' : 'text'}>{word}</AppText>
            </FeedbackPressable>
          );
        })}
      </View>
      {error && <AppText variant="caption" color="danger" role="alert">{error}</AppText>}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 8, marginTop: 4 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingHorizontal: 15,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.nightHigh,
  },
  selected: { backgroundColor: theme.colors.amber },
});

export default EffectPicker;
