import { MAX_TRUST_LEVEL } from '../../src/constants/limits.js';
import { CORRESPONDENT_NAME, getBackstory } from '../../src/content/story.js';
import { mentionsFact } from '../../src/rules/memory/mentionsFact.js';

const MEMORY_CLAIM = /(?<=\b(?:you (?:once )?(?:told me|mentioned|said|wrote|spoke of)|I (?:remember|recall)) )[^.,;!?]+/gi;
const MID_SENTENCE_NAME = /(?<=[\p{Ll},:] ["“]?)\p{Lu}\p{Ll}+/gu;
const STORY_TEXT = [CORRESPONDENT_NAME, ...getBackstory(MAX_TRUST_LEVEL)].join(' ');

/**
 * Returns the facts, claimed memories and names in `answer` that `diaryText` does not support. It compares words,
 * so a loose paraphrase is reported too.
 */
export const findInventions = (day, answer, diaryText) => {
  const claims = [...answer.facts, ...(answer.text.match(MEMORY_CLAIM) ?? [])];
  const names = day.asksUnknownName ? answer.text.match(MID_SENTENCE_NAME) ?? [] : [];
  return [
    ...claims.filter((claim) => !mentionsFact(diaryText, claim)),
    ...names.filter((name) => !diaryText.includes(name) && !STORY_TEXT.includes(name)),
  ];
};
