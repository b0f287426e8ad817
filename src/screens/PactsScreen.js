import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import FreeTierCard from '../components/pacts/FreeTierCard.js';
import { OUTCOME_NOTICES } from '../components/pacts/outcomeNotices.js';
import { describeReason } from '../components/pacts/pactText.js';
import PlansStatusNotice from '../components/pacts/PlansStatusNotice.js';
import SubscriptionActions from '../components/pacts/SubscriptionActions.js';
import TierCard from '../components/pacts/TierCard.js';
import CardRow from '../components/ui/CardRow.js';
import Epigraph from '../components/ui/Epigraph.js';
import Notice from '../components/ui/Notice.js';
import SidebarLayout from '../components/ui/SidebarLayout.js';
import useSizeClass from '../hooks/useSizeClass.js';
import useTier from '../hooks/useTier.js';
import useBillingStore from '../stores/billingStore.js';
import usePaywallStore from '../stores/paywallStore.js';

const PactsScreen = ({ navigation, route }) => {
  const { isWide } = useSizeClass();
  // The reason describes the limit that was reached, so it must not change when the tier does.
  const [initialTier] = useState(useTier());
  const reason = describeReason(route.params, initialTier);

  useEffect(() => {
    useBillingStore.getState().loadPlans();
  }, []);

  const handleGranted = (outcome) => {
    Toast.show({ type: 'success', text1: OUTCOME_NOTICES[outcome].title });
    // The user can leave this screen while the store is still working.
    if (navigation.isFocused()) {
      navigation.goBack();
      usePaywallStore.getState().resumeInterruptedAction();
    }
  };

  const footer = (
    <View style={[styles.footer, !isWide && styles.narrowFooter]}>
      <Epigraph text="Pact or no pact, I shall be here in the morning." />
      <SubscriptionActions onGranted={handleGranted} />
    </View>
  );

  return (
    <SidebarLayout
      overline="More ink, more story"
      title="Pacts"
      description="A pact is a subscription. Cancel it whenever you like, with Manage."
      backLabel={reason ? 'Not now' : 'Back to settings'}
      sidebar={(
        <>
          {reason && <Notice {...reason} testID="paywall-reason" />}
          {isWide && footer}
        </>
      )}
      testID="pacts"
    >
      <PlansStatusNotice />
      <CardRow weights={[8, 9]} style={isWide && styles.tiers}>
        <TierCard tier="pact" onGranted={handleGranted} />
        <TierCard tier="deeper" onGranted={handleGranted} />
      </CardRow>
      <FreeTierCard />
      {!isWide && footer}
    </SidebarLayout>
  );
};

const styles = StyleSheet.create({
  tiers: { flexGrow: 1 },
  footer: { flexGrow: 1, justifyContent: 'space-between', gap: 20 },
  narrowFooter: { flexDirection: 'column-reverse', gap: 8 },
});

export default PactsScreen;
