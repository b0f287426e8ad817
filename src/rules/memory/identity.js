import { sortBy, uniqBy } from 'es-toolkit';
import { MAX_SUMMARY_CHARACTERS } from '../../constants/limits.js';
import { CLOSE_RELATIONSHIP_WORDS, OTHER_RELATIONSHIP_WORDS } from '../../content/wordLists.js';
import { memoizeByObject } from '../../utils/memoizeByObject.js';
import { foldText } from '../../utils/text.js';
import { mentionsDate } from './eventDate.js';
import { extractNames } from './extractNames.js';
import { parseFact } from './parseFact.js';
import { splitWords } from './terms.js';

// An identity memory gives the name of the user or of someone close to them.

export const MAX_IDENTITY_CHARACTERS = MAX_SUMMARY_CHARACTERS / 2;
const SEPARATOR_LENGTH = '. '.length;
const PRIORITY = { user: 0, closeRelationship: 1, otherRelationship: 2 };
const LINKING_WORDS = new Set([
  'a',
  'the',
  'is',
  'are',
  'my',
  'her',
  'his',
  'their',
  'keeper',
  'user',
  'best',
  'older',
  'younger',
]);
const NAMING_WORDS = new Set(['called', 'named', 'name']);

/** Returns the folded name beside a relationship word: "sister Clara", "a son named Tom", "Ivy is her niece". */
const findRelatedName = (fact, words, relationshipWords) => {
  const index = words.findIndex((word) => relationshipWords.has(word));
  if (index === -1) {
    return undefined;
  }
  const isIntroduction = NAMING_WORDS.has(words[index + 1]);
  const nextWord = words[index + (isIntroduction ? 2 : 1)];
  if (isIntroduction && nextWord === words.at(-1)) {
    return nextWord;
  }
  const names = extractNames(fact).map(foldText);
  return [nextWord, words[index - 1]].find((word) => names.includes(word));
};

/** Returns `{name, priority}` for an identity memory and null for any other. `name` is folded. */
export const getIdentity = memoizeByObject(({ fact }) => {
  const words = splitWords(fact).filter((word) => !LINKING_WORDS.has(word));
  if (words.some((word) => NAMING_WORDS.has(word))) {
    const { claim, isNegated } = parseFact(fact);
    if (claim?.attribute === 'name' && !isNegated) {
      return { name: claim.value, priority: PRIORITY.user };
    }
  }
  const closeName = findRelatedName(fact, words, CLOSE_RELATIONSHIP_WORDS);
  if (closeName) {
    return { name: closeName, priority: PRIORITY.closeRelationship };
  }
  const otherName = findRelatedName(fact, words, OTHER_RELATIONSHIP_WORDS);
  return otherName ? { name: otherName, priority: PRIORITY.otherRelationship } : null;
});

export const findUserName = (memories) =>
  memories.map(getIdentity).findLast((identity) => identity?.priority === PRIORITY.user)?.name;

/**
 * Returns one identity memory per person, in the order of `memories`, within MAX_IDENTITY_CHARACTERS. The user takes
 * precedence, then close relationships; within those, undated facts and then newer ones.
 */
export const selectIdentityMemories = (memories) => {
  const candidates = sortBy(memories.filter(getIdentity).reverse(), [
    (memory) => getIdentity(memory).priority,
    (memory) => Number(mentionsDate(memory.fact)),
  ]);
  const selectedMemories = new Set();
  let characterCount = 0;
  for (const memory of uniqBy(candidates, (candidate) => getIdentity(candidate).name)) {
    const length = memory.fact.length + SEPARATOR_LENGTH;
    if (characterCount + length <= MAX_IDENTITY_CHARACTERS) {
      selectedMemories.add(memory);
      characterCount += length;
    }
  }
  return memories.filter((memory) => selectedMemories.has(memory));
};
