import { INCANTATIONS } from '../../src/content/incantations.js';
import { collapseWhitespace, splitLines } from '../../src/utils/text.js';

// Handwritten lines break wherever the paper ends and often have no punctuation, so the words decide where a
// sentence ends.

const UNFINISHED_ENDING = /(?:,|\b(?:a|an|the|my|our|your|i|we|i'm|i've|am|is|are|was|were|have|has|had|got|to|in|on|at|as|of|for|with|from|about|and|but|or|so|that|if|when|because|called|named|next|not|don't|love|like|hate|miss|very|really|wish))$/i;
const SENTENCE_OPENING = /^(?:i|my|we|the|it|he|she|they|there|tell|what|who|why|how|where|are you|do you|hello|thank|found|went|saw|felt|feeling|made)\b/i;
const CAPITALISED_OPENING = /^\p{Lu}\p{Ll}/u;
const SPELL_WORDS = INCANTATIONS.map(({ word }) => word);
const CLAUSE_BOUNDARY = /(?<=[.!?;])\s+|(?:,? (?:and|but|so)|,) (?=(?:i|my|we)\b)/i;

const checkStartsSentence = (previousLine, line) =>
  !UNFINISHED_ENDING.test(previousLine)
  && (SENTENCE_OPENING.test(line) || CAPITALISED_OPENING.test(line) || SPELL_WORDS.includes(line.toLowerCase()));

/** Splits a page into sentences and independent clauses, each on one line. */
export const splitSentences = (pageText) => {
  const lines = splitLines(pageText.replaceAll('’', '\'')).map(collapseWhitespace).filter(Boolean);
  const passages = [];
  for (const [index, line] of lines.entries()) {
    const isNewSentence = index === 0 || checkStartsSentence(lines[index - 1], line);
    passages.push(isNewSentence ? line : `${passages.pop()} ${line}`);
  }
  return passages.flatMap((passage) => passage.split(CLAUSE_BOUNDARY));
};
