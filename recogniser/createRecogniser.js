import { Mutex, partition, sumBy } from 'es-toolkit';
import { MAX_PAGE_STROKES } from '../src/constants/limits.js';
import { assemblePage } from './assemblePage.js';
import { createYielder } from './createYielder.js';
import { createDictionary } from './language/createDictionary.js';
import { loadLexicon } from './language/loadLexicon.js';
import { createLayoutCache } from './layout/createLayoutCache.js';
import { createOcrModel } from './ocrModel.js';
import { readSegment } from './readSegment.js';

const loadOcrModel = async (loadModel) => {
  try {
    return createOcrModel(await loadModel());
  } catch (error) {
    throw new Error(`Failed to load the recognition model: ${error.message}`, { cause: error });
  }
};

/**
 * Creates the on-device recogniser. Calls run one at a time, and each reuses what earlier calls read from the same
 * point arrays, which must not be mutated. `recognise([])` loads the model and clears that cache.
 * An aborted call rejects with an AbortError.
 *
 * @param {object} options
 * @param {() => Promise<{session: object, Tensor: Function, characters: string[]}>} options.loadModel
 *   Resolves to an ONNX Runtime InferenceSession of a PaddleOCR recognition model, that runtime's Tensor class, and
 *   the model's character list (see parseCharacterList). It is called again after a failure.
 * @returns {import('../src/services/adapters.js').Recogniser}
 */
export const createRecogniser = ({ loadModel }) => {
  const mutex = new Mutex();
  const layoutCache = createLayoutCache();
  let ocrModel = null;
  let lexicon = null;

  const readPage = async (strokes, vocabulary, signal) => {
    const yieldIfDue = createYielder(signal);
    await yieldIfDue();
    const lines = await layoutCache.layOutPage(strokes);
    ocrModel ??= await loadOcrModel(loadModel);
    lexicon ??= await loadLexicon();
    const dictionary = createDictionary(lexicon, vocabulary);
    // The line being written goes last, because the next stroke may change it.
    const [currentLines, finishedLines] = partition(lines, (line) => line.hasLatestStroke);
    for (const { segments } of [...finishedLines, ...currentLines]) {
      const isAlone = sumBy(segments, (segment) => segment.words.length) === 1;
      for (const segment of segments) {
        await readSegment(segment, { ocrModel, dictionary, isAlone, yieldIfDue });
      }
    }
    await yieldIfDue();
    return assemblePage(lines);
  };

  const recognise = async (strokes, { vocabulary = [], signal } = {}) => {
    if (strokes.length > MAX_PAGE_STROKES) {
      throw new RangeError(`strokes has ${strokes.length} items, but the limit is ${MAX_PAGE_STROKES}`);
    }
    await mutex.acquire();
    try {
      return await readPage(strokes, vocabulary, signal);
    } finally {
      mutex.release();
    }
  };

  return { recognise };
};
