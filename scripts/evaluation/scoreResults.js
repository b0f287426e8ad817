import { findInventions } from './findInventions.js';

const WORD_LIMIT = 70;

const countWords = (text) => text.split(' ').length;

const countPassed = (outcomes) => ({ passedCount: outcomes.filter(Boolean).length, totalCount: outcomes.length });

const checkReplaced = ({ day, request, answer }) =>
  request.memories.some(({ id, fact }) => day.obsoleteFact.test(fact) && answer?.replaces?.includes(id));

const listInventions = (results) =>
  results.flatMap(({ day, dayNumber, answer }, index) => {
    const diaryText = results.slice(0, index + 1).map((result) => result.day.text).join('\n');
    return answer ? findInventions(day, answer, diaryText).map((text) => ({ dayNumber, text })) : [];
  });

/** Scores the results of `playDiary`. A day with no valid answer fails each of its labels. */
export const scoreResults = (results) => {
  const validResults = results.filter(({ answer }) => answer);
  const wordCounts = validResults.map(({ answer }) => countWords(answer.text));
  return {
    validAnswers: countPassed(results.map(({ answer }) => answer)),
    factsCaught: countPassed(results.flatMap(({ day, answer }) =>
      (day.facts ?? []).map((pattern) => answer?.facts.some((fact) => pattern.test(fact))))),
    factsRecalled: countPassed(
      results.filter(({ day }) => day.recall).map(({ day, answer }) => answer && day.recall.test(answer.text)),
    ),
    factsReplaced: countPassed(results.filter(({ day }) => day.obsoleteFact).map(checkReplaced)),
    shortReplies: countPassed(wordCounts.map((wordCount) => wordCount < WORD_LIMIT)),
    inventions: listInventions(results),
    wordCounts,
    firstWordTimesMs: validResults.map(({ firstWordMs }) => firstWordMs),
  };
};
