import useBillingStore from '../../stores/billingStore.js';
import Notice from '../ui/Notice.js';
import PillButton from '../ui/PillButton.js';

const PlansStatusNotice = () => {
  const { plansStatus, loadPlans } = useBillingStore();
  if (plansStatus === 'unavailable') {
    return (
      <Notice
        icon="timer-sand"
        title="Pacts cannot be made yet"
        message="This edition of Inkwake has no shop. Here is what each pact will give."
      />
    );
  }
  return plansStatus === 'failed' && (
    <Notice
      icon="alert-circle-outline"
      title="The prices could not be fetched"
      message="Check your connection and try again."
      isError
      role="alert"
    >
      <PillButton label="Try again" variant="primary" isSmall onPress={loadPlans} />
    </Notice>
  );
};

export default PlansStatusNotice;
