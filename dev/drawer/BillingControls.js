import useTier from '../../src/hooks/useTier.js';
import { TIERS } from '../../src/rules/tiers.js';
import { isBillingAvailable } from '../../src/services/billing.js';
import { devActions } from '../devActions.js';
import { BILLING_MODES, selectBillingMode } from '../standIns/createLocalBilling.js';
import { useDevSwitches } from '../standIns/devSwitches.js';
import OptionGroup from './OptionGroup.js';

const BillingControls = () => {
  const tier = useTier();
  const selectedMode = useDevSwitches(selectBillingMode);
  return (
    <>
      {isBillingAvailable() && (
        <OptionGroup title="Tier" options={Object.keys(TIERS)} selectedOption={tier} onSelect={devActions.setTier} />
      )}
      <OptionGroup
        title="Billing (reload after switching to or from none)"
        options={BILLING_MODES}
        selectedOption={selectedMode}
        onSelect={(billingMode) => devActions.setSwitches({ billingMode })}
      />
    </>
  );
};

export default BillingControls;
