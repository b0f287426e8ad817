import { StyleSheet, View } from 'react-native';
import { isBillingAvailable } from '../../services/billing.js';
import useBillingStore from '../../stores/billingStore.js';
import PillButton from '../ui/PillButton.js';
import OutcomeNotice from './OutcomeNotice.js';
import useBillingOutcome from './useBillingOutcome.js';

/** The Restore and Manage buttons, after any buttons in `children`, and their outcome. */
const SubscriptionActions = ({ onGranted, children }) => {
  const { isBusy, restorePurchases, manageSubscription } = useBillingStore();
  const { outcome, runAction } = useBillingOutcome(onGranted);
  const isDisabled = isBusy || !isBillingAvailable();
  return (
    <View style={styles.container}>
      <OutcomeNotice outcome={outcome} />
      <View style={styles.buttons}>
        {children}
        <PillButton label="Restore" icon="restore" isSmall disabled={isDisabled} onPress={() => runAction(restorePurchases)} />
        <PillButton label="Manage" icon="open-in-new" isSmall disabled={isDisabled} onPress={() => runAction(manageSubscription)} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: 12 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

export default SubscriptionActions;
