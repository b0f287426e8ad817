import { useState } from 'react';

const GRANTED_OUTCOMES = ['purchased', 'restored'];

/** Holds the outcome of the latest billing store action. `onGranted(outcome)` runs after a purchase or restore. */
const useBillingOutcome = (onGranted) => {
  const [outcome, setOutcome] = useState(null);

  const runAction = async (action) => {
    setOutcome(null);
    const nextOutcome = await action();
    setOutcome(nextOutcome);
    if (GRANTED_OUTCOMES.includes(nextOutcome)) {
      onGranted?.(nextOutcome);
    }
  };

  return { outcome, runAction };
};

export default useBillingOutcome;
