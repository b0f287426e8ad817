export const clamp = (value, min, max) => {
  'worklet';
  return Math.min(max, Math.max(min, value));
};

export const lerp = (start, end, fraction) => {
  'worklet';
  return start + (end - start) * fraction;
};

/** Returns how far `value` is from `start` to `end`, clamped to 0..1. */
export const getProgress = (value, start, end) => {
  'worklet';
  return clamp((value - start) / (end - start), 0, 1);
};

/** Returns the distance between two { x, y } points. */
export const getDistance = (first, second) => {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
};
