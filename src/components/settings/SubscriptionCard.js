import { View } from 'react-native';
import usePaywall from '../../hooks/usePaywall.js';
import useTier from '../../hooks/useTier.js';
import { isBillingAvailable } from '../../services/billing.js';
import useProfileStore from '../../stores/profileStore.js';
import TierArt from '../pacts/art/TierArt.js';
import { describeEntitlement, TIER_NAMES } from '../pacts/pactText.js';
import SubscriptionActions from '../pacts/SubscriptionActions.js';
import PillButton from '../ui/PillButton.js';
import CardContent from './CardContent.js';
import { cardStyles } from './cardStyles.js';

const SubscriptionCard = () => {
  const tier = useTier();
  const entitlement = useProfileStore((state) => state.entitlement);
  const openPaywall = usePaywall();
  const status = describeEntitlement(entitlement, tier);
  return (
    <View style={cardStyles.card} testID="subscription-status">
      <CardContent
        title={TIER_NAMES[tier]}
        description={isBillingAvailable() ? status : `${status} Pacts cannot be made yet.`}
        art={<TierArt tier={tier} size={96} />}
        glowColor={tier === 'deeper' ? 'nibGlow' : 'userInkBleed'}
      />
      <SubscriptionActions>
        <PillButton label="See the pacts" variant="primary" isSmall onPress={() => openPaywall({ reason: 'settings' })} />
      </SubscriptionActions>
    </View>
  );
};

export default SubscriptionCard;
