import { create } from 'zustand';

export const DEV_STORE_ID = 'dev';
const SWITCHES_KEY = 'switches';

/** `backendMode` is 'normal', 'delay', 'fail', 'refuse' or 'limit'. */
export const useDevSwitches = create(() => ({ clockOffsetMs: 0, isOffline: false, backendMode: 'normal' }));

/** Restores the switches from `keyValueStorage` and saves every later change there. */
export const persistDevSwitches = (keyValueStorage) => {
  useDevSwitches.setState(JSON.parse(keyValueStorage.getItem(DEV_STORE_ID, SWITCHES_KEY) ?? '{}'));
  useDevSwitches.subscribe((switches) => keyValueStorage.setItem(DEV_STORE_ID, SWITCHES_KEY, JSON.stringify(switches)));
};
