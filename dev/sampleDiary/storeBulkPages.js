import Alea from 'alea';
import { startOfDay, subMinutes } from 'date-fns';
import { groupBy, mapValues, pick, range, upperFirst } from 'es-toolkit';
import { v4 as createId } from 'uuid';
import { STORE_IDS } from '../../src/constants/storageKeys.js';
import { createEntry, createReply } from '../../src/rules/entries.js';
import { getNow } from '../../src/services/adapters.js';
import { commitChanges, compactStores, writeRecord } from '../../src/services/storage/database.js';
import { writeInk } from '../../src/services/storage/inkStorage.js';
import { getEntryRecord, getMonthIndexRecord, RECORDS } from '../../src/services/storage/records.js';
import { getMonthKey } from '../../src/utils/dates.js';
import { synthesiseHandwriting } from '../handwriting/synthesiseHandwriting.js';

const TEN_YEARS_IN_MINUTES = 3650 * 24 * 60;
const MIN_WORD_COUNT = 10;
const MAX_WORD_COUNT = 150;
const REPLY_WORD_COUNT = 45;
// A browser holds recent writes in localStorage, which compaction empties.
const PAGES_PER_COMPACTION = 1000;

/** Samples ranks log-uniformly, which gives word frequencies that follow Zipf's law. */
const createText = (wordCount, vocabulary, random) =>
  upperFirst(range(wordCount).map(() => vocabulary[Math.floor(vocabulary.length ** random()) - 1]).join(' '));

const createPage = (sealedAt, vocabulary, random) => {
  const wordCount = MIN_WORD_COUNT + Math.floor(random() * (MAX_WORD_COUNT - MIN_WORD_COUNT));
  const text = createText(wordCount, vocabulary, random);
  const replyText = createText(REPLY_WORD_COUNT, vocabulary, random);
  const reply = createReply({ id: createId(), kind: 'reply', status: 'written', text: replyText }, sealedAt);
  return createEntry({ id: createId(), recognizedText: text, prose: text, replies: [reply] }, sealedAt);
};

const addInk = async (page) => {
  const pointLists = synthesiseHandwriting(page.recognizedText, { size: 20, maxWidth: 1000, seed: page.prose });
  await writeInk(page.id, pointLists.map((points) => ({ points, isSketch: false })));
  page.strokeCount = pointLists.length;
};

/**
 * Fills an empty archive with `pageCount` answered pages, spread over ten years. The newest `inkPageCount` are
 * handwritten and the others typed. `vocabulary` lists words, most frequent first.
 */
export const storeBulkPages = async ({ pageCount, vocabulary, inkPageCount = 0 }) => {
  const random = new Alea('bulk pages');
  const endTime = startOfDay(getNow());
  const pages = range(pageCount).map((index) =>
    createPage(subMinutes(endTime, (index + random()) * TEN_YEARS_IN_MINUTES / pageCount), vocabulary, random));
  for (const page of pages.slice(0, inkPageCount)) {
    await addInk(page);
  }

  const pagesByMonth = groupBy(pages.reverse(), ({ localDate }) => getMonthKey(localDate));
  let uncompactedPageCount = 0;
  for (const [monthKey, monthPages] of Object.entries(pagesByMonth)) {
    const items = monthPages.map((page) => pick(page, ['id', 'type', 'createdAt', 'localDate', 'drawing']));
    const entryChanges = monthPages.map((page) => [getEntryRecord(page.id), page]);
    commitChanges([[getMonthIndexRecord(monthKey), items], ...entryChanges]);
    uncompactedPageCount += monthPages.length;
    if (uncompactedPageCount >= PAGES_PER_COMPACTION) {
      await compactStores([STORE_IDS.archive]);
      uncompactedPageCount = 0;
    }
  }
  writeRecord(RECORDS.pageCountByMonth, mapValues(pagesByMonth, (monthPages) => monthPages.length));
  await compactStores([STORE_IDS.archive]);
};
