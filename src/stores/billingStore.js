import { create } from 'zustand';
import { fetchPlans, manageSubscription, purchasePlan, restorePurchases } from '../services/billing.js';

const useBillingStore = create((set, get) => {
  /** A call made while another is pending resolves to null, so that a double tap cannot purchase twice. */
  const runExclusively = (action) => async (...args) => {
    if (get().isBusy) {
      return null;
    }
    set({ isBusy: true });
    const outcome = await action(...args);
    set({ isBusy: false });
    return outcome;
  };

  return {
    /** @type {'loading' | 'ready' | 'failed' | 'unavailable'} */
    plansStatus: 'loading',
    plans: [],
    isBusy: false,

    loadPlans: async () => {
      set({ plansStatus: 'loading' });
      set(await fetchPlans());
    },

    purchasePlan: runExclusively(purchasePlan),
    restorePurchases: runExclusively(restorePurchases),
    manageSubscription: runExclusively(manageSubscription),
  };
});

export default useBillingStore;
