import { v4 as createId } from 'uuid';
import { validateBinding } from '../rules/boundWords.js';
import { readTrustLevel } from './profile.js';
import { readRecord, writeRecord } from './storage/database.js';
import { RECORDS } from './storage/records.js';

/** Returns the bindings, newest first. */
export const readBoundWords = () => readRecord(RECORDS.boundWords);

/** Adds a binding, or replaces the one that has `id`. Returns the result of validateBinding. */
export const saveBoundWord = ({ id, word, effect }) => {
  const boundWords = readBoundWords();
  const result = validateBinding({ id, word, effect }, { boundWords, trustLevel: readTrustLevel() });
  if (result.fields) {
    const updatedWords = id
      ? boundWords.map((binding) => (binding.id === id ? { id, ...result.fields } : binding))
      : [{ id: createId(), ...result.fields }, ...boundWords];
    writeRecord(RECORDS.boundWords, updatedWords);
  }
  return result;
};

export const deleteBoundWord = (id) =>
  writeRecord(RECORDS.boundWords, readBoundWords().filter((binding) => binding.id !== id));
