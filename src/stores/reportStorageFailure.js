import Toast from 'react-native-toast-message';
import { events } from '../services/events.js';
import { logFailure } from '../utils/logger.js';

const showStorageFailure = () => Toast.show({
  type: 'error',
  text1: 'That could not be saved',
  text2: 'This device may be out of space. Free some and try again.',
});

events.on('storageFailed', showStorageFailure);

/** Wraps a storage action so that a failure is shown to the user, and the call resolves to undefined. */
export const reportStorageFailure = (action) => async (...args) => {
  try {
    return await action(...args);
  } catch (error) {
    logFailure('storage action', error);
    showStorageFailure();
    return undefined;
  }
};
