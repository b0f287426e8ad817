import { uniq } from 'es-toolkit';
import { memoizeByObject } from '../../utils/memoizeByObject.js';
import { extractNames } from './extractNames.js';
import { listAllMemories } from './memoryState.js';

const getMemoryNames = memoizeByObject(({ fact }) => extractNames(fact));

/** Returns the distinct proper nouns in the stored facts. */
export const listRememberedNames = (state) => uniq(listAllMemories(state).flatMap(getMemoryNames));
