import { hasPngSignature } from 'fast-png';
import { MAX_PNG_BYTES, MAX_PNG_SIDE_PIXELS } from '../../src/constants/limits.js';
import { ApiError } from '../errors.js';

const HEADER_TYPE_OFFSET = 12;
const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;
const HEADER_END_OFFSET = 33;

/** Checks the file's structure and size without decoding it: a small PNG can inflate to gigabytes. */
export const validatePng = (base64Png) => {
  const bytes = Buffer.from(base64Png, 'base64');
  if (bytes.length > MAX_PNG_BYTES) {
    throw new ApiError('png_too_large');
  }
  const hasHeader = hasPngSignature(bytes) && bytes.indexOf('IHDR') === HEADER_TYPE_OFFSET;
  if (!hasHeader || bytes.length < HEADER_END_OFFSET) {
    throw new ApiError('invalid_png');
  }
  const sides = [bytes.readUInt32BE(WIDTH_OFFSET), bytes.readUInt32BE(HEIGHT_OFFSET)];
  if (Math.max(...sides) > MAX_PNG_SIDE_PIXELS) {
    throw new ApiError('png_too_large');
  }
  if (sides.includes(0) || !bytes.includes('IEND', HEADER_END_OFFSET)) {
    throw new ApiError('invalid_png');
  }
};
