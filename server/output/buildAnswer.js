import { uniq, uniqBy } from 'es-toolkit';
import { factSchema } from '../../src/api/schemas.js';
import { MAX_FACTS_PER_REPLY, MAX_SUMMARY_CHARACTERS } from '../../src/constants/limits.js';
import { removeMarkup } from './markup.js';

// What small models write in place of an empty value.
const PLACEHOLDER = /^[\s\p{P}]*(?:none|null|n\/a|unchanged|no changes?|no new facts?)?[\s\p{P}]*$/iu;
const INTRODUCED_NAME = /\b(?:called|named|name is) (\p{Lu}\p{L}+)/u;
const QUESTION_MARK = /[?？؟]/;

const cleanString = (value) => {
  const text = typeof value === 'string' ? removeMarkup(value) : '';
  return PLACEHOLDER.test(text) ? '' : text;
};

const getArray = (value) => (Array.isArray(value) ? value : []);

/** An overlong fact is dropped rather than cut, because part of a fact can be false. */
const selectFacts = (value) => {
  const validFacts = getArray(value).map(cleanString).filter((fact) => factSchema.safeParse(fact).success);
  return uniqBy(validFacts, (fact) => fact.toLowerCase()).slice(0, MAX_FACTS_PER_REPLY);
};

/** Returns the sentences of `previousSummary` that introduce a name which is in none of `currentTexts`. */
const findDroppedNameSentences = (previousSummary, currentTexts) =>
  previousSummary.split(/(?<=[.!?])\s+/).filter((sentence) => {
    const name = sentence.match(INTRODUCED_NAME)?.[1];
    return name !== undefined && !currentTexts.some((text) => text.includes(name));
  });

/** Returns the new summary, or undefined to leave the app's summary unchanged. */
const selectSummary = (value, previousSummary, replacedMemories) => {
  const modelSummary = cleanString(value);
  // A model that was not shown the previous summary cannot have preserved it.
  if (modelSummary === '' || previousSummary === undefined) {
    return undefined;
  }
  const replacedFacts = replacedMemories.map((memory) => memory.fact);
  const restoredSentences = findDroppedNameSentences(previousSummary, [modelSummary, ...replacedFacts]);
  const summary = [...restoredSentences, modelSummary].join(' ');
  return summary === previousSummary || summary.length > MAX_SUMMARY_CHARACTERS ? undefined : summary;
};

/**
 * Converts the model's `fields` to a wire answer. `context` is what the prompt showed the model. A malformed field
 * is dropped alone, so it never costs the reply text.
 */
export const buildAnswer = (kind, fields, context) => {
  const findMemory = (alias) => context.memories.find((memory) => memory.alias === alias);
  const asked = QUESTION_MARK.test(fields.text) ? findMemory(fields.asked)?.id : undefined;
  if (kind !== 'reply') {
    return { text: fields.text, facts: [], asked };
  }

  const facts = selectFacts(fields.facts);
  // Without a new fact, a replacement would lose both the old version and the new one.
  const replacedAliases = facts.length > 0 ? uniq(getArray(fields.replaces)) : [];
  const replacedMemories = replacedAliases.map(findMemory).filter(Boolean).slice(0, MAX_FACTS_PER_REPLY);
  return {
    text: fields.text,
    facts,
    summary: selectSummary(fields.summary, context.summary, replacedMemories),
    replaces: replacedMemories.length > 0 ? replacedMemories.map((memory) => memory.id) : undefined,
    asked,
    answered: context.openQuestionAlias === undefined ? undefined : fields.answered === true,
  };
};
