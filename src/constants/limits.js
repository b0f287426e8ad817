export const MAX_PAGE_STROKES = 5000;
export const MAX_PAGE_CHARACTERS = 10_000;
export const MAX_BOUND_WORDS = 200;

export const MAX_MEMORIES = 300;
export const MAX_MEMORIES_PER_REQUEST = 20;
export const MAX_FACTS_PER_REPLY = 3;
export const MAX_FACT_CHARACTERS = 200;
export const MAX_SUMMARY_CHARACTERS = 1500;
export const MAX_RECENT_EXCHANGES = 3;
export const MAX_EXCHANGE_CHARACTERS = 1000;
export const MAX_REPLY_CHARACTERS = 4000;

export const MAX_TRUST_LEVEL = 13;
export const CHAPTER_COUNT = 9;
export const MIN_RECOGNITION_CONFIDENCE = 0.5;
export const REQUEST_TIMEOUT_MS = 30_000;

export const MAX_JSON_BODY_BYTES = 128 * 1024;
export const MAX_PNG_BYTES = 2 * 1024 * 1024;
export const MAX_PNG_SIDE_PIXELS = 2048;
