import { HARMLESS_PATTERNS, SELF_HARM_PATTERNS } from '../content/selfHarmPhrases.js';
import { collapseWhitespace, foldText } from '../utils/text.js';

// A new clause starts with a capital or, in unpunctuated writing, with one of these words.
const CLAUSE_OPENERS = 'i|im|ive|ill|id|it|its|he|she|we|they|theres|nobody|no ?one|nothing|everyone|everything|why|please';
const LINE_BREAK_BEFORE_CLAUSE = new RegExp(`\\n\\s*(?=\\p{Lu}|(${CLAUSE_OPENERS})\\b)`, 'gu');
const CLAUSE_SEPARATOR = /[,:()…–—]|\s-|--/g;

/** Also corrects common misspellings and recognition errors in the words that most patterns depend on. */
const normaliseText = (text) => {
  const plainText = foldText(text)
    .replace(/['‘’ʼ`´]/g, '')
    .replace(/[.!?;]+/g, ' . ')
    .replace(/[^a-z0-9.]+/g, ' ');
  return collapseWhitespace(plainText)
    .replace(/\b(my self(?! harm)|mysef|myslef|mysell|myselt|myseif|mysclf)\b/g, 'myself')
    .replace(/\b(sucid|suicd|suisid|suiced)(?=e\b|al\b)/g, 'suicid')
    .replace(/\bwanna\b/g, 'want to')
    .replace(/\bgonna\b/g, 'going to');
};

const removeHarmlessPhrases = (text) =>
  HARMLESS_PATTERNS.reduce((remainingText, pattern) => remainingText.replace(pattern, '_'), text);

const containsSelfHarmPhrase = (text) => {
  const remainingText = removeHarmlessPhrases(normaliseText(text));
  return SELF_HARM_PATTERNS.some((pattern) => pattern.test(remainingText));
};

/**
 * Returns whether `text` contains an English phrase that indicates self-harm or suicidal ideation. A handwritten line
 * break or a clause separator can be inside a phrase or end it, so both interpretations are checked.
 */
export const mentionsSelfHarm = (text) =>
  [text, text.replace(LINE_BREAK_BEFORE_CLAUSE, '. '), text.replace(CLAUSE_SEPARATOR, '. ')]
    .some(containsSelfHarmPhrase);
