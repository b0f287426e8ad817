import { create } from 'zustand';
import { getAdapters } from '../services/adapters.js';
import { events } from '../services/events.js';

/** Creates a store of `actions` and of `readState()`, which is read again after every storage change. */
export const createStorageStore = (readState, actions = {}) => {
  const useStore = create(() => actions);
  const refreshState = () => useStore.setState(readState());
  events.on('storageChanged', refreshState);
  // Metro evaluates a module at its first use, which can be after launch has emitted storageChanged.
  if (getAdapters()) {
    refreshState();
  }
  return useStore;
};
