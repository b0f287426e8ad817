import HapticFeedback from 'react-native-haptic-feedback';

/** @type {import('../services/adapters.js').Haptics} */
export const deviceHaptics = {
  triggerImpact: () => HapticFeedback.trigger('impactLight'),
};
