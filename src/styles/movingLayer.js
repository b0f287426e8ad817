import { Platform } from 'react-native';

/** For a view that moves by transform and opacity. Native views are composited already; a browser needs the hint. */
export const MOVING_LAYER = { position: 'absolute', ...Platform.select({ web: { willChange: 'transform, opacity' } }) };
