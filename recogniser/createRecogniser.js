import { mean } from 'es-toolkit';
import { findLines } from '../src/ink/groupLines.js';
import { levelStrokes } from '../src/ink/straightenStrokes.js';
import { IMAGE_HEIGHT, rasteriseStrokes } from './rasteriseStrokes.js';

const readLine = async ({ session, Tensor, characters }, line) => {
  const pointLists = line.strokes.map((stroke) => stroke.points);
  const { pixels, width } = rasteriseStrokes(levelStrokes(pointLists, line.centreLine.slope));
  const input = new Float32Array(3 * pixels.length);
  [0, 1, 2].forEach((channel) => input.set(pixels, channel * pixels.length));
  const tensor = new Tensor('float32', input, [1, 3, IMAGE_HEIGHT, width]);
  const { data, dims } = (await session.run({ [session.inputNames[0]]: tensor }))[session.outputNames[0]];
  const labels = ['', ...characters, ' '];
  const classIndexes = [...labels.keys()].filter((index) => /^[ -~]?$/.test(labels[index]));
  const frames = Array.from({ length: dims[1] }, (_, frameIndex) => {
    const row = data.subarray(frameIndex * dims[2]);
    const classIndex = classIndexes.reduce((best, index) => (row[index] > row[best] ? index : best));
    return { label: labels[classIndex], probability: row[classIndex] };
  });
  return frames.filter(({ label }, index) => label !== '' && label !== frames[index - 1]?.label);
};

/**
 * Creates the on-device recogniser.
 *
 * @param {object} options
 * @param {() => Promise<{session: object, Tensor: Function, characters: string[]}>} options.loadModel
 *   Resolves to an ONNX Runtime InferenceSession of a PaddleOCR recognition model, that runtime's Tensor class, and
 *   the model's character list (see parseCharacterList). It is called again after a failure.
 * @returns {import('../src/services/adapters.js').Recogniser}
 */
export const createRecogniser = ({ loadModel }) => {
  let modelPromise = null;

  const recognise = async (strokes) => {
    modelPromise ??= loadModel().catch((error) => {
      modelPromise = null;
      throw new Error(`Failed to load the recognition model: ${error.message}`, { cause: error });
    });
    const model = await modelPromise;
    const lines = [];
    for (const line of findLines(strokes)) {
      lines.push(await readLine(model, line));
    }
    const text = lines.map((line) => line.map(({ label }) => label).join('').trim()).join('\n').trim();
    return { text, confidence: text ? mean(lines.flat().map(({ probability }) => probability)) : 0 };
  };

  return { recognise };
};
