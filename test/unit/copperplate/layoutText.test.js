import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getLineLetters, layoutText, layoutTruncatedText } from '../../../src/copperplate/layoutText.js';
import { lineWidth, mixedText } from './arbitraries.js';

const getLetters = (text, options) => layoutText(text, { width: 2000, ...options }).lines.flatMap(getLineLetters);
const joinLetters = (letters) => letters.map((letter) => letter.text).join('');
const getLineTexts = ({ lines }) => lines.map((line) => line.words.map((word) => joinLetters(word.letters)).join(' '));
const getFallbackTexts = (text) => getLetters(text).filter((letter) => !letter.glyph).map((letter) => letter.text);
const removeInvisible = (text) => text.replace(/[\s\p{Cc}\p{Cf}]/gu, '');

describe('layoutText', () => {
  it('wraps between words', () => {
    expect(getLineTexts(layoutText('smelt salt water since', { width: 200 }))).toEqual(['smelt salt', 'water since']);
  });

  it('wraps after a hyphen', () => {
    expect(getLineTexts(layoutText('a sub-librarian', { width: 170 }))).toEqual(['a sub-', 'librarian']);
  });

  it.each(['\n', '\r\n', ' \n\n\n '])('starts one new line at %j', (separator) => {
    expect(getLineTexts(layoutText(`one${separator}two`, { width: 800 }))).toEqual(['one', 'two']);
  });

  it('uses an 80-point line at the default size', () => {
    expect(layoutText('one\ntwo', { width: 800 }).height).toBeCloseTo(160);
  });

  it('indents only the first line of a paragraph', () => {
    const letters = getLetters('a\nb\n\nc', { isIndented: true });
    expect(letters.map((letter) => letter.x > 0)).toEqual([true, false, true]);
  });

  it('kerns an apostrophe clear of an ascender', () => {
    const [letter, apostrophe] = getLetters('d’');
    expect(apostrophe.x).toBeGreaterThan(letter.width + 5);
  });

  it('has no lines for blank text', () => {
    expect(layoutText(' \n\u200b', { width: 800 }).lines).toEqual([]);
  });

  it('puts one letter on each line when the width is 0', () => {
    expect(getLineTexts(layoutText('ab c', { width: 0 }))).toEqual(['a', 'b', 'c']);
  });

  it('keeps every visible character of any text, in order', () => {
    const anyText = fc.oneof(mixedText, fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }));
    fc.assert(fc.property(anyText, lineWidth, (text, width) => {
      expect(removeInvisible(joinLetters(getLetters(text, { width })))).toBe(removeInvisible(text.normalize('NFC')));
    }));
  });

  it('keeps every line within the width', () => {
    fc.assert(fc.property(mixedText, lineWidth, (text, width) => {
      expect(layoutText(text, { width }).lines.filter((line) => line.width > width + 1e-6)).toEqual([]);
    }));
  });
});

describe('fallback type', () => {
  it('is used only for the characters that have no traced glyph', () => {
    expect(getFallbackTexts('Zoë +£5 @ Łódź 李')).toEqual(['李']);
  });

  it('is not used for a decomposed accent', () => {
    expect(getFallbackTexts('Zoe\u0308 Vie\u0323\u0302t')).toEqual([]);
  });

  it.each(['👩🏽‍🚀', '🇵🇱', '1️⃣', 'مرحبا', 'नमस्ते'])('keeps %s in one run', (text) => {
    expect(getFallbackTexts(`a ${text} b`)).toEqual([text]);
  });

  it('orders right-to-left words from the right', () => {
    const letters = getLetters('a שלום, עולם.').toSorted((first, second) => first.x - second.x);
    expect(letters.map((letter) => letter.text)).toEqual(['a', 'עולם', ',', 'שלום', '.']);
  });

  it('does not start a line with ideographic punctuation', () => {
    expect(getLineTexts(layoutText('你好世。', { width: 90 }))).toEqual(['你 好', '世。']);
  });
});

describe('layoutTruncatedText', () => {
  it('leaves text that fits unchanged', () => {
    expect(getLineTexts(layoutTruncatedText('Well met.', { width: 400, maxLines: 1 }))).toEqual(['Well met.']);
  });

  it('ends any overflowing text with an ellipsis', () => {
    fc.assert(fc.property(mixedText, lineWidth, (text, width) => {
      const layout = layoutTruncatedText(`${text}\na\nb\nc`, { width, maxLines: 2 });
      expect(getLineTexts(layout).at(-1)).toMatch(/…$/);
    }));
  });
});
