import { capitalize, partition, uniq } from 'es-toolkit';
import { MAX_FACT_CHARACTERS } from '../../src/constants/limits.js';

export const PETS = 'cat|kitten|dog|puppy|rabbit|hamster|parrot|horse|tortoise|goldfish';
export const PEOPLE = 'sister|brother|mother|mum|mom|father|dad|wife|husband|partner|girlfriend|boyfriend|daughter|son|best friend|friend|grandmother|grandma|gran|grandfather|grandpa|aunt|uncle|cousin|niece|nephew|boss|neighbou?r|flatmate|colleague';
const WEEKDAYS = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
const MONTHS = '(?:january|february|march|april|may|june|july|august|september|october|november|december)';
export const DAY_WORDS = `tomorrow|tonight|(?:on |this |next )?${WEEKDAYS}|(?:this|next) (?:weekend|week|month)|in \\w+ (?:days|weeks)|on (?:the )?\\d+\\w* (?:of )?${MONTHS}|on ${MONTHS} \\d+\\w*`;

const RELATIONS = `${PEOPLE}|${PETS}`;
const WHEN = `(?:at [\\d:.]+ ?(?:am|pm)? )?(?:${DAY_WORDS})`;
const OCCUPATIONS = 'nurse|doctor|teacher|student|engineer|developer|programmer|designer|writer|librarian|chef|baker|artist|lawyer|accountant|driver|farmer|gardener|musician|scientist|vet|midwife|architect|plumber|electrician';
const NAME = '(?!(?:not|the|an?|and|back|later|when|if)\\b)[\\p{L}-]+';
// Up to five words, ending before punctuation or a word that starts a qualification.
const PHRASE = '(?!(?:it|you|myself|my life|everything|that|this|him|her|them|how|when|what)\\b)[\\p{L}\\d\'-]+(?: [\\p{L}\\d\'-]+){0,4}?(?=[^\\p{L}\\d\' -]|$| (?:and|but|so|because|with|now|any ?more|these days|very|a lot|too|again|today|yesterday|sometimes|last|this|next|since|for|i)\\b)';
const HYPOTHETICAL = /\?$|\b(?:if|wish|dreamt|dreamed|pretend|suppose) (?:that )?(?:i|we|my)\b/i;
const THIRD_PERSON_WORDS = { my: 'their', our: 'their', me: 'them', myself: 'themselves' };

const formatName = (text) => text.replace(/\p{L}+/gu, capitalize);

/** Keeps the writer's capitals unless all letters are capitals, and converts the first person to the third. */
const formatPhrase = (text) =>
  (text === text.toUpperCase() ? text.toLowerCase() : text)
    .replace(/\b(?:my|our|me|myself)\b/gi, (word) => THIRD_PERSON_WORDS[word.toLowerCase()])
    .replace(new RegExp(`\\b${WEEKDAYS}\\b`, 'gi'), capitalize);

const addArticle = (noun) => `${/^[aeiou]/i.test(noun) ? 'an' : 'a'} ${formatPhrase(noun)}`;

const describeRelation = (relation, name) => `Has ${addArticle(relation.toLowerCase())} called ${formatName(name)}`;

const describeEvent = (event, when) => `Has ${addArticle(event)} ${formatPhrase(when)}`;

const createRule = (source, createFact, flags = 'iu') => ({ pattern: new RegExp(`\\b${source}`, flags), createFact });

