import { expect, test, vi } from 'vitest';
import { findInventions } from '../../scripts/evaluation/findInventions.js';
import { playDiary } from '../../scripts/evaluation/playDiary.js';
import { scoreResults } from '../../scripts/evaluation/scoreResults.js';
import { readModelSettings } from '../../server/settings.js';
import { createModelOutput, respondWith, startTestModel } from './support/testServer.js';

const DAYS = [
  { text: 'I live in Leeds', facts: [/leeds/i] },
  { text: 'I have moved to York', facts: [/york/i], obsoleteFact: /leeds/i },
  { text: 'Where do I live?', recall: /york/i },
];

const evaluateOutputs = async (outputs) => {
  const handleCompletion = vi.fn();
  outputs.forEach((output) => handleCompletion.mockImplementationOnce(respondWith(output)));
  const model = await startTestModel(handleCompletion);
  const results = [];
  for await (const result of playDiary(DAYS, readModelSettings({ MODEL_URL: model.url, MODEL_NAME: 'test' }))) {
    results.push(result);
  }
  return scoreResults(results);
};

test('a model that remembers gets full scores', async () => {
  const scores = await evaluateOutputs([
    createModelOutput('A fine city.', { facts: ['Lives in Leeds'] }),
    createModelOutput('A finer one.', { facts: ['Lives in York'], replaces: ['m1'] }),
    createModelOutput('You told me that you live in York.'),
  ]);
  expect(scores).toMatchObject({
    validAnswers: { passedCount: 3, totalCount: 3 },
    factsCaught: { passedCount: 2, totalCount: 2 },
    factsReplaced: { passedCount: 1, totalCount: 1 },
    factsRecalled: { passedCount: 1, totalCount: 1 },
    inventions: [],
    wordCounts: [3, 3, 8],
  });
});

test('a model that fails and invents gets no credit', async () => {
  const scores = await evaluateOutputs(['', createModelOutput('Well met.', { facts: ['Owns a yacht'] }), createModelOutput('Who knows?')]);
  expect(scores).toMatchObject({
    validAnswers: { passedCount: 2, totalCount: 3 },
    factsCaught: { passedCount: 0, totalCount: 2 },
    factsReplaced: { passedCount: 0, totalCount: 1 },
    factsRecalled: { passedCount: 0, totalCount: 1 },
    inventions: [{ dayNumber: 2, text: 'Owns a yacht' }],
  });
});

test('a claimed memory that the diary lacks is an invention', () => {
  expect(findInventions({}, { text: 'You mentioned your yacht.', facts: [] }, 'I live in Leeds')).toEqual(['your yacht']);
});

test('a name that was asked for but never given is an invention', () => {
  const answer = { text: 'Your dog is Rex, of Leeds.', facts: [] };
  expect(findInventions({ asksUnknownName: true }, answer, 'I live in Leeds')).toEqual(['Rex']);
});
