import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createYielder } from '../../../recogniser/createYielder.js';
import { alignText } from '../../../recogniser/decoder/alignText.js';
import { BLANK, foldFrame, scoreText } from '../../../recogniser/decoder/frames.js';
import { readWord } from '../../../recogniser/decoder/readWord.js';
import { createDictionary } from '../../../recogniser/language/createDictionary.js';
import { loadLexicon } from '../../../recogniser/language/loadLexicon.js';
import { createPrefixIndex } from '../../../recogniser/language/prefixIndex.js';

const lexicon = await loadLexicon();

/** A column is a certain character, or an object from characters to probabilities. */
const createFrame = (column) => new Map(typeof column === 'string' ? [[column, 1]] : Object.entries(column));

const readColumns = async (columns, vocabulary = []) => {
  const frames = columns.flatMap((column) => [column, BLANK]).map(createFrame);
  const word = { renders: [{ frames, foldedFrames: frames.map(foldFrame) }], crossingCount: 1.7 * columns.length };
  const context = { dictionary: createDictionary(lexicon, vocabulary), isAlone: true, yieldIfDue: createYielder() };
  return (await readWord(word, context)).text;
};

describe('scoreText', () => {
  it('sums the probabilities of all alignments', () => {
    const frames = [{ a: 0.6, [BLANK]: 0.4 }, { a: 0.3, [BLANK]: 0.7 }].map(createFrame);
    expect(Math.exp(scoreText(frames, 'a'))).toBeCloseTo(0.6 * 0.3 + 0.6 * 0.7 + 0.4 * 0.3);
  });
});

describe('alignText', () => {
  it('returns the frame of each character', () => {
    expect(alignText([BLANK, 'h', BLANK, BLANK, 'i'].map(createFrame), 'hi')).toEqual([1, 4]);
  });
});

describe('createPrefixIndex', () => {
  it('sums the weights of the words that start with a prefix', () => {
    const wordArbitrary = fc.stringMatching(/^[ab']{1,4}$/);
    fc.assert(fc.property(fc.uniqueArray(wordArbitrary), wordArbitrary, (words, prefix) => {
      const index = createPrefixIndex();
      words.toSorted().forEach((word) => index.addWord(word, word.length));
      const expected = sumBy(words.filter((word) => word.startsWith(prefix)), (word) => word.length);
      expect(index.getPrefixWeight([...prefix].reduce(index.extendPrefix, index.getEmptyPrefix()))).toBe(expected);
    }));
  });
});

describe('readWord', () => {
  it('resolves an uncertain letter with the word list', async () => {
    expect(await readColumns(['h', 'o', { v: 0.7, u: 0.3 }, 's', 'e'])).toBe('house');
  });

  it('keeps a clearly written word that is not in the word list', async () => {
    expect(await readColumns([...'Tolworth'])).toBe('Tolworth');
  });

  it('reads a zero inside a word as a letter', async () => {
    expect(await readColumns([...'h0me'])).toBe('home');
  });

  it('keeps the digits of an ordinal', async () => {
    expect(await readColumns([...'10th'])).toBe('10th');
  });

  it('merges a letter that the model split in two', async () => {
    expect(await readColumns([...'loreakfast'])).toBe('breakfast');
  });

  it('lowers a stray capital inside a word', async () => {
    expect(await readColumns([...'walKed'])).toBe('walked');
  });

  it('resolves an uncertain letter with the vocabulary', async () => {
    expect(await readColumns(['z', { a: 0.7, o: 0.3 }, 'r', 'b', 'a', 'x'], ['zorbax'])).toBe('zorbax');
  });

  it('takes the spelling of a name from the vocabulary', async () => {
    expect(await readColumns([...'Zoe\'s'], ['Zoë Park'])).toBe('Zoë\'s');
  });

  it('does not choose a vocabulary word over a common word that fits equally well', async () => {
    expect(await readColumns(['b', { a: 0.5, u: 0.5 }, 'r', 'n'], ['burn'])).toBe('barn');
  });
});
