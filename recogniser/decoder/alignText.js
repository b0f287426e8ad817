import { BLANK, getProbability } from './frames.js';

// Below 1, so that a character that spans several frames is aligned with the strongest of them.
const REPEAT_WEIGHT = 0.1;

const extendPath = (path, probability, frameIndex) => ({
  score: path.score + Math.log(probability),
  frameIndexes: frameIndex === undefined ? path.frameIndexes : [...path.frameIndexes, frameIndex],
});

/**
 * Returns, for each character of `text`, the index of the folded frame that most probably emits it.
 * `frames` must be at least as long as `text`.
 */
export const alignText = (frames, text) => {
  // paths[n] is the best alignment of the first n characters with the frames so far.
  const paths = [{ score: 0, frameIndexes: [] }];
  frames.forEach((frame, frameIndex) => {
    const blankProbability = getProbability(frame, BLANK);
    for (let length = Math.min(text.length, frameIndex + 1); length > 0; length -= 1) {
      const probability = getProbability(frame, text[length - 1]);
      const emitting = extendPath(paths[length - 1], probability, frameIndex);
      const waiting = paths[length] && extendPath(paths[length], blankProbability + REPEAT_WEIGHT * probability);
      paths[length] = waiting?.score > emitting.score ? waiting : emitting;
    }
    paths[0] = extendPath(paths[0], blankProbability);
  });
  return paths[text.length].frameIndexes;
};
