import { POINTS_PER_LEVEL } from '../src/rules/trust.js';
import { getAdapters, getNow } from '../src/services/adapters.js';
import { syncEntitlement } from '../src/services/billing.js';
import { commitChanges, readRecord, writeRecord } from '../src/services/storage/database.js';
import { listMonthKeys, readMonthIndex } from '../src/services/storage/entryIndex.js';
import { readEntry } from '../src/services/storage/entryStorage.js';
import { RECORDS } from '../src/services/storage/records.js';
import useClockStore from '../src/stores/clockStore.js';
import useDraftStore from '../src/stores/draftStore.js';
import { getLocalDate } from '../src/utils/dates.js';
import { useDevSwitches } from './standIns/devSwitches.js';

// Loaded on demand, because the handwriting fonts would slow every launch.
const importSampleDiary = () => import('./sampleDiary/loadSampleDiary.js');

/** What the dev drawer can do. The browser entry also exposes it to tests and benchmarks as `window.inkwakeDev`. */
export const devActions = {
  setSwitches: (switches) => useDevSwitches.setState(switches),

  /** `time` is anything that Date accepts. The clock keeps running from there. */
  setClock: (time) => {
    useDevSwitches.setState({ clockOffsetMs: new Date(time) - Date.now() });
    useClockStore.getState().refreshClock();
  },

  setTier: (tier, expiresAt = null) => {
    getAdapters().billing.setEntitlement({ tier, expiresAt, trial: false });
    return syncEntitlement();
  },

  setTrustLevel: (level, extraPoints = 0) =>
    commitChanges([
      [RECORDS.trust, { ...readRecord(RECORDS.trust), points: level * POINTS_PER_LEVEL + extraPoints }],
      [RECORDS.announcedTrustLevel, level],
    ]),

  setUsage: (counts) =>
    writeRecord(RECORDS.usage, { date: getLocalDate(getNow()), replies: 0, drawings: 0, ...counts }),

  loadSampleDiary: async () => (await importSampleDiary()).loadSampleDiary(),
  storeSamplePage: async (page) => (await importSampleDiary()).storeSamplePage(page),
  storeBulkPages: async (options) => (await import('./sampleDiary/storeBulkPages.js')).storeBulkPages(options),

  addDraftStrokes: (pointLists) => pointLists.forEach((points) => useDraftStore.getState().addStroke(points)),
  readDraft: () => useDraftStore.getState().draft,

  readRecord: (recordName) => readRecord(RECORDS[recordName]),
  writeRecord: (recordName, value) => writeRecord(RECORDS[recordName], value),
  listEntries: () =>
    listMonthKeys()
      .flatMap(readMonthIndex)
      .map(({ id }) => readEntry(id)),
};
