// Prints {"id","text","confidence","ms"} for each handwriting sample in a JSON Lines file.
import { readFile } from 'node:fs/promises';
import { round } from 'es-toolkit';
import { createNodeRecogniser } from '../dev/recognition/createNodeRecogniser.js';
import { parseSamples } from '../dev/recognition/parseSamples.js';
import { BUILT_IN_VOCABULARY } from '../src/rules/vocabulary.js';

const recogniseFile = async (path) => {
  const samples = parseSamples(await readFile(path, 'utf8'));
  const recogniser = createNodeRecogniser(process.env.RECOGNITION_MODEL_DIRECTORY);
  // Loading the model first keeps it out of the first sample's time.
  await recogniser.recognise([]);
  for (const { id, strokes } of samples) {
    const startTime = performance.now();
    const { text, confidence } = await recogniser.recognise(strokes, { vocabulary: BUILT_IN_VOCABULARY });
    const ms = round(performance.now() - startTime);
    console.log(JSON.stringify({ id, text, confidence: round(confidence, 3), ms }));
  }
};

const paths = process.argv.slice(2);
if (paths.length !== 1) {
  console.error('Usage: npm run --silent recognise -- FILE.jsonl');
  process.exit(2);
}

try {
  await recogniseFile(paths[0]);
} catch (error) {
  console.error(`${paths[0]}: ${error.message}`);
  process.exitCode = 1;
}
