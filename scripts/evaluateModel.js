import { parseArgs } from 'node:util';
import { median } from 'es-toolkit';
import { startScriptedModel } from '../dev/model/startScriptedModel.js';
import { readModelSettings } from '../server/settings.js';
import { collapseWhitespace } from '../src/utils/text.js';
import { DIARY_DAYS } from './evaluation/diary.js';
import { playDiary } from './evaluation/playDiary.js';
import { scoreResults } from './evaluation/scoreResults.js';

const formatRatio = ({ passedCount, totalCount }) => `${passedCount} of ${totalCount}`;

const formatDistribution = (values) =>
  (values.length > 0 ? `median ${Math.round(median(values))}, maximum ${Math.round(Math.max(...values))}` : 'no data');

const printDay = ({ day, dayNumber, answer, error }) => {
  console.log(`Day ${dayNumber}: ${collapseWhitespace(day.text)}`);
  if (error) {
    console.log(`  Error: ${error.message} ${error.cause?.message ?? ''}`);
    return;
  }
  console.log(`  Reply: ${answer.text}`);
  for (const fact of answer.facts) {
    console.log(`  Fact: ${fact}`);
  }
};

const printScores = (modelName, scores) => {
  console.log(`\nModel: ${modelName}`);
  console.table({
    'Valid answers': formatRatio(scores.validAnswers),
    'Facts caught': formatRatio(scores.factsCaught),
    'Facts recalled': formatRatio(scores.factsRecalled),
    'Changed facts replaced': formatRatio(scores.factsReplaced),
    'Invented memories': String(scores.inventions.length),
    'Replies under 70 words': formatRatio(scores.shortReplies),
    'Length (words)': formatDistribution(scores.wordCounts),
    'Time to first word (ms)': formatDistribution(scores.firstWordTimesMs),
  });
  for (const { dayNumber, text } of scores.inventions) {
    console.log(`Unsupported by the diary, day ${dayNumber}: ${text}`);
  }
};

const evaluateModel = async (modelSettings) => {
  const results = [];
  for await (const result of playDiary(DIARY_DAYS, modelSettings)) {
    if (result.dayNumber === 1 && result.error?.code === 'model_unavailable') {
      throw new Error(`The model at MODEL_URL is unavailable: ${result.error.cause.message}`);
    }
    printDay(result);
    results.push(result);
  }
  printScores(modelSettings.name, scoreResults(results));
};

const evaluateScriptedModel = async () => {
  const model = await startScriptedModel();
  try {
    await evaluateModel(readModelSettings({ MODEL_URL: model.url, MODEL_NAME: 'scripted' }));
    console.log('These figures are for the scripted stand-in. They check the harness and measure no language model.');
  } finally {
    await model.close();
  }
};

try {
  const { values } = parseArgs({ options: { scripted: { type: 'boolean' } } });
  await (values.scripted ? evaluateScriptedModel() : evaluateModel(readModelSettings(process.env)));
} catch (error) {
  console.error(`Cannot run the evaluation. ${error.message}`);
  process.exitCode = 1;
}
