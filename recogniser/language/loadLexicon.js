import { createYielder } from '../createYielder.js';
import { createPrefixIndex } from './prefixIndex.js';
import { createSpellingModel } from './spellingModel.js';
import { WORD_LIST_CHUNKS } from './wordList.js';

/** Parses the bundled word list in time slices. */
export const loadLexicon = async () => {
  const yieldIfDue = createYielder();
  const wordIndex = createPrefixIndex();
  const spellingModel = createSpellingModel();
  const names = new Set();
  for (const chunk of WORD_LIST_CHUNKS) {
    const fields = chunk.split(' ');
    for (let index = 0; index < fields.length; index += 2) {
      const word = fields[index].toLowerCase();
      wordIndex.addWord(word, Number(fields[index + 1]));
      spellingModel.addWord(word);
      if (word !== fields[index]) {
        names.add(word);
      }
    }
    await yieldIfDue();
  }
  return { wordIndex, spellingModel, names, totalCount: wordIndex.getPrefixWeight(wordIndex.getEmptyPrefix()) };
};
