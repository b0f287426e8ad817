import { Platform } from 'react-native';

/** For a view that moves, or overlaps one that does. Native views are composited already; a browser needs the hint. */
export const COMPOSITING_HINT = Platform.select({ web: { willChange: 'transform, opacity' } });

export const COMPOSITED_LAYER = { position: 'absolute', ...COMPOSITING_HINT };
