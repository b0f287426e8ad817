import { findLastSentence } from '../../rules/lastSentence.js';
import { listMemoriaDates } from '../../rules/memoria.js';
import { getMonthKey } from '../../utils/dates.js';
import { findLatestIndexItem, readMonthIndex } from '../storage/entryIndex.js';
import { readEntry } from '../storage/entryStorage.js';

const listProsePages = (localDate) => readMonthIndex(getMonthKey(localDate))
  .filter((item) => item.localDate === localDate)
  .map(({ id }) => readEntry(id))
  .filter((entry) => entry?.prose);

/** Returns the pages that memoria quotes when it is cast on `localDate`. */
export const findMemoriaPages = (localDate) =>
  listMemoriaDates(localDate).map(listProsePages).find((pages) => pages.length > 0) ?? [];

/** Returns the last sentence of the latest page with prose other than `page`, or '' if there is none. */
export const findAurumSentence = (page) => {
  const item = findLatestIndexItem(({ id }) => id !== page.id && readEntry(id)?.prose);
  return item ? findLastSentence(readEntry(item.id).prose) : '';
};

/** Returns `page` if it has a sketch, else the latest page that has one, else null. */
export const findSketchPage = (page) => {
  if (page.drawing) {
    return page;
  }
  const item = findLatestIndexItem(({ drawing }) => drawing);
  return item && readEntry(item.id);
};
