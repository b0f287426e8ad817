import { create } from 'zustand';

const usePaywallStore = create((set, get) => ({
  interruptedAction: null,

  setInterruptedAction: (interruptedAction) => set({ interruptedAction }),

  /** Runs, once, the action that opened the paywall. The Pacts screen calls it after a purchase or restore. */
  resumeInterruptedAction: () => {
    const { interruptedAction } = get();
    set({ interruptedAction: null });
    interruptedAction?.();
  },
}));

export default usePaywallStore;
