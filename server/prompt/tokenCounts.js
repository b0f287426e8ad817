import { serializeJson } from './serializeJson.js';

const LETTERS_PER_TOKEN = 4.4;
const NON_ASCII_BYTES_PER_TOKEN = 2;

/** Estimates without the model's tokenizer. Each digit, punctuation mark and line break counts as a whole token. */
export const estimateTokenCount = (text) => {
  const letterCount = text.replace(/[^a-z ]/gi, '').length;
  const asciiCount = text.replace(/\P{ASCII}/gu, '').length;
  const nonAsciiByteCount = Buffer.byteLength(text) - asciiCount;
  const symbolCount = asciiCount - letterCount;
  return Math.ceil(letterCount / LETTERS_PER_TOKEN + symbolCount + nonAsciiByteCount / NON_ASCII_BYTES_PER_TOKEN);
};

export const estimateDataTokens = (text) => estimateTokenCount(serializeJson(text));
