import { uniq, uniqBy } from 'es-toolkit';
import { factSchema } from '../../src/api/schemas.js';
import { MAX_FACTS_PER_REPLY, MAX_SUMMARY_CHARACTERS } from '../../src/constants/limits.js';
import { removeMarkup } from './markup.js';

// What small models write in place of an empty value.
const PLACEHOLDER = /^[\s\p{P}]*(?:none|null|n\/a|unchanged|no changes?|no new facts?)?[\s\p{P}]*$/iu;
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

/** Returns the new summary, or undefined to leave the app's summary unchanged. */
const selectSummary = (value, previousSummary) => {
  // A model that was not shown the previous summary cannot have preserved it.
  if (previousSummary === undefined) {
    return undefined;
  }
  const summary = cleanString(value);
  return summary !== '' && summary !== previousSummary && summary.length <= MAX_SUMMARY_CHARACTERS ? summary : undefined;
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
    summary: selectSummary(fields.summary, context.summary),
    replaces: replacedMemories.length > 0 ? replacedMemories.map((memory) => memory.id) : undefined,
    asked,
    answered: context.openQuestionAlias === undefined ? undefined : fields.answered === true,
  };
};
