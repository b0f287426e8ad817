import { createBackendClient } from '../../src/services/backendClient.js';
import { createBrowserFiles } from './createBrowserFiles.js';
import { createBrowserKeyValueStorage } from './createBrowserKeyValueStorage.js';
import { createBrowserSound } from './createBrowserSound.js';
import CssLinearGradient from './CssLinearGradient.js';
import { createWorkerRecogniser } from './recogniser/createWorkerRecogniser.js';

const BARREL_BUTTON = 2;
const VIBRATION_MS = 12;

const subscribeToWindow = (eventNames, listener) => {
  const controller = new AbortController();
  eventNames.forEach((name) => window.addEventListener(name, listener, { capture: true, signal: controller.signal }));
  return () => controller.abort();
};

const subscribeToSqueeze = (listener) => subscribeToWindow(['pointerdown', 'contextmenu'], (event) => {
  if (event.pointerType === 'pen' && event.button === BARREL_BUTTON) {
    event.preventDefault();
    event.stopPropagation();
    if (event.type === 'pointerdown') {
      listener();
    }
  }
});

export const createBrowserAdapters = async () => ({
  ...createBrowserFiles(),
  keyValueStorage: await createBrowserKeyValueStorage(),
  recogniser: createWorkerRecogniser(),
  backend: createBackendClient({ baseUrl: '/api' }),
  network: {
    isOnline: () => navigator.onLine,
    subscribe: (listener) => subscribeToWindow(['online', 'offline'], () => listener(navigator.onLine)),
  },
  sound: createBrowserSound(),
  haptics: { triggerImpact: () => navigator.userActivation.hasBeenActive && navigator.vibrate(VIBRATION_MS) },
  pencil: { subscribeToSqueeze, getPressure: ({ pressure }) => pressure },
  LinearGradient: CssLinearGradient,
});
