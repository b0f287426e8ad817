import { delay } from 'es-toolkit';
import { createLocalBilling } from './createLocalBilling.js';
import { persistDevSwitches, useDevSwitches } from './devSwitches.js';

const BACKEND_DELAY_MS = 6000;
const STATUS_BY_BACKEND_MODE = { fail: 503, refuse: 422, limit: 429 };

const wrapNetwork = (network) => {
  const isOnline = () => network.isOnline() && !useDevSwitches.getState().isOffline;
  const subscribe = (listener) => {
    const notify = () => listener(isOnline());
    const unsubscribeFromNetwork = network.subscribe(notify);
    const unsubscribeFromSwitch = useDevSwitches.subscribe(
      (next, previous) => next.isOffline !== previous.isOffline && notify(),
    );
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromSwitch();
    };
  };
  return { isOnline, subscribe };
};

const wrapBackend = (backend) => ({
  ...backend,
  requestAnswer: async (replyKind, body, options) => {
    const { backendMode } = useDevSwitches.getState();
    const status = STATUS_BY_BACKEND_MODE[backendMode];
    if (status) {
      throw Object.assign(new Error(`backendMode "${backendMode}" simulates HTTP ${status}.`), { status });
    }
    if (backendMode === 'delay') {
      await delay(BACKEND_DELAY_MS, { signal: options.signal });
    }
    return backend.requestAnswer(replyKind, body, options);
  },
});

/** Returns `adapters` with local billing, and with the clock, network and backend under the dev switches. */
export const applyStandIns = (adapters) => {
  persistDevSwitches(adapters.keyValueStorage);
  const clock = { getNow: () => new Date(Date.now() + useDevSwitches.getState().clockOffsetMs) };
  return {
    ...adapters,
    clock,
    network: wrapNetwork(adapters.network),
    backend: wrapBackend(adapters.backend),
    billing: createLocalBilling({ keyValueStorage: adapters.keyValueStorage, clock }),
  };
};
