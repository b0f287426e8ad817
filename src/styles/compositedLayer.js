import { Platform } from 'react-native';

/**
 * For a view that moves, or lies under one that does. Native views are composited already; a browser needs the
 * hint.
 */
export const COMPOSITED_LAYER = {
  position: 'absolute',
  ...Platform.select({ web: { willChange: 'transform, opacity' } }),
};
