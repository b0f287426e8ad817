import { intersection } from 'es-toolkit';
import { MAX_SUMMARY_CHARACTERS } from '../../src/constants/limits.js';
import { removeSentences } from '../../src/rules/memory/sentences.js';
import { extractKeyTerms } from '../../src/rules/memory/terms.js';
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
  absence: /^(?:Misses|Lost) (.+)/,
  other: /^(.*)/,
};
const DEATH_FACT = new RegExp(`^Lost their (${PEOPLE}|${PETS})(?: (\\p{L}+))?$`, 'u');
const CASUAL_FACT_TYPES = ['pet', 'person', 'home', 'work', 'like', 'dislike', 'other'];
const SUMMARY_FACT_TYPES = ['name', 'person', 'pet', 'home', 'work'];
const SECOND_PERSON_WORDS = { is: 'are', has: 'have', was: 'were', does: 'do', goes: 'go', misses: 'miss', studies: 'study', teaches: 'teach' };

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

/** Returns whether `newFact` repeats `oldFact` or makes it untrue. */
export const checkSupersedes = (newFact, oldFact) => {
  const death = newFact.match(DEATH_FACT);
  if (death) {
    const [, relation, name = ''] = death;
    return new RegExp(`^Has an? ${relation} .*${name}`).test(oldFact);
  }
  return getConflictKey(newFact) === getConflictKey(oldFact);
};

/** Returns whether `fact` can be brought up unprompted on any day: it is not dated, sad or just the user's name. */
export const checkIsCasual = (fact) => CASUAL_FACT_TYPES.includes(classifyFact(fact).type);

/** Converts "Lives in York" to "you live in York". */
export const convertToSecondPerson = (fact) => {
  const [firstWord, ...otherWords] = fact.replace(/[.!?]/g, '').split(' ');
  const verb = firstWord.toLowerCase();
  const secondPersonVerb = Object.hasOwn(SECOND_PERSON_WORDS, verb) ? SECOND_PERSON_WORDS[verb] : verb.replace(/s$/, '');
  return ['you', secondPersonVerb, ...otherWords].join(' ').replace(/\btheir\b/g, 'your').replace(/\bthem\b/g, 'you');
};

export const countSharedKeywords = (firstText, secondText) =>
  intersection(extractKeyTerms(firstText), extractKeyTerms(secondText)).length;

/** Returns `summary` with the lasting `facts` in place of what they contradict, or undefined if it is unchanged. */
export const updateSummary = (summary, facts) => {
  const checkSuperseded = (sentence) => facts.some((fact) => checkSupersedes(fact, sentence.replace(/\.$/, '')));
  const lastingFacts = facts.filter((fact) => SUMMARY_FACT_TYPES.includes(classifyFact(fact).type));
  const newSentences = lastingFacts.map((fact) => `${fact}.`);
  const updatedSummary = [removeSentences(summary, checkSuperseded), ...newSentences].join(' ').trim();
  return updatedSummary === summary || updatedSummary.length > MAX_SUMMARY_CHARACTERS ? undefined : updatedSummary;
};
