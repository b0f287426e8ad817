import { intersection, uniq } from 'es-toolkit';
import { stemmer } from 'stemmer';
import { MAX_SUMMARY_CHARACTERS } from '../../src/constants/limits.js';
import { DAY_WORDS, PEOPLE, PETS } from './extractFacts.js';

// Each pattern captures the fact's subject. The last one matches any fact.
const FACT_PATTERNS = {
  name: /^Is (?:called|named) (.+)/,
  pet: new RegExp(`^Has an? (?:${PETS}) (?:called|named) (.+)`),
  person: new RegExp(`^Has an? (?:${PEOPLE}) (?:called|named) (.+)`),
  journey: /^Has an? (\w+) to catch/,
  event: new RegExp(`^Has an? (.+?) (?:at \\d.*|${DAY_WORDS})$`, 'i'),
  plan: new RegExp(`^Is (\\w+ing .+?) (?:at \\d.*|${DAY_WORDS})$`, 'i'),
  home: /^Lives in (.+)/,
  work: /^Works (.+)/,
  like: /^(?:Loves|Likes|Enjoys|Adores) (.+)/,
  dislike: /^(?:Hates|Dislikes) (.+)/,
  absence: /^Misses (.+)/,
  other: /^(.*)/,
};
const SUMMARY_FACT_TYPES = ['name', 'person', 'pet', 'home', 'work'];
const SECOND_PERSON_WORDS = { is: 'are', has: 'have', was: 'were', does: 'do', goes: 'go', misses: 'miss', studies: 'study', teaches: 'teach' };
const STOP_WORDS = new Set('the and but has have had was were are for with who what how that this their them they you your called named about not very today tomorrow did does now like love'.split(' '));

/** Returns `{ type, subject }`, such as `{ type: 'home', subject: 'York' }` for "Lives in York". */
export const classifyFact = (fact) => {
  const [type, pattern] = Object.entries(FACT_PATTERNS).find(([, candidate]) => candidate.test(fact));
  return { type, subject: fact.match(pattern)[1].replace(/\btheir\b/g, 'your') };
};

/** Two different facts with the same key cannot both be true. */
export const getConflictKey = (fact) => {
  const { type, subject } = classifyFact(fact);
  if (type === 'like' || type === 'dislike') {
    return `opinion of ${subject.toLowerCase()}`;
  }
  if (type === 'work') {
    return subject.startsWith('as ') ? 'occupation' : 'employer';
  }
  return type === 'name' || type === 'home' ? type : fact.toLowerCase();
};

/** Converts "Lives in York" to "you live in York". */
export const convertToSecondPerson = (fact) => {
  const [firstWord, ...otherWords] = fact.replace(/[.!?]/g, '').split(' ');
  const verb = firstWord.toLowerCase();
  const secondPersonVerb = Object.hasOwn(SECOND_PERSON_WORDS, verb) ? SECOND_PERSON_WORDS[verb] : verb.replace(/s$/, '');
  return ['you', secondPersonVerb, ...otherWords].join(' ').replace(/\btheir\b/g, 'your').replace(/\bthem\b/g, 'you');
};

const getKeywordStems = (text) =>
  uniq((text.toLowerCase().match(/\p{L}{3,}/gu) ?? []).filter((word) => !STOP_WORDS.has(word)).map(stemmer));

export const countSharedKeywords = (firstText, secondText) =>
  intersection(getKeywordStems(firstText), getKeywordStems(secondText)).length;

/** Returns `summary` with the lasting `facts` in place of what they contradict, or undefined if it is unchanged. */
export const updateSummary = (summary, facts) => {
  const conflictKeys = facts.map(getConflictKey);
  const lastingFacts = facts.filter((fact) => SUMMARY_FACT_TYPES.includes(classifyFact(fact).type));
  const retainedSentences = summary
    .split(/(?<=\.)\s+/)
    .filter((sentence) => sentence !== '' && !conflictKeys.includes(getConflictKey(sentence.replace(/\.$/, ''))));
  const updatedSummary = [...retainedSentences, ...lastingFacts.map((fact) => `${fact}.`)].join(' ');
  return updatedSummary === summary || updatedSummary.length > MAX_SUMMARY_CHARACTERS ? undefined : updatedSummary;
};
