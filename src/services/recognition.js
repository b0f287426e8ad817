import { listRememberedNames } from '../rules/memory/listRememberedNames.js';
import { BUILT_IN_VOCABULARY } from '../rules/vocabulary.js';
import { logFailure } from '../utils/logger.js';
import { getAdapters } from './adapters.js';
import { readRecord } from './storage/database.js';
import { RECORDS } from './storage/records.js';

const PREFETCH_DELAY_MS = 100;

let prefetch = null;

const buildVocabulary = () => [
  ...BUILT_IN_VOCABULARY,
  ...readRecord(RECORDS.boundWords).map(({ word }) => word),
  ...listRememberedNames(readRecord(RECORDS.memory)),
];

/** Resolves to {text, confidence} for the strokes that are not part of a sketch. */
export const recogniseStrokes = (strokes, signal) => {
  const pointLists = strokes.filter(({ isSketch }) => !isSketch).map(({ points }) => points);
  return getAdapters().recogniser.recognise(pointLists, { vocabulary: buildVocabulary(), signal });
};

export const cancelRecognitionPrefetch = () => {
  clearTimeout(prefetch?.timer);
  prefetch?.controller.abort();
  prefetch = null;
};

/**
 * Fills the recogniser's line cache during a pause in writing. With no strokes it loads the model and clears the
 * cache.
 */
export const prefetchRecognition = (strokes) => {
  cancelRecognitionPrefetch();
  const controller = new AbortController();
  const timer = setTimeout(async () => {
    try {
      await recogniseStrokes(strokes, controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) {
        logFailure('prefetchRecognition', error);
      }
    }
  }, PREFETCH_DELAY_MS);
  prefetch = { controller, timer };
};
