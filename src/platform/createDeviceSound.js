import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import { logFailure } from '../utils/logger.js';

const getSoundUrl = (soundName) => Platform.select({
  ios: encodeURI(`file://${Sound.MAIN_BUNDLE}/sounds/${soundName}.mp3`),
  android: `asset:/sounds/${soundName}.mp3`,
});

const playSound = (soundName) => {
  let isStopped = false;
  const player = new Sound(getSoundUrl(soundName), '', (error) => {
    if (error) {
      logFailure(`playSound(${soundName})`, error);
    } else if (isStopped) {
      player.release();
    } else {
      player.play(() => player.release());
    }
  });

  return () => {
    isStopped = true;
    // release() stops playback, but does nothing until the file has loaded.
    player.release();
  };
};

/** @returns {import('../services/adapters.js').Sound} */
export const createDeviceSound = () => {
  // Ambient mixes with other audio and obeys silent mode. The mixWithOthers argument is omitted because the library
  // adds a Bluetooth option to it that only recording categories accept. Android mixes unless setCategory is called.
  if (Platform.OS === 'ios') {
    Sound.setCategory('Ambient');
  }
  return { playSound };
};
