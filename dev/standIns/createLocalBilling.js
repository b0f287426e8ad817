import { add } from 'date-fns';
import Toast from 'react-native-toast-message';
import { FREE_ENTITLEMENT } from '../../src/rules/tiers.js';
import { DEV_STORE_ID, useDevSwitches } from './devSwitches.js';

const ENTITLEMENT_KEY = 'entitlement';

const PLANS = [
  { id: 'pact-month', tier: 'pact', period: 'month', price: '£3.99', trialDays: 0 },
  { id: 'pact-year', tier: 'pact', period: 'year', price: '£29.99', trialDays: 0 },
  { id: 'deeper-month', tier: 'deeper', period: 'month', price: '£7.99', trialDays: 0 },
  { id: 'deeper-year', tier: 'deeper', period: 'year', price: '£59.99', trialDays: 7 },
];
const DURATION_BY_PERIOD = { month: { months: 1 }, year: { years: 1 } };

export const BILLING_MODES = ['normal', 'cancel', 'fail', 'none'];

export const selectBillingMode = (switches) => switches.billingMode ?? 'normal';

const getBillingMode = () => selectBillingMode(useDevSwitches.getState());

const addFailureMode = (method) => async (...args) => {
  if (getBillingMode() === 'fail') {
    throw new Error('billingMode "fail" simulates an unreachable store.');
  }
  return method(...args);
};

/**
 * Returns a Billing stand-in that grants purchases at once and never renews them, or null when the `billingMode`
 * switch is "none". `setEntitlement` is for the dev drawer and tests.
 */
export const createLocalBilling = ({ keyValueStorage, clock }) => {
  if (getBillingMode() === 'none') {
    return null;
  }
  const getEntitlement = () =>
    JSON.parse(keyValueStorage.getItem(DEV_STORE_ID, ENTITLEMENT_KEY) ?? 'null') ?? FREE_ENTITLEMENT;
  const setEntitlement = (entitlement) =>
    keyValueStorage.setItem(DEV_STORE_ID, ENTITLEMENT_KEY, JSON.stringify(entitlement));

  const purchasePlan = (planId) => {
    if (getBillingMode() === 'cancel') {
      return null;
    }
    const { tier, period, trialDays } = PLANS.find(({ id }) => id === planId);
    const trial = trialDays > 0;
    const duration = trial ? { days: trialDays } : DURATION_BY_PERIOD[period];
    setEntitlement({ tier, trial, expiresAt: add(clock.getNow(), duration).toISOString() });
    return getEntitlement();
  };

  return {
    getPlans: addFailureMode(() => PLANS),
    getEntitlement: addFailureMode(getEntitlement),
    purchase: addFailureMode(purchasePlan),
    restore: addFailureMode(getEntitlement),
    manage: addFailureMode(() => Toast.show({ type: 'info', text1: 'A real store would open its subscriptions page' })),
    setEntitlement,
  };
};
