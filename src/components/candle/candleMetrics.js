export const CANDLE_SIZE = { width: 112, height: 150 };

/** The top of the wax, where the wick begins. */
export const WICK_BASE = { x: 48, y: 52 };
