import { difference } from 'es-toolkit';
import { create } from 'zustand';
import { events } from '../services/events.js';
import { findAdjacentEntryId, findLatestIndexItem } from '../services/storage/entryIndex.js';
import { readEntry } from '../services/storage/entryStorage.js';
import useDraftStore, { selectIsDraftEmpty } from './draftStore.js';
import useReplyStore from './replyStore.js';

const DRAFT_SHEET = { kind: 'draft' };

/**
 * What the diary screen shows.
 *
 * - {kind: 'draft'}: the unsealed page.
 * - {kind: 'live', entryId, strokes, typedText, casts}: `casts` play, the ink is absorbed, and the reply is animated.
 * - {kind: 'review', entryId}: an earlier page, static.
 */
const useSheetStore = create((set, get) => ({
  sheet: DRAFT_SHEET,
  /** Why the last seal was refused: a `rejection` of sealPage, or null. */
  rejection: null,
  isHelpCardVisible: false,

  showSheet: (sheet) => set({ sheet, rejection: null }),

  showDraft: () => get().showSheet(DRAFT_SHEET),

  showLiveEntry: (entryId, { strokes = [], typedText = '', casts = [] } = {}) =>
    get().showSheet({ kind: 'live', entryId, strokes, typedText, casts }),

  showInitialSheet: () => {
    const [unreadEntryId] = useReplyStore.getState().unreadEntryIds;
    set({ isHelpCardVisible: false });
    if (unreadEntryId && selectIsDraftEmpty(useDraftStore.getState())) {
      get().showLiveEntry(unreadEntryId);
    } else {
      get().showDraft();
    }
  },

  /** Returns the sheet that a page turn would reveal (`step` -1 is backward, 1 is forward), or null. */
  findAdjacentSheet: (step) => {
    const { sheet } = get();
    if (sheet.kind === 'draft' && step > 0) {
      return selectIsDraftEmpty(useDraftStore.getState()) ? DRAFT_SHEET : null;
    }
    const entryId = sheet.kind === 'draft'
      ? findLatestIndexItem(({ id }) => readEntry(id))?.id
      : findAdjacentEntryId(readEntry(sheet.entryId), step);
    if (entryId) {
      return { kind: 'review', entryId };
    }
    return step > 0 ? DRAFT_SHEET : null;
  },

  updateLiveSheet: (fields) => set({ sheet: { ...get().sheet, ...fields } }),
  setRejection: (rejection) => set({ rejection }),
  setHelpCardVisible: (isHelpCardVisible) => set({ isHelpCardVisible }),
}));

events.on('storageChanged', () => {
  const { sheet, showDraft } = useSheetStore.getState();
  if (sheet.entryId && !readEntry(sheet.entryId)) {
    showDraft();
  }
});

// A reply that leaves the queue is shown at once if that interrupts nothing. A first line also replaces an old page.
useReplyStore.subscribe(({ queuedEntryIds }, previousState) => {
  const [entry] = difference(previousState.queuedEntryIds, queuedEntryIds).map(readEntry);
  const { sheet, showLiveEntry } = useSheetStore.getState();
  if (!entry || entry.id === sheet.entryId) {
    return;
  }
  const draftState = useDraftStore.getState();
  const isDraftUnused = selectIsDraftEmpty(draftState) && draftState.tool === 'pen';
  if (isDraftUnused && (sheet.kind === 'draft' || entry.type === 'firstLine')) {
    showLiveEntry(entry.id);
  }
});

export default useSheetStore;
