import NetInfo from '@react-native-community/netinfo';
import { createNanoEvents } from 'nanoevents';

/** @returns {import('../services/adapters.js').Network} */
export const createDeviceNetwork = () => {
  const emitter = createNanoEvents();
  let isOnline = true;

  // By default NetInfo polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    // isConnected is null while the state is unknown.
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      emitter.emit('change', isOnline);
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe: (listener) => emitter.on('change', listener),
  };
};
