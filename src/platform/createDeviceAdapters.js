import LinearGradient from 'react-native-linear-gradient';
import { logFailure } from '../utils/logger.js';
import { createDeviceNetwork } from './createDeviceNetwork.js';
import { createDevicePencil } from './createDevicePencil.js';
import { createDeviceSound } from './createDeviceSound.js';
import { createMmkvStorage } from './createMmkvStorage.js';
import { createDataDirectory } from './dataDirectory.js';
import { deviceFiles } from './deviceFiles.js';
import { deviceHaptics } from './deviceHaptics.js';
import { deviceShare } from './deviceShare.js';

// MMKV's default directory, which is the only one that deleteMMKV supports.
const MMKV_DIRECTORY_NAME = 'mmkv';

/** Creates every adapter except `recogniser`, `backend` and `billing`, which differ between entry points. */
export const createDeviceAdapters = () => {
  createDataDirectory(MMKV_DIRECTORY_NAME).catch((error) => logFailure('createDataDirectory', error));

  return {
    keyValueStorage: createMmkvStorage(),
    files: deviceFiles,
    share: deviceShare,
    network: createDeviceNetwork(),
    sound: createDeviceSound(),
    haptics: deviceHaptics,
    pencil: createDevicePencil(),
    clock: { getNow: () => new Date() },
    LinearGradient,
  };
};
