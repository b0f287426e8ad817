import useTier from '../../hooks/useTier.js';
import { getRemainingQuota } from '../../rules/quota.js';
import { TIERS } from '../../rules/tiers.js';
import useClockStore from '../../stores/clockStore.js';
import useProfileStore from '../../stores/profileStore.js';
import InkwellArt from './art/InkwellArt.js';
import StatusBadge from './StatusBadge.js';

const QuotaBadge = ({ layout }) => {
  const tier = useTier();
  const usage = useProfileStore((state) => state.usage);
  const remainingCount = useClockStore(({ now }) => getRemainingQuota('reply', { usage, tier, now }));
  const { dailyReplies } = TIERS[tier];
  const isUnlimited = dailyReplies === Infinity;
  return (
    <StatusBadge
      title="Today’s ink"
      value={isUnlimited ? 'Never runs dry' : `${remainingCount} of ${dailyReplies} replies left`}
      isMirrored={layout.isLeftHanded}
    >
      <InkwellArt fillFraction={isUnlimited ? 1 : remainingCount / dailyReplies} scale={layout.objectScale} />
    </StatusBadge>
  );
};

export default QuotaBadge;
