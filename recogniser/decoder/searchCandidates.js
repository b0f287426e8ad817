import { ADJACENT_REPEAT_WEIGHT, BLANK, getProbability } from './frames.js';

export const LANGUAGE_WEIGHT = 0.5;
const BEAM_WIDTH = 16;
const CANDIDATE_COUNT = 8;
const LABELS_PER_FRAME = 8;
const MIN_LABEL_PROBABILITY = 2e-4;

const selectLabels = (frame) => {
  const labels = [];
  frame.forEach((probability, label) => {
    if (label !== BLANK && probability > MIN_LABEL_PROBABILITY) {
      labels.push(label);
    }
  });
  return labels.sort((first, second) => frame.get(second) - frame.get(first)).slice(0, LABELS_PER_FRAME);
};

const selectBest = (hypotheses, getLanguageScore, count) => hypotheses
  .map((hypothesis) => ({
    hypothesis,
    score: Math.log(hypothesis.endingInBlank + hypothesis.endingInLabel)
      + LANGUAGE_WEIGHT * getLanguageScore(hypothesis.state),
  }))
  .sort((first, second) => second.score - first.score)
  .slice(0, count)
  .map(({ hypothesis }) => hypothesis);

const advanceBeam = (beam, frame, languageModel) => {
  const hypothesesByText = new Map(beam.map(({ state, endingInBlank, endingInLabel }) => [state.text, {
    state,
    endingInBlank: (endingInBlank + endingInLabel) * getProbability(frame, BLANK),
    endingInLabel: endingInLabel * getProbability(frame, state.text.slice(-1)),
  }]));
  for (const label of selectLabels(frame)) {
    for (const { state, endingInBlank, endingInLabel } of beam) {
      const repeatWeight = state.text.endsWith(label) ? ADJACENT_REPEAT_WEIGHT : 1;
      const probability = frame.get(label) * (endingInBlank + repeatWeight * endingInLabel);
      const text = state.text + label;
      const existing = hypothesesByText.get(text);
      if (existing) {
        existing.endingInLabel += probability;
      } else {
        const nextState = languageModel.appendCharacter(state, label);
        hypothesesByText.set(text, { state: nextState, endingInBlank: 0, endingInLabel: probability });
      }
    }
  }
  return selectBest([...hypothesesByText.values()], (state) => state.score, BEAM_WIDTH);
};

/** Runs a CTC prefix beam search over folded `frames`. Returns the best texts. */
export const searchCandidates = async (frames, languageModel, yieldIfDue) => {
  let beam = [{ state: languageModel.initialState, endingInBlank: 1, endingInLabel: 0 }];
  for (const frame of frames) {
    beam = advanceBeam(beam, frame, languageModel);
    await yieldIfDue();
  }
  return selectBest(beam, languageModel.getFinalScore, CANDIDATE_COUNT).map(({ state }) => state.text);
};
