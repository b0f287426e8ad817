import { dropWhile } from 'es-toolkit';
import { stemmer } from 'stemmer';
import { NON_TOWN_WORDS } from '../../content/wordLists.js';
import { splitWords } from './terms.js';

const SUBJECT_WORDS = new Set(['i', 'im', 'ive', 'my', 'the', 'keeper', 'user', 'she', 'her', 'he', 'his', 'they', 'their']);
const ADVERBS = new Set(['actually', 'also', 'anymore', 'currently', 'just', 'now', 'really', 'recently', 'still', 'very']);
const IGNORED_KEY_WORDS = new Set(['a', 'an', 'the', 'my', 'her', 'his', 'their', 'am', 'is', 'are', 'be', 'has', 'have']);

const NEGATION_PATTERN = /\b(no longer|(does|do|is|am) not|doesnt|dont|isnt) |^used to /;
const NAME_PATTERN = /^(?:(?:is|am) (?:called|named)|(?:first )?name is) (\S+)(?: \S+)?$|^named (\S+)$/;
const AGE_PATTERN = /^(?:is |am |(?:has |have )?turned )(\d+)(?: years old)?$/;
const TOWN_PATTERN = /^(?:has |have |is |am )?(?:(?:lives?|living|resides?|based) in|(?:moved|relocated)(?: house| back)?(?: from .+?)? to) (.+?)(?: (?:and|after|at|because|but|for|from|in|last|near|on|since|this|to|today|with|yesterday)\b.*)?$/;
const HISTORICAL_PATTERN = /\b(\d{4}|years ago|as an?|when|once)\b/;
const FAVOURITE_PATTERN = /^favou?rite (.+?) is (.+)$/;
const LIKE_PATTERN = /^(?:loves?|likes?|enjoys?|adores?|(?:is|am) fond of) (.+)$/;
const DISLIKE_PATTERN = /^(?:hates?|dislikes?|detests?|loathes?|(?:cannot|cant) stand|(?:has |have )?gone off) (.+)$/;

/** Returns `fact` in folded words, without adverbs and without a subject that refers to the user. */
const extractPredicate = (fact, userName) => {
  const words = splitWords(fact).filter((word) => !ADVERBS.has(word));
  return dropWhile(words, (word) => SUBJECT_WORDS.has(word) || word === userName).join(' ');
};

const createKey = (phrase) =>
  phrase
    .split(' ')
    .filter((word) => !IGNORED_KEY_WORDS.has(word))
    .map((word) => stemmer(word === 'called' ? 'named' : word))
    .join(' ');

const parseClaim = (predicate) => {
  const nameMatch = predicate.match(NAME_PATTERN);
  if (nameMatch) {
    return { attribute: 'name', value: nameMatch[1] ?? nameMatch[2] };
  }
  const ageMatch = predicate.match(AGE_PATTERN);
  if (ageMatch) {
    return { attribute: 'age', value: ageMatch[1] };
  }
  const town = predicate.match(TOWN_PATTERN)?.[1];
  if (town && !HISTORICAL_PATTERN.test(predicate) && !NON_TOWN_WORDS.has(town.split(' ')[0])) {
    return { attribute: 'town', value: town };
  }
  const favouriteMatch = predicate.match(FAVOURITE_PATTERN);
  if (favouriteMatch) {
    return { attribute: `favourite ${createKey(favouriteMatch[1])}`, value: createKey(favouriteMatch[2]) };
  }
  const likeMatch = predicate.match(LIKE_PATTERN);
  if (likeMatch) {
    return { attribute: `opinion of ${createKey(likeMatch[1])}`, value: 'like' };
  }
  const dislikeMatch = predicate.match(DISLIKE_PATTERN);
  return dislikeMatch ? { attribute: `opinion of ${createKey(dislikeMatch[1])}`, value: 'dislike' } : null;
};

/**
 * @param {string} fact
 * @param {string} [userName] The user's folded first name, which a model may use as the subject.
 * @returns {{key: string, isNegated: boolean, claim: {attribute: string, value: string} | null}} `key` is equal for
 *   rewordings of one statement and for its negation. `claim` is set when the fact assigns a single-valued attribute
 *   of the user.
 */
export const parseFact = (fact, userName) => {
  const predicate = extractPredicate(fact, userName);
  const affirmativePredicate = predicate.replace(NEGATION_PATTERN, '');
  return {
    key: createKey(affirmativePredicate) || fact,
    isNegated: affirmativePredicate !== predicate,
    claim: parseClaim(affirmativePredicate),
  };
};
