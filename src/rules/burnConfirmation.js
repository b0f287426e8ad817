import { foldText } from '../utils/text.js';

const CONFIRMATION_WORD = 'burn';
// A question mark is not ignored: "burn?" is not a confirmation.
const IGNORED_CHARACTERS = /[\s.,!'"‘’“”]/g;

export const isBurnWord = (text) => foldText(text).replace(IGNORED_CHARACTERS, '') === CONFIRMATION_WORD;
