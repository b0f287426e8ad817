// A frame is one column of the model's output: a Map from label to probability.

export const BLANK = '';
// Strict CTC needs a blank between two equal characters, but a narrow "ll" has no column for one.
export const ADJACENT_REPEAT_WEIGHT = 0.1;

const MIN_PROBABILITY = 1e-6;
// The model emits a blank where it is unsure of a letter, so blanks are discounted.
const BLANK_WEIGHT = 0.2;
const LOOKALIKE_WEIGHT = 0.1;

// Letters that handwriting often makes look like the model's label.
const LOOKALIKES = {
  0: 'o',
  1: 'li',
  2: 'z',
  5: 's',
  6: 'b',
  7: 't',
  8: 'g',
  9: 'gq',
  I: 'l',
  l: 'i',
  '(': 'il',
  '/': 'il',
  '+': 't',
  '!': 'il',
};

export const getProbability = (frame, label) => frame.get(label) ?? MIN_PROBABILITY;

/** Converts a model frame to a lower-case frame for decoding. A space may also count as a blank. */
export const foldFrame = (frame) => {
  const folded = new Map();
  const addProbability = (label, probability) => folded.set(label, (folded.get(label) ?? 0) + probability);
  frame.forEach((probability, label) => {
    if (label === BLANK || label === ' ') {
      addProbability(BLANK, BLANK_WEIGHT * probability);
    }
    if (label !== BLANK) {
      addProbability(label.toLowerCase(), probability);
    }
    for (const letter of LOOKALIKES[label] ?? '') {
      addProbability(letter, LOOKALIKE_WEIGHT * probability);
    }
  });
  return folded;
};

/** Creates the frame for a gap in the ink that is a space with `spaceProbability`. */
export const createGapFrame = (spaceProbability) => new Map([[' ', spaceProbability], [BLANK, 1 - spaceProbability]]);

/** Returns the log probability of `text` given `frames`, summed over all alignments (the CTC forward algorithm). */
export const scoreText = (frames, text) => {
  // Element n holds the probability of the first n characters, ending in a blank or in the nth character.
  const endingInBlank = new Float64Array(text.length + 1);
  const endingInLabel = new Float64Array(text.length + 1);
  endingInBlank[0] = 1;
  for (const frame of frames) {
    const blankProbability = getProbability(frame, BLANK);
    for (let length = text.length; length > 0; length -= 1) {
      const isRepeat = text[length - 1] === text[length - 2];
      const entering = endingInBlank[length - 1] + (isRepeat ? ADJACENT_REPEAT_WEIGHT : 1) * endingInLabel[length - 1];
      endingInBlank[length] = (endingInBlank[length] + endingInLabel[length]) * blankProbability;
      endingInLabel[length] = (endingInLabel[length] + entering) * getProbability(frame, text[length - 1]);
    }
    endingInBlank[0] *= blankProbability;
  }
  return Math.log(endingInBlank[text.length] + endingInLabel[text.length]);
};
