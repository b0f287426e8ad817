import { deburr } from 'es-toolkit';
import { BLANK } from './decoder/frames.js';
import { IMAGE_HEIGHT } from './image/rasteriseStrokes.js';
import { CHARACTER_TYPES } from './language/createLanguageModel.js';

const CHANNEL_COUNT = 3;
const MIN_CLASS_PROBABILITY = 1e-6;
const LATIN_VARIANT_PATTERN = /^[\u00c0-\u017e\uff01-\uff5e\uffe1]$/;
const PUNCTUATION_VARIANTS = { '。': '.', '·': '.', '、': ',', '‘': '\'', '’': '\'', '“': '"', '”': '"', '—': '-', '–': '-' };

const convertToLabel = (character) => (
  LATIN_VARIANT_PATTERN.test(character)
    ? deburr(character.normalize('NFKC'))
    : PUNCTUATION_VARIANTS[character] ?? character
);

/** PaddleOCR's classes are the CTC blank, then `characters`, then the space. Only Latin classes are kept. */
const selectClasses = (characters) => {
  const classes = [{ classIndex: 0, label: BLANK }, { classIndex: characters.length + 1, label: ' ' }];
  for (let index = 0; index < characters.length; index += 1) {
    const label = convertToLabel(characters[index]);
    if (CHARACTER_TYPES.has(label.toLowerCase())) {
      classes.push({ classIndex: index + 1, label });
    }
  }
  return classes;
};

const extractFrame = (probabilities, classes) => {
  const frame = new Map();
  for (const { classIndex, label } of classes) {
    if (probabilities[classIndex] > MIN_CLASS_PROBABILITY) {
      frame.set(label, (frame.get(label) ?? 0) + probabilities[classIndex]);
    }
  }
  return frame;
};

/** Wraps an ONNX Runtime session of a PaddleOCR recognition model. */
export const createOcrModel = ({ session, Tensor, characters }) => {
  const classes = selectClasses(characters);

  /** Returns one frame (a Map from label to probability) for each equal-width column of `image`. */
  const inferFrames = async ({ pixels, width }) => {
    const input = new Float32Array(CHANNEL_COUNT * pixels.length);
    for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
      input.set(pixels, channel * pixels.length);
    }
    const tensor = new Tensor('float32', input, [1, CHANNEL_COUNT, IMAGE_HEIGHT, width]);
    const outputs = await session.run({ [session.inputNames[0]]: tensor });
    const { data, dims: [, frameCount, classCount] } = outputs[session.outputNames[0]];
    if (classCount !== characters.length + 2) {
      throw new Error(`characters has ${characters.length} entries, but the model expects ${classCount - 2}`);
    }
    return Array.from({ length: frameCount }, (_, index) => extractFrame(data.subarray(index * classCount), classes));
  };

  return { inferFrames };
};
