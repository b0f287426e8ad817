import hide from './hide/hideEffect.js';

/**
 * Effect definitions by effect name. A definition is
 * `{ Component, description, durationMs, stillFrameMs, hint?, usesPointer?, isInkConsumed? }`.
 * A `durationMs` of Infinity lasts until tapped. `Component` receives
 * `{ cast, strokes, layout, clock, pointer, isReducedMotion }`, and draws plain ink when `clock.intensity` is 0.
 */
const EFFECTS = { hide };

export default EFFECTS;
