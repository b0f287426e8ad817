import { getTrustLevel } from '../rules/trust.js';
import useProfileStore from '../stores/profileStore.js';

const useTrustLevel = () => useProfileStore(({ trust }) => getTrustLevel(trust));

export default useTrustLevel;
