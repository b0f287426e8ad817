import { noop } from 'es-toolkit';
import { getAdapters } from './adapters.js';
import { readRecord } from './storage/database.js';
import { RECORDS } from './storage/records.js';

/** Plays a file of src/assets/sounds unless sound is off. Returns a function that stops it. */
export const playSound = (soundName) =>
  (readRecord(RECORDS.settings).sound ? getAdapters().sound.playSound(soundName) : noop);
