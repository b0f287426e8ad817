import { getActiveTier } from '../rules/tiers.js';
import useClockStore from '../stores/clockStore.js';
import useProfileStore from '../stores/profileStore.js';

const useTier = () => {
  const entitlement = useProfileStore((state) => state.entitlement);
  return useClockStore(({ now }) => getActiveTier(entitlement, now));
};

export default useTier;
