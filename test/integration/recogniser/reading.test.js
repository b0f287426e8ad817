import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import * as sketches from '../../../dev/handwriting/sketches.js';
import { synthesiseHandwriting } from '../../../dev/handwriting/synthesiseHandwriting.js';
import { createNodeRecogniser } from '../../../dev/recognition/createNodeRecogniser.js';
import { MIN_RECOGNITION_CONFIDENCE } from '../../../src/constants/limits.js';
import { groupIntoWords } from '../../../src/ink/groupWords.js';
import { BUILT_IN_VOCABULARY } from '../../../src/rules/vocabulary.js';
import { deferMarks, pageArbitrary, rotateStrokes } from '../../support/strokeFixtures.js';

const PAGE_TEXT = 'The interview is on Friday.\nI slept a little last night';

const recogniser = createNodeRecogniser();
const recognisePage = (strokes) => recogniser.recognise(strokes, { vocabulary: BUILT_IN_VOCABULARY });
const readText = async (strokes) => (await recognisePage(strokes)).text;
const readConfidence = async (strokes) => (await recognisePage(strokes)).confidence;

describe('text', () => {
  it.each([
    ['case', 'My sister works for the NHS in York'],
    ['digits', 'The 42 bus leaves at 10:30'],
    ['punctuation', 'Well, I can\'t go. Can you?'],
    ['quotation marks', 'She said "maybe" and left'],
    ['names outside the word list', 'I met Farida and Tomasz'],
    ['narrow double letters', 'I need a filling'],
    ['line breaks', PAGE_TEXT],
    ['every word of a long line', 'We walked along the canal to the old brewery and then took the last tram back home'],
  ])('keeps %s', async (_subject, text) => {
    expect(await readText(synthesiseHandwriting(text))).toBe(text);
  });

  it.each(BUILT_IN_VOCABULARY)('reads the vocabulary word %s', async (word) => {
    expect(await readText(synthesiseHandwriting(word))).toBe(word);
  });

  it.each(['barn', 'born', 'train', 'grow', 'months', 'memorial'])('keeps the near word %s', async (word) => {
    expect(await readText(synthesiseHandwriting(word))).toBe(word);
  });

  it('reads joined writing', async () => {
    expect(await readText(synthesiseHandwriting('we walked home', { style: 'joined' }))).toBe('we walked home');
  });
});

describe('layout', () => {
  it.each([10, 150])('reads capitals %d px tall', async (size) => {
    expect(await readText(synthesiseHandwriting(PAGE_TEXT, { size }))).toBe(PAGE_TEXT);
  });

  it.each([-12, 12])('reads lines that slope by %d degrees', async (degrees) => {
    expect(await readText(rotateStrokes(synthesiseHandwriting(PAGE_TEXT), degrees))).toBe(PAGE_TEXT);
  });

  it('reads dots and crossbars that were added last', async () => {
    expect(await readText(deferMarks(synthesiseHandwriting(PAGE_TEXT)))).toBe(PAGE_TEXT);
  });

  it('ignores an underline', async () => {
    expect(await readText([...synthesiseHandwriting('a good day'), [[0, 40], [220, 42]]])).toBe('a good day');
  });

  it('reads a word added later in a narrow gap', async () => {
    const strokes = [
      ...synthesiseHandwriting('the'),
      ...synthesiseHandwriting('house is sold', { left: 122 }),
      ...synthesiseHandwriting('old', { left: 66, top: 4, size: 28 }),
    ];
    expect(await readText(strokes)).toBe('the old house is sold');
  });

  describe('a word added above the line', () => {
    const line = synthesiseHandwriting('We had a long walk today');
    const gapX = groupIntoWords(line)[3].bounds.minX - 12;
    const insertion = synthesiseHandwriting('very', { left: gapX - 30, top: -30, size: 22 });
    const caret = [[gapX - 7, 42], [gapX, 26], [gapX + 7, 42]];

    it('is read in the gap below it', async () => {
      expect(await readText([...line, ...insertion])).toBe('We had a very long walk today');
    });

    it('is read without its caret', async () => {
      expect(await readText([...line, caret, ...insertion])).toBe('We had a very long walk today');
    });
  });
});

describe.each(Object.entries(sketches))('the result of %s', (_name, drawSketch) => {
  it('has low confidence alone', async () => {
    expect(await readConfidence(drawSketch())).toBeLessThan(MIN_RECOGNITION_CONFIDENCE);
  });

  it('adds no text beside writing', async () => {
    expect(await readText([...synthesiseHandwriting(PAGE_TEXT), ...drawSketch({ left: 600 })])).toBe(PAGE_TEXT);
  });

  it('leaves one word below it alone on its line', async () => {
    const text = await readText([...drawSketch(), ...synthesiseHandwriting('awaken', { top: 430 })]);
    expect(text.split('\n')).toContain('awaken');
  });

  it('does not make one word below it illegible', async () => {
    const confidence = await readConfidence([...drawSketch(), ...synthesiseHandwriting('awaken', { top: 430 })]);
    expect(confidence).toBeGreaterThan(MIN_RECOGNITION_CONFIDENCE);
  });
});

describe('confidence', () => {
  it('is high for clear writing', async () => {
    expect(await readConfidence(synthesiseHandwriting(PAGE_TEXT))).toBeGreaterThan(0.9);
  });

  it('stays above the threshold with one illegible line', async () => {
    const zigzag = Array.from({ length: 70 }, (_, index) => [7 * index, 130 + 30 * (index % 2)]);
    const confidence = await readConfidence([...synthesiseHandwriting(PAGE_TEXT), zigzag]);
    expect(confidence).toBeGreaterThan(MIN_RECOGNITION_CONFIDENCE);
  });

  it('is low for random strokes', async () => {
    await fc.assert(fc.asyncProperty(pageArbitrary, async (strokes) => {
      expect(await readConfidence(strokes)).toBeLessThan(MIN_RECOGNITION_CONFIDENCE);
    }), { numRuns: 12 });
  });
});
