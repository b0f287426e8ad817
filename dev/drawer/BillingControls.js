import useTier from '../../src/hooks/useTier.js';
import { TIERS } from '../../src/rules/tiers.js';
import { devActions } from '../devActions.js';
import OptionGroup from './OptionGroup.js';

const BillingControls = () => (
  <OptionGroup title="Tier" options={Object.keys(TIERS)} selectedOption={useTier()} onSelect={devActions.setTier} />
);

export default BillingControls;
