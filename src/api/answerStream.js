import { attempt } from 'es-toolkit';
import { answerSchema } from './schemas.js';

// Only `text` is essential: a malformed optional field is dropped and the reply is kept.
const lenientAnswerSchema = answerSchema.extend({
  facts: answerSchema.shape.facts.catch([]),
  summary: answerSchema.shape.summary.catch(undefined),
  replaces: answerSchema.shape.replaces.catch(undefined),
  asked: answerSchema.shape.asked.catch(undefined),
  answered: answerSchema.shape.answered.catch(undefined),
});

const readDelta = (line) => {
  const [, message] = attempt(() => JSON.parse(line));
  return message?.delta ?? '';
};

/** Concatenates the deltas of a partly received NDJSON body. An incomplete line is ignored. */
export const readStreamedText = (partialBody) => partialBody.split('\n').map(readDelta).join('');

/** Returns the answer on the last line of a complete body. Throws if the stream ended without one. */
export const parseAnswerStream = (body) => lenientAnswerSchema.parse(JSON.parse(body.trim().split('\n').at(-1)));
