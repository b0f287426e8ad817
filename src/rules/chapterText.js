const INSCRIPTION_PREFIX = '> ';

/** Text between a pair of underscores is italic. */
const parseSpans = (text) =>
  text
    .split('_')
    .map((spanText, index) => ({ text: spanText, isItalic: index % 2 === 1 }))
    .filter((span) => span.text !== '');

const parseParagraph = (text) => {
  const isInscription = text.startsWith(INSCRIPTION_PREFIX);
  return { isInscription, spans: parseSpans(isInscription ? text.slice(INSCRIPTION_PREFIX.length) : text) };
};

/** Splits a passage's `text` at blank lines into `{ isInscription, spans: { text, isItalic }[] }` paragraphs. */
export const parsePassage = (text) =>
  text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '')
    .map(parseParagraph);

/** Splits `spans` into the first character and one span for each following word, with its trailing space. */
export const splitInitial = ([firstSpan, ...otherSpans]) => ({
  initial: firstSpan.text[0],
  words: [{ ...firstSpan, text: firstSpan.text.slice(1) }, ...otherSpans]
    .flatMap((span) => (span.text.match(/\S+ ?| /g) ?? []).map((text) => ({ ...span, text }))),
});
