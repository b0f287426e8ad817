import { StyleSheet, View } from 'react-native';
import theme from '../../styles/theme.js';
import { formatCount } from '../../utils/text.js';
import AppText from '../ui/AppText.js';
import FeedbackPressable from '../ui/FeedbackPressable.js';
import Icon from '../ui/Icon.js';
import { PERIOD_NAMES } from './pactText.js';

const PlanOption = ({ plan, isSelected, onSelect }) => (
  <FeedbackPressable
    role="radio"
    aria-checked={isSelected}
    onPress={onSelect}
    style={[styles.option, isSelected && styles.selected]}
    testID={`plan-${plan.tier}-${plan.period}`}
  >
    <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={isSelected ? 'amber' : 'textLocked'} />
    <View style={styles.period}>
      <AppText variant="label">{PERIOD_NAMES[plan.period]}</AppText>
      {plan.trialDays > 0 && (
        <AppText variant="captionBold" color="amber">{formatCount(plan.trialDays, 'day')} free</AppText>
      )}
    </View>
    <AppText variant="subheading" style={styles.price}>
      {plan.price}
      <AppText variant="caption" color="textMuted">{` a ${plan.period}`}</AppText>
    </AppText>
  </FeedbackPressable>
);

const styles = StyleSheet.create({
  option: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
    paddingHorizontal: 16,
    borderRadius: theme.radius.medium,
    backgroundColor: theme.colors.night,
  },
  selected: { backgroundColor: theme.colors.nightHighest },
  period: { flexGrow: 1 },
  price: { flexShrink: 1, textAlign: 'right' },
});

export default PlanOption;
