/** The pose of a layer that fades in with the entrance and out with the exit. */
export const getFadePose = (_motion, { intensity }) => {
  'worklet';
  return { opacity: intensity };
};
