import { create } from 'zustand';
import { events } from '../services/events.js';

/** Creates a store of `actions` and of `readState()`, which is read again after every storage change. */
export const createStorageStore = (readState, actions = {}) => {
  const useStore = create(() => actions);
  events.on('storageChanged', () => useStore.setState(readState()));
  return useStore;
};
