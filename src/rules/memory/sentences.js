const SENTENCE_BOUNDARY_PATTERN = /(?<=[.!?;])(?<!\b(?:Mrs?|Ms|Dr|St)\.)\s+|\s*\n\s*/;

const splitSentences = (text) => text.trim().split(SENTENCE_BOUNDARY_PATTERN).filter(Boolean);

const terminateSentence = (sentence) => (/[.!?;]$/.test(sentence) ? sentence : `${sentence}.`);

export const joinSentences = (sentences) => sentences.map(terminateSentence).join(' ').replace(/;$/, '.');

/** Returns `text` without the sentences for which `predicate` is true. A semicolon also ends a sentence. */
export const removeSentences = (text, predicate) => {
  const sentences = splitSentences(text);
  const keptSentences = sentences.filter((sentence) => !predicate(sentence));
  return keptSentences.length === sentences.length ? text : joinSentences(keptSentences);
};

/** Returns the leading whole sentences of `text` that fit in `maxLength` characters. */
export const truncateSentences = (text, maxLength) => {
  const sentences = splitSentences(text);
  while (joinSentences(sentences).length > maxLength) {
    sentences.pop();
  }
  return joinSentences(sentences);
};
