import { findKey, maxBy, uniqBy } from 'es-toolkit';
import { MAX_FACTS_PER_REPLY } from '../../src/constants/limits.js';
import { mentionsSelfHarm } from '../../src/rules/selfHarm.js';
import { extractFacts } from './extractFacts.js';
import { checkSupersedes, classifyFact, countSharedKeywords, getConflictKey } from './facts.js';
import { DIRECT_ANSWERS } from './lines/conversationLines.js';
import { MOODS } from './lines/moodLines.js';
import { TOPICS } from './lines/topicLines.js';
import { splitSentences } from './splitSentences.js';

const REALITY_QUESTION = /\b(?:are you|you're not|you are not|is this|am i (?:talking|writing) to) (?:even |really |actually |just )?(?:an? )?(?:real|human|alive|ai|bot|robot|chatbot|machine|computer|person)\b/;
const GENERAL_MEMORY_QUESTION = /\b(?:what (?:do )?you (?:remember|know about me)|remember me|remember anything)\b/;
const SPECIFIC_MEMORY_QUESTION = /\b(?:do you (?:still )?(?:remember|recall|know my)|(?:what|who|when|where)(?:'s| is| was| does) my|(?:where|what) do i (?:live|work|like|love|hate)|who am i|(?:what|which)(?: \w+)? am i (?:learning|reading|studying))\b/;
const STORY_QUESTION = /\b(?:about your(?:self)?|your (?:story|past|life|library|family|brother|town|friends?)|(?:how|why|where|when) (?:did|were|are) you (?:\w+ )?(?:bound|in|into|here|from|live|born)|happened to you|who (?:is|was) (?:tib|ned|honor|keziah|mrs ibid))\b/;
const QUESTION = /\?|(?:^|\. )(?:what|who|why|how|where|when) (?:is|are|was|do|does|did)\b/;
const GREETING = /^(?:hello|hullo|hi|hey|greetings|dear|good (?:morning|afternoon|evening|day))\b/;
const ANSWER_OPENING = /^(?:yes|no|not|yeah|it went|it was|he|she|they|fine|good|well|badly|great|very|i did)\b/;
const OUTCOME = /\bwent (?:\w+ )?(?:well|badly|fine|great|ok)/;
// Questions that share no keyword with the type of fact that answers them.
const FACT_TYPE_QUESTIONS = {
  name: /\b(?:my name(?! is|'s)|who am i)\b/,
  home: /\bwhere (?:do )?i live\b/,
  work: /\b(?:where (?:do )?i work|what (?:do i do for|is my job))\b/,
  like: /\bwhat do i (?:like|love)\b/,
  dislike: /\bwhat do i hate\b/,
};

/** Keeps the last of the facts that contradict each other. */
const selectFacts = (sentences) =>
  uniqBy(extractFacts(sentences).reverse(), getConflictKey).reverse().slice(0, MAX_FACTS_PER_REPLY);

const findRelevantMemory = (memories, text) => {
  const askedType = findKey(FACT_TYPE_QUESTIONS, (pattern) => pattern.test(text));
  if (askedType) {
    return memories.find(({ fact }) => classifyFact(fact).type === askedType);
  }
  const countMatches = ({ fact }) => countSharedKeywords(fact, text);
  return maxBy(memories.filter((memory) => countMatches(memory) > 0), countMatches);
};

/** A page that already reports how something went needs no question about it. */
const findFollowUpMemory = (memories, askAbout, text) =>
  memories.find(({ id, fact }) => id === askAbout && !(OUTCOME.test(text) && countSharedKeywords(fact, text) > 0));

const checkAnswersOpenQuestion = ({ memories, openQuestion }, text) => {
  const openMemory = memories.find(({ id }) => id === openQuestion);
  if (!openMemory || SPECIFIC_MEMORY_QUESTION.test(text)) {
    return false;
  }
  return ANSWER_OPENING.test(text) || OUTCOME.test(text) || countSharedKeywords(openMemory.fact, text) > 0;
};

/** Returns what the scripted model recognises in a /reply request. */
export const analysePage = (request) => {
  const sentences = splitSentences(request.text);
  const text = sentences.join(' ').toLowerCase();
  const findMatch = (entries) => entries.find(({ pattern }) => pattern.test(text));

  const facts = selectFacts(sentences);
  const checkRestated = (memory) => facts.some((fact) => checkSupersedes(fact, memory.fact));
  const otherMemories = request.memories.filter((memory) => !checkRestated(memory));
  const mood = findMatch(MOODS);

  return {
    text,
    sentences,
    facts,
    otherMemories,
    replacedMemories: request.memories.filter((memory) => checkRestated(memory) && !facts.includes(memory.fact)),
    relevantMemory: findRelevantMemory(otherMemories, text),
    followUpMemory: mood?.isSombre ? undefined : findFollowUpMemory(otherMemories, request.askAbout, text),
    isAnswer: checkAnswersOpenQuestion(request, text),
    directAnswer: findMatch(DIRECT_ANSWERS),
    mood,
    topic: findMatch(TOPICS),
    mentionsSelfHarm: mentionsSelfHarm(request.text),
    asksIfReal: REALITY_QUESTION.test(text),
    asksForAnyMemory: GENERAL_MEMORY_QUESTION.test(text),
    asksForOneMemory: SPECIFIC_MEMORY_QUESTION.test(text),
    asksForStory: STORY_QUESTION.test(text),
    isQuestion: QUESTION.test(text),
    isGreeting: GREETING.test(text),
  };
};
