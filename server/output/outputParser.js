import { MAX_REPLY_CHARACTERS } from '../../src/constants/limits.js';
import { ApiError } from '../errors.js';
import { getStablePrefix, removeMarkup } from './markup.js';
import { parseFinalFields, parsePartialFields, parseProse } from './parseFields.js';

const MAX_OUTPUT_CHARACTERS = 4 * MAX_REPLY_CHARACTERS;

/**
 * Parses a model's output as it arrives. `onDelta` receives the reply text without markup, in parts that concatenate
 * to the final text however the chunks were split.
 */
export const createOutputParser = (onDelta) => {
  let output = '';
  let emittedText = '';

  const emitText = (text) => {
    if (text.length > MAX_REPLY_CHARACTERS || !text.startsWith(emittedText)) {
      throw new ApiError('invalid_output');
    }
    if (text !== emittedText) {
      onDelta(text.slice(emittedText.length));
      emittedText = text;
    }
  };

  const addChunk = (chunk) => {
    output += chunk;
    if (output.length > MAX_OUTPUT_CHARACTERS) {
      throw new ApiError('invalid_output');
    }
    const fields = parsePartialFields(output);
    if (typeof fields.text !== 'string' || fields.declined === true) {
      return;
    }
    const stableText = getStablePrefix(fields.text);
    if (stableText.length > emittedText.length) {
      emitText(stableText);
    }
  };

  /**
   * Returns the output's fields: `text` is clean, and the rest are unvalidated. `streamError` is the error that ended
   * the stream early, if any. It is rethrown unless the reply text was already complete.
   */
  const finishParsing = (streamError) => {
    const fields = parseFinalFields(output);
    if (fields.declined === true || streamError?.code === 'declined') {
      throw new ApiError('declined');
    }
    if (streamError && fields.text === undefined) {
      throw streamError;
    }
    const text = removeMarkup(fields.text ?? parseProse(output));
    if (text === '') {
      throw new ApiError('empty_output');
    }
    emitText(text);
    return { ...fields, text };
  };

  return { addChunk, finishParsing };
};
