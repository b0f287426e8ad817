import { ActivityIndicator, StyleSheet, View } from 'react-native';
import useTier from '../../hooks/useTier.js';
import useBillingStore from '../../stores/billingStore.js';
import useProfileStore from '../../stores/profileStore.js';
import theme from '../../styles/theme.js';
import AppText from '../ui/AppText.js';
import Notice from '../ui/Notice.js';
import Panel from '../ui/Panel.js';
import RadialGlow from '../ui/RadialGlow.js';
import TierArt from './art/TierArt.js';
import BenefitList from './BenefitList.js';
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
    <View style={styles.artArea} aria-hidden>
      <RadialGlow color={APPEARANCE_BY_TIER[tier].glowColor} opacity={0.6} style={styles.glow} />
      <View style={styles.art}><TierArt tier={tier} size="100%" /></View>
    </View>
    <View style={styles.heading}>
      <AppText variant="overline" color="amber">{APPEARANCE_BY_TIER[tier].overline}</AppText>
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
  artArea: { flexGrow: 1, minHeight: 96, alignItems: 'center', justifyContent: 'center' },
  glow: { width: 460, height: 460 },
  art: { position: 'absolute', top: -10, bottom: -14, width: 220 },
  heading: { marginBottom: -8 },
  name: { fontSize: 44, lineHeight: 60 },
  spinner: { height: 250 },
});

export default TierCard;
