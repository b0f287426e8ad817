import { ActivityIndicator, StyleSheet, View } from 'react-native';
import useTier from '../../hooks/useTier.js';
import useBillingStore from '../../stores/billingStore.js';
import useProfileStore from '../../stores/profileStore.js';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';
import Panel from '../ui/Panel.js';
import RadialGlow from '../ui/RadialGlow.js';
import TierArt from './art/TierArt.js';
import BenefitList from './BenefitList.js';
import Notice from './Notice.js';
import { describeEntitlement, TIER_NAMES } from './pactText.js';
import PlanPicker from './PlanPicker.js';

const APPEARANCE_BY_TIER = {
  pact: { overline: 'A fuller well', glowColor: theme.colors.userInkBleed },
  deeper: { overline: 'It never runs dry', glowColor: theme.colors.nibGlow },
};

const TierOffer = ({ tier, onGranted }) => {
  const activeTier = useTier();
  const entitlement = useProfileStore((state) => state.entitlement);
  const { plans, plansStatus } = useBillingStore();
  const tierPlans = plans.filter((plan) => plan.tier === tier);

  if (tier === activeTier) {
    return <Notice icon="check-decagram" title="This pact is yours" message={describeEntitlement(entitlement, activeTier)} />;
  }
  if (activeTier === 'deeper') {
    return <Notice icon="check" title="Already included" message="The Deeper Pact gives you all of this." />;
  }
  if (tierPlans.length > 0) {
    return <PlanPicker plans={tierPlans} onGranted={onGranted} />;
  }
  return plansStatus === 'loading' && (
    <ActivityIndicator aria-label="Loading prices" color={theme.colors.amber} style={styles.spinner} />
  );
};

const TierCard = ({ tier, onGranted }) => (
  <Panel style={styles.card} testID={`tier-${tier}`}>
    <RadialGlow color={APPEARANCE_BY_TIER[tier].glowColor} opacity={0.6} style={styles.glow} />
    <View style={styles.art} aria-hidden><TierArt tier={tier} size={124} /></View>
    <View style={styles.heading}>
      <AppText variant="overline" color="amber" style={styles.overline}>{APPEARANCE_BY_TIER[tier].overline}</AppText>
      <AppText variant="script" color="amberLight" role="heading" aria-level={2} style={styles.name}>
        {TIER_NAMES[tier]}
      </AppText>
    </View>
    <BenefitList tier={tier} />
    <TierOffer tier={tier} onGranted={onGranted} />
  </Panel>
);

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 20, overflow: 'hidden', backgroundColor: theme.colors.nightMid },
  glow: { top: -100, right: -110, width: 400, height: 400 },
  art: { position: 'absolute', top: 14, right: 18 },
  heading: { minHeight: 164, justifyContent: 'space-between', marginBottom: -6 },
  overline: { marginRight: 110 },
  name: { fontSize: 44, lineHeight: 60 },
  spinner: { height: 250 },
});

export default TierCard;
