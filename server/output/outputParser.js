import { Allow, parse as parsePartialJson } from 'partial-json';
import { MAX_REPLY_CHARACTERS } from '../../src/constants/limits.js';
import { ApiError } from '../errors.js';
import { getStablePrefix, removeMarkup, removeThinkBlocks } from './markup.js';

const MAX_OUTPUT_CHARACTERS = 4 * MAX_REPLY_CHARACTERS;
const JSON_OBJECT_START = /\{\s*(?:["}]|$)/;
// Some chat templates put the opening tag in the prompt, so only the closing one is in the output.
const UNOPENED_THINK_BLOCK = /^.*<\/think>/is;
const COMPLETE_STRINGS_ONLY = Allow.COLLECTION;
const PARTIAL_STRINGS_TOO = Allow.COLLECTION | Allow.STR;

/** Returns the fields of the first JSON object in `output`, which may be unfinished, or null if there is none. */
const parseFields = (output, allowedPartialTypes) => {
  const visibleOutput = removeThinkBlocks(output);
  const startIndex = visibleOutput.search(JSON_OBJECT_START);
  if (startIndex === -1) {
    return null;
  }
  // Models write raw line breaks inside strings, which JSON forbids.
  return parsePartialJson(visibleOutput.slice(startIndex).replace(/\p{Cc}/gu, ' '), allowedPartialTypes);
};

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
    const fields = parseFields(output, PARTIAL_STRINGS_TOO);
    if (typeof fields?.text !== 'string' || fields.declined === true) {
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
    const jsonFields = parseFields(output, COMPLETE_STRINGS_ONLY);
    if (jsonFields?.declined === true || streamError?.code === 'declined') {
      throw new ApiError('declined');
    }
    if (streamError && typeof jsonFields?.text !== 'string') {
      throw streamError;
    }
    // A server that ignores `response_format` may answer in prose, which is still a usable reply.
    const fields = jsonFields ?? { text: removeThinkBlocks(output).replace(UNOPENED_THINK_BLOCK, '') };
    const text = typeof fields.text === 'string' ? removeMarkup(fields.text) : '';
    if (text === '') {
      throw new ApiError('empty_output');
    }
    emitText(text);
    return { ...fields, text };
  };

  return { addChunk, finishParsing };
};
