import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSearchIndex } from '../../../src/rules/archive/createSearchIndex.js';
import { buildExcerpt, splitAtMatches } from '../../../src/rules/archive/excerpt.js';
import { listTokens } from '../../../src/rules/archive/searchTerms.js';

const findTexts = (texts, query) => {
  const index = createSearchIndex();
  texts.forEach((text) => index.addItem(text, text));
  return index.findItems(query);
};

const listMatches = (text, query) =>
  splitAtMatches(text, query).filter(({ isMatch }) => isMatch).map((segment) => segment.text);

test.each([
  ['cafe', 'Żółć café 李 🙂'],
  ['zolc', 'Żółć café 李 🙂'],
  ['  CAFÉ ', 'the cafe'],
  ['café', 'cafe\u0301'],
  ['ΑΘΗΝΑ', 'Αθήνα'],
  ['ΚΟΣ', 'κόσμος'],
  ['еж', 'Ёж'],
  ['чай', 'чаи\u0306'],
  ['李', '今天李白来了'],
  ['🙂', 'glad🙂today'],
  ['❤️', 'I ❤ tea'],
  ['harb', 'the harbour'],
  ['dont', 'I don’t know'],
  ['sister', 'my sister\'s bees'],
  ['bees sister', 'my sister keeps bees'],
  ['constructor', 'a constructor (a+b)*'],
])('query %j matches %j exactly', (query, text) => {
  expect(findTexts([text, 'unrelated'], query)).toEqual({ exactItems: [text], nearItems: [] });
});

test.each(['harbovr', 'harbor', 'harbouur', 'narbour', 'harbovrs'])('"harbour" nearly matches %j', (text) => {
  expect(findTexts([text], 'harbour')).toEqual({ exactItems: [], nearItems: [text] });
});

test.each([
  ['harbour', 'hardovr'],
  ['cat', 'cot'],
  ['sister honey', 'my sister'],
  ['?!', 'what?!'],
])('query %j does not match %j', (query, text) => {
  expect(findTexts([text], query)).toEqual({ exactItems: [], nearItems: [] });
});

test('one nearly matching term makes the whole match near', () => {
  expect(findTexts(['my sistor keeps bees'], 'sister bees').nearItems).toHaveLength(1);
});

test('a word with any one letter misread is found', () => {
  const letterArbitrary = fc.stringMatching(/^[a-z]?$/);
  fc.assert(fc.property(fc.stringMatching(/^[a-z]{4,12}$/), fc.nat(), letterArbitrary, (word, offset, letter) => {
    const index = offset % word.length;
    const misreadWord = word.slice(0, index) + letter + word.slice(index + 1);
    expect(Object.values(findTexts([misreadWord], word)).flat()).toEqual([misreadWord]);
  }));
});

test('any text is found by each of its own tokens', () => {
  fc.assert(fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    for (const { start, end } of listTokens(text)) {
      expect(findTexts([text], text.slice(start, end)).exactItems).toEqual([text]);
    }
  }));
});

test('segments join to the original text', () => {
  fc.assert(fc.property(fc.string({ unit: 'grapheme' }), fc.nat(10), (text, queryLength) => {
    expect(splitAtMatches(text, text.slice(0, queryLength)).map((segment) => segment.text).join('')).toBe(text);
  }));
});

test('a highlight covers the original characters when folding changes the length', () => {
  expect(listMatches('Straße cafe\u0301 Żółć', 'zolc cafe')).toEqual(['cafe\u0301', 'Żółć']);
});

test('a near match is not highlighted beside an exact one', () => {
  expect(listMatches('cake at the café', 'cafe')).toEqual(['café']);
});

test('an excerpt starts shortly before the match', () => {
  const text = `${'before '.repeat(100)}harbour${' after'.repeat(100)}`;
  expect(buildExcerpt(text, 'harbour', 15)).toMatch(/^…before before harbour after.*…$/);
});

test('a text that fits is not cut before the match', () => {
  expect(buildExcerpt('I walked to the harbour', 'harbour', 15)).toBe('I walked to the harbour');
});
