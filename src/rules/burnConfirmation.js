import { MIN_RECOGNITION_CONFIDENCE } from '../constants/limits.js';
import { foldText } from '../utils/text.js';
import { BURN_CONFIRMATION_WORD } from './vocabulary.js';

// A question mark is not ignored: "burn?" is not a confirmation.
const IGNORED_CHARACTERS = /[\s.,!'"‘’“”]/g;

/**
 * Classifies a recognition result, or typed text, which has no `confidence`.
 * @returns {'confirmed' | 'otherWord' | 'illegible'}
 */
export const classifyConfirmation = ({ text, confidence = 1 }) => {
  if (confidence < MIN_RECOGNITION_CONFIDENCE || text.trim() === '') {
    return 'illegible';
  }
  return foldText(text).replace(IGNORED_CHARACTERS, '') === BURN_CONFIRMATION_WORD ? 'confirmed' : 'otherWord';
};
