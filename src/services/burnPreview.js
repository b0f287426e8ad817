import { joinVisibleReplies } from '../rules/entries.js';
import { countPages, listMonthKeys, readMonthIndex } from './storage/entryIndex.js';
import { readEntry } from './storage/entryStorage.js';
import { readInk } from './storage/inkStorage.js';

const PREVIEW_PAGE_COUNT = 3;
const MAX_PREVIEW_STROKES = 200;

const listLatestPageIds = () => {
  const pageIds = [];
  for (const monthKey of listMonthKeys().reverse()) {
    pageIds.push(...readMonthIndex(monthKey).filter(({ type }) => type === 'page').map(({ id }) => id).reverse());
    if (pageIds.length >= PREVIEW_PAGE_COUNT) {
      break;
    }
  }
  return pageIds.slice(0, PREVIEW_PAGE_COUNT);
};

const loadPage = async (entry) => ({
  id: entry.id,
  localDate: entry.localDate,
  text: entry.recognizedText,
  strokes: (await readInk(entry) ?? []).slice(0, MAX_PREVIEW_STROKES),
  replyText: joinVisibleReplies(entry.replies),
});

/** Copies the latest readable pages into memory, newest first, so that they can be shown after their deletion. */
export const loadBurnPreview = async () => ({
  pageCount: countPages(),
  pages: await Promise.all(listLatestPageIds().map(readEntry).filter(Boolean).map(loadPage)),
});
