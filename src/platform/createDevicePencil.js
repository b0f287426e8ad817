import { NativeEventEmitter, NativeModules, Platform } from 'react-native';

// iOS reports force / maximumPossibleForce, which is about 0.25 for average force. The W3C scale puts average at 0.5.
const IOS_PRESSURE_SCALE = 2;

/**
 * Wraps InkwakePencil.m on iOS and PencilModule.kt on Android.
 *
 * @returns {import('../services/adapters.js').Pencil}
 */
export const createDevicePencil = () => {
  const { InkwakePencil } = NativeModules;
  const emitter = new NativeEventEmitter(InkwakePencil);

  return {
    subscribeToSqueeze: (listener) => {
      const subscription = emitter.addListener('pencilSqueeze', listener);
      return () => subscription.remove();
    },

    /** Returns the pressure (0..1) for a pen's pointer event. React Native's events carry none on Android. */
    getPressure: Platform.select({
      ios: (pointerEvent) => Math.min(1, pointerEvent.pressure * IOS_PRESSURE_SCALE),
      android: () => InkwakePencil.getPressure(),
    }),
  };
};
