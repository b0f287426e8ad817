import { create } from 'zustand';
import { getNow } from '../services/adapters.js';

const MINUTE_MS = 60_000;

let tickTimer;

const useClockStore = create((set, get) => ({
  now: null,

  /** Reads the clock now and again at every minute boundary. */
  refreshClock: () => {
    const now = getNow();
    clearTimeout(tickTimer);
    tickTimer = setTimeout(get().refreshClock, MINUTE_MS - (now.getTime() % MINUTE_MS));
    set({ now });
  },
}));

export default useClockStore;
