import { composeReply } from './composeReply.js';
import { describeDrawing } from './describeDrawing.js';
import { checkIsCasual } from './facts.js';
import { createLineSelector } from './lineSelector.js';
import { FIRST_LINES, GENERAL_QUESTIONS } from './lines/conversationLines.js';
import { FOLLOW_UP_QUESTIONS } from './lines/factLines.js';

const composeFirstLine = (request) => {
  const { memories, askAbout, openQuestion } = request;
  const selector = createLineSelector(request);
  const askedMemory = memories.find(({ id }) => id === askAbout)
    ?? memories.find(({ id, fact }) => id !== openQuestion && checkIsCasual(fact));
  const question = askedMemory
    ? selector.selectFactLine(FOLLOW_UP_QUESTIONS, askedMemory.fact)
    : selector.selectLine(GENERAL_QUESTIONS);
  return { text: `${selector.selectLine(FIRST_LINES)} ${question}`, facts: [], asked: askedMemory?.id };
};

const COMPOSERS = {
  reply: composeReply,
  firstLine: composeFirstLine,
  drawing: (request) => ({ text: describeDrawing(request.png), facts: [] }),
};

/** Returns the wire answer to a wire `request` of `kind`: 'reply', 'firstLine' or 'drawing'. Pure. */
export const composeScriptedAnswer = (kind, request) => COMPOSERS[kind](request);
