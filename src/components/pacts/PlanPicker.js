import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useBillingStore from '../../stores/billingStore.js';
import AppText from '../ui/AppText.js';
import PillButton from '../ui/PillButton.js';
import OutcomeNotice from './OutcomeNotice.js';
import { describeTerms, TIER_NAMES } from './pactText.js';
import PlanOption from './PlanOption.js';
import useBillingOutcome from './useBillingOutcome.js';

/** `plans` is the non-empty list of one tier's plans. */
const PlanPicker = ({ plans, onGranted }) => {
  const { isBusy, purchasePlan } = useBillingStore();
  const { outcome, runAction } = useBillingOutcome(onGranted);
  const [selectedPlanId, setSelectedPlanId] = useState(null);
  const defaultPlan = plans.find(({ trialDays }) => trialDays > 0) ?? plans[0];
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? defaultPlan;

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={`Plans for ${TIER_NAMES[selectedPlan.tier]}`} style={styles.options}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan === selectedPlan}
            onSelect={() => setSelectedPlanId(plan.id)}
          />
        ))}
      </View>
      <OutcomeNotice outcome={outcome} />
      <PillButton
        label={selectedPlan.trialDays > 0 ? 'Begin the free trial' : 'Make this pact'}
        variant="primary"
        disabled={isBusy}
        aria-busy={isBusy}
        onPress={() => runAction(() => purchasePlan(selectedPlan.id))}
        testID={`purchase-${selectedPlan.tier}`}
      />
      <AppText variant="caption" color="textMuted" style={styles.terms}>{describeTerms(selectedPlan)}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { gap: 14 },
  options: { gap: 8 },
  terms: { textAlign: 'center' },
});

export default PlanPicker;
