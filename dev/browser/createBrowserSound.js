import { logFailure } from '../../src/utils/logger.js';

const SOUND_URLS = import.meta.glob('../../src/assets/sounds/*.mp3', { eager: true, import: 'default' });

// play() rejects with NotAllowedError before the first user gesture, and with AbortError when paused while loading.
const EXPECTED_ERROR_NAMES = ['NotAllowedError', 'AbortError'];

/** @returns {import('../../src/services/adapters.js').Sound} */
export const createBrowserSound = () => ({
  playSound: (soundName) => {
    const audio = new Audio(SOUND_URLS[`../../src/assets/sounds/${soundName}.mp3`]);
    audio.play().catch((error) => {
      if (!EXPECTED_ERROR_NAMES.includes(error.name)) {
        logFailure(`playSound(${soundName})`, error);
      }
    });
    return () => audio.pause();
  },
});
