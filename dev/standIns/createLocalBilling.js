import { addMonths } from 'date-fns';
import { FREE_ENTITLEMENT } from '../../src/rules/tiers.js';
import { DEV_STORE_ID } from './devSwitches.js';

const ENTITLEMENT_KEY = 'entitlement';

const PLANS = [
  { id: 'pact-month', tier: 'pact', period: 'month', price: '£3.99', trialDays: 0 },
  { id: 'pact-year', tier: 'pact', period: 'year', price: '£29.99', trialDays: 0 },
  { id: 'deeper-month', tier: 'deeper', period: 'month', price: '£7.99', trialDays: 0 },
  { id: 'deeper-year', tier: 'deeper', period: 'year', price: '£59.99', trialDays: 7 },
];

/** A Billing stand-in that grants purchases at once. `setEntitlement` is for the dev drawer and tests. */
export const createLocalBilling = ({ keyValueStorage, clock }) => {
  const getEntitlement = async () =>
    JSON.parse(keyValueStorage.getItem(DEV_STORE_ID, ENTITLEMENT_KEY) ?? 'null') ?? FREE_ENTITLEMENT;
  const setEntitlement = (entitlement) =>
    keyValueStorage.setItem(DEV_STORE_ID, ENTITLEMENT_KEY, JSON.stringify(entitlement));

  const purchase = (planId) => {
    const { tier, period, trialDays } = PLANS.find(({ id }) => id === planId);
    setEntitlement({
      tier,
      trial: trialDays > 0,
      expiresAt: addMonths(clock.getNow(), period === 'year' ? 12 : 1).toISOString(),
    });
    return getEntitlement();
  };

  return {
    getPlans: async () => PLANS,
    getEntitlement,
    purchase,
    restore: getEntitlement,
    manage: getEntitlement,
    setEntitlement,
  };
};
