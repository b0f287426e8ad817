import { Allow, parse as parsePartialJson } from 'partial-json';
import { ApiError } from '../errors.js';
import { removeThinkBlocks } from './markup.js';

const JSON_OBJECT = /\{\s*".*/s;
// Prose after the closing quote means that an unescaped quote ended the string early.
const COMPLETE_TEXT_PROPERTY = /"text"\s*:\s*"(?:[^"\\]|\\.)*"(?!\s*[\p{L}\p{N}.;:!?…—–-]|,\s*\p{L}+[^\p{L}:])/u;
// Some chat templates put the opening tag in the prompt, so only the closing one is in the output.
const UNOPENED_THINK_BLOCK = /^.*<\/think>/is;
// An object must follow, or a closing tag inside the reply text would remove the start of the JSON.
const UNOPENED_THINK_BLOCK_BEFORE_JSON = /^.*<\/think>(?=\s*(?:```\w*\s*)?\{\s*"\w)/is;
const JSON_SYNTAX = /[{}]|\[\s*["\]]/;

/** Returns `output` from its first JSON object onwards. Raw line breaks, which JSON strings forbid, become spaces. */
const extractJson = (output) => {
  const answer = removeThinkBlocks(output).replace(UNOPENED_THINK_BLOCK_BEFORE_JSON, '');
  return answer.match(JSON_OBJECT)?.[0].replace(/\p{Cc}/gu, ' ') ?? '{}';
};

/** Returns the top-level fields and those nested under `updates` as one object. */
const parseFlatFields = (json, allowedPartialTypes) => {
  const { updates, ...topLevelFields } = parsePartialJson(json, allowedPartialTypes);
  return { ...updates, ...topLevelFields };
};

/** Returns the fields of an output that is still arriving. The last string may be incomplete. */
export const parsePartialFields = (output) => parseFlatFields(extractJson(output), Allow.COLLECTION | Allow.STR);

/** Returns the fields of an output that has ended. Every string is complete, and `text` is a string or undefined. */
export const parseFinalFields = (output) => {
  const json = extractJson(output);
  const fields = parseFlatFields(json, Allow.COLLECTION);
  const textProperty = json.match(COMPLETE_TEXT_PROPERTY)?.[0];
  if (textProperty === undefined) {
    return { ...fields, text: undefined };
  }
  // Parsing stops at the first malformed value, which may come before `text`.
  return typeof fields.text === 'string' ? fields : { ...fields, text: parsePartialJson(`{${textProperty}}`).text };
};

/** Returns the reply in an output with no `text` field: a server that ignores `response_format` answers in prose. */
export const parseProse = (output) => {
  const prose = removeThinkBlocks(output).replace(UNOPENED_THINK_BLOCK, '');
  if (JSON_SYNTAX.test(prose)) {
    throw new ApiError('invalid_output');
  }
  return prose;
};
