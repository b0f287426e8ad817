import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parsePassage, splitInitial } from '../../../src/rules/chapterText.js';

const getPlainText = (paragraph) => paragraph.spans.map((span) => span.text).join('');

describe('parsePassage', () => {
  it('marks text between underscores as italic', () => {
    expect(parsePassage('under the _Gazette_.')[0].spans).toEqual([
      { text: 'under the ', isItalic: false },
      { text: 'Gazette', isItalic: true },
      { text: '.', isItalic: false },
    ]);
  });

  it('parses a paragraph that starts with "> " as an inscription', () => {
    expect(parsePassage('  > Gone over.')).toEqual([
      { isInscription: true, spans: [{ text: 'Gone over.', isItalic: false }] },
    ]);
  });

  it('recovers the paragraphs of wrapped, indented source text', () => {
    const wordsArbitrary = fc.array(fc.stringMatching(/^[a-z]{1,8}$/), { minLength: 1 });
    fc.assert(fc.property(fc.array(wordsArbitrary), (paragraphs) => {
      const source = paragraphs.map((words) => `\n    ${words.join('\n    ')}`).join('\n');
      expect(parsePassage(source).map(getPlainText)).toEqual(paragraphs.map((words) => words.join(' ')));
    }));
  });
});

describe('splitInitial', () => {
  it('preserves the text of the paragraph', () => {
    fc.assert(fc.property(fc.stringMatching(/^[A-Z][a-z _,]{0,40}$/), (text) => {
      const [paragraph] = parsePassage(text);
      const { initial, words } = splitInitial(paragraph.spans);
      expect(initial + getPlainText({ spans: words })).toBe(getPlainText(paragraph));
    }));
  });
});
