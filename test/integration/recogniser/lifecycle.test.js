import { describe, expect, it, vi } from 'vitest';
import { synthesiseHandwriting } from '../../../dev/handwriting/synthesiseHandwriting.js';
import { loadNodeModel } from '../../../dev/recognition/createNodeRecogniser.js';
import { createRecogniser } from '../../../recogniser/createRecogniser.js';
import { MAX_PAGE_STROKES } from '../../../src/constants/limits.js';

// Each of these lines takes one inference.
const FIRST_LINE = synthesiseHandwriting('good morning');
const SECOND_LINE = synthesiseHandwriting('thank you', { top: 64 });
const PAGE = [...FIRST_LINE, ...SECOND_LINE];

const model = await loadNodeModel();

const createObservedRecogniser = (onInference = () => {}) => {
  const { inputNames, outputNames } = model.session;
  const run = vi.fn((feeds) => {
    onInference();
    return model.session.run(feeds);
  });
  const loadModel = vi.fn(async () => ({ ...model, session: { inputNames, outputNames, run } }));
  return { ...createRecogniser({ loadModel }), run, loadModel };
};

const abortDuringFirstInference = async (strokes) => {
  const controller = new AbortController();
  const recogniser = createObservedRecogniser(() => controller.abort());
  const error = await recogniser.recognise(strokes, { signal: controller.signal }).catch((reason) => reason);
  return { ...recogniser, error };
};

describe('loading', () => {
  it('resolves an empty page to empty text with no confidence', async () => {
    expect(await createObservedRecogniser().recognise([])).toEqual({ text: '', confidence: 0 });
  });

  it('loads the model once for concurrent calls', async () => {
    const { recognise, loadModel } = createObservedRecogniser();
    await Promise.all([recognise([]), recognise([])]);
    expect(loadModel).toHaveBeenCalledTimes(1);
  });

  it('rejects with the reason for a failed load', async () => {
    const { recognise, loadModel } = createObservedRecogniser();
    loadModel.mockRejectedValueOnce(new Error('file not found'));
    await expect(recognise([])).rejects.toThrow('Failed to load the recognition model: file not found');
  });

  it('retries a failed load on the next call', async () => {
    const { recognise, loadModel } = createObservedRecogniser();
    loadModel.mockRejectedValueOnce(new Error('file not found'));
    await Promise.allSettled([recognise([])]);
    expect((await recognise(FIRST_LINE)).text).toBe('good morning');
  });

  it('rejects a character list that belongs to another model', async () => {
    const { recognise } = createRecogniser({ loadModel: async () => ({ ...model, characters: ['a', 'b'] }) });
    await expect(recognise(FIRST_LINE)).rejects.toThrow('characters has 2 entries, but the model expects 6623');
  });
});

describe('caching', () => {
  it('reads only the line that was added', async () => {
    const { recognise, run } = createObservedRecogniser();
    await recognise(FIRST_LINE);
    run.mockClear();
    await recognise(PAGE);
    expect(run).toHaveBeenCalledTimes(1);
  });

  it('shares work between concurrent calls', async () => {
    const { recognise, run } = createObservedRecogniser();
    await Promise.all([recognise(FIRST_LINE), recognise(FIRST_LINE)]);
    expect(run).toHaveBeenCalledTimes(1);
  });

  it('is cleared by an empty page', async () => {
    const { recognise, run } = createObservedRecogniser();
    await recognise(FIRST_LINE);
    await recognise([]);
    await recognise(FIRST_LINE);
    expect(run).toHaveBeenCalledTimes(2);
  });

  it('reads a line again after strokes are erased from it', async () => {
    const { recognise } = createObservedRecogniser();
    await recognise(FIRST_LINE);
    expect((await recognise(FIRST_LINE.slice(synthesiseHandwriting('good').length))).text).toBe('morning');
  });

  it('applies a new vocabulary to cached strokes', async () => {
    const { recognise } = createObservedRecogniser();
    const strokes = synthesiseHandwriting('Zoe came');
    await recognise(strokes);
    expect((await recognise(strokes, { vocabulary: ['Zoë'] })).text).toBe('Zoë came');
  });
});

describe('an aborted call', () => {
  it('rejects with an AbortError', async () => {
    expect((await abortDuringFirstInference(PAGE)).error.name).toBe('AbortError');
  });

  it('starts no further inference', async () => {
    expect((await abortDuringFirstInference(PAGE)).run).toHaveBeenCalledTimes(1);
  });

  it('keeps its completed inference for the next call', async () => {
    const { recognise, run } = await abortDuringFirstInference(PAGE);
    await recognise(PAGE);
    expect(run).toHaveBeenCalledTimes(2);
  });

  it('has read the finished line before the line being written', async () => {
    const { recognise, run } = await abortDuringFirstInference([...SECOND_LINE, ...FIRST_LINE]);
    await recognise(SECOND_LINE);
    expect(run).toHaveBeenCalledTimes(1);
  });
});

describe('invalid input', () => {
  it('names the stroke with a non-finite coordinate', async () => {
    await expect(createObservedRecogniser().recognise([[[0, 0]], [[NaN, 0]]])).rejects.toThrow('strokes[1]');
  });

  it('rejects more strokes than a page can hold', async () => {
    const strokes = Array(MAX_PAGE_STROKES + 1).fill([[0, 0]]);
    await expect(createObservedRecogniser().recognise(strokes)).rejects.toThrow('the limit is 5000');
  });
});