// In order of importance: only the first few facts of a page are kept.
const RULES = [
  createRule(`(?:my name is|my name's|i(?: am|'m) called|(?:^|you can |you may )call me) (${NAME})`, (name) => `Is called ${formatName(name)}`),
  createRule(`my (?:\\w+ )?(${RELATIONS})(?: is called| is named|'?s name is) (${NAME})`, describeRelation),
  createRule(`an? (?:\\w+ )?(${RELATIONS}),? (?:called|named) (${NAME})`, describeRelation),
  createRule(`[Mm]y (?:\\w+ )??(${RELATIONS}),? (\\p{Lu}\\p{Ll}+)`, describeRelation, 'u'),
  createRule(`(?:i|we)(?: have|'ve)(?: got)? (?:an?|my|our|the) ([\\p{L}' ]{2,40}?) (${WHEN})\\b`, describeEvent),
  createRule(`(?:my|our|the) ([\\p{L}' ]{2,40}?) (?:is|starts) (${WHEN})\\b`, describeEvent),
  createRule(`(bus|train|flight|ferry|coach) leaves (${WHEN})\\b`, (vehicle, when) => describeEvent(`${vehicle.toLowerCase()} to catch`, when)),
  createRule(`(?:i am|i'm|we are|we're) ((?:going|flying|travelling|visiting|meeting|seeing|starting|moving|running) [\\p{L}' ]{2,40}? (?:${WHEN}))\\b`, (plan) => `Is ${formatPhrase(plan)}`),
  createRule(`(?:i|we)(?: have|'ve| am|'m)?(?: just| now| finally| recently)? (?:live in|living in|moved(?: back)? to) (${PHRASE})`, (home) => `Lives in ${/^(?:an?|the|my) /i.test(home) ? formatPhrase(home) : formatName(home)}`),
  createRule(`(?:i(?: now)? work|new job) ((?:as|at|in|for) ${PHRASE})`, (job) => `Works ${formatPhrase(job)}`),
  createRule(`i(?: am|'m)(?: now)? (an? (?:\\w+ )?(?:${OCCUPATIONS}))\\b`, (job) => `Works as ${formatPhrase(job)}`),
  createRule(`i(?: really| still| do| now)? (love|like|enjoy|adore|hate|dislike) (${PHRASE})`, (verb, object) => `${capitalize(verb)}s ${formatPhrase(object)}`),
  createRule(`i (?:(?:don'?t|do not|no longer) (?:like|love|enjoy)|can(?:'t|not) stand) (${PHRASE})`, (object) => `Dislikes ${formatPhrase(object)}`),
  createRule(`my favou?rite \\w+ is (${PHRASE})`, (object) => `Loves ${formatPhrase(object)}`),
  createRule(`my (${RELATIONS})(?: \\p{L}+)? ((?:keeps|lives|works|plays|loves|hates|teaches|studies|grows|runs) ${PHRASE})`, (relation, activity) => `Has ${addArticle(relation)} who ${formatPhrase(activity)}`),
  createRule(`i(?: am|'m) ((?:learning|studying|reading|training for|afraid of|allergic to) ${PHRASE}|\\d+ years old|vegetarian|vegan)`, (state) => `Is ${formatPhrase(state)}`),
  createRule(`i (play|collect|grow|keep(?! \\w+ing\\b)) (${PHRASE})`, (verb, object) => `${capitalize(verb)}s ${formatPhrase(object)}`),
  createRule(`i(?: still| really)? miss (${PHRASE})`, (object) => `Misses ${formatPhrase(object)}`),
  createRule(`(?:i|we) (walked to|visited) (${PHRASE})`, (verb, object) => `${capitalize(verb)} ${formatPhrase(object)}`),
];

const DEATH_RULE = createRule(
  `my (?:\\w+ )?(${RELATIONS})(?: (?!has |just )(\\p{L}+))?(?: has)?(?: just)? (?:died|passed away)`,
  (relation, name = '') => `Lost their ${relation.toLowerCase()} ${formatName(name)}`.trim(),
);

const applyRule = ({ pattern, createFact }, statements) =>
  statements
    .map((statement) => statement.match(pattern))
    .filter(Boolean)
    .map((match) => createFact(...match.slice(1)));

/** Returns the facts that `sentences` state, most important first, as third-person statements without a subject. */
export const extractFacts = (sentences) => {
  const statements = sentences.filter((sentence) => !HYPOTHETICAL.test(sentence));
  const [deaths, otherStatements] = partition(statements, (statement) => DEATH_RULE.pattern.test(statement));
  const facts = [...applyRule(DEATH_RULE, deaths), ...RULES.flatMap((rule) => applyRule(rule, otherStatements))];
  return uniq(facts).filter((fact) => fact.length <= MAX_FACT_CHARACTERS);
};
