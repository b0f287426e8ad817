import { create } from 'zustand';
import { mentionsSelfHarm } from '../rules/selfHarm.js';
import { resumeBlockedAnimation } from '../services/pages/castSpells.js';
import { correctPage } from '../services/pages/correctPage.js';
import { sealPage } from '../services/pages/sealPage.js';
import { playSound } from '../services/sounds.js';
import useDraftStore from './draftStore.js';
import { reportStorageFailure } from './reportStorageFailure.js';
import useSheetStore from './sheetStore.js';

const checkForSelfHarm = ({ page, text }) => {
  if (mentionsSelfHarm(page ? page.recognizedText : text)) {
    useSheetStore.getState().setHelpCardVisible(true);
  }
};

/** Each action resolves to its service's result, or to undefined when storage failed. */
const useSealStore = create((set, get) => ({
  isSealing: false,

  sealDraft: async (options) => {
    if (get().isSealing) {
      return undefined;
    }
    const { draft, startNewDraft } = useDraftStore.getState();
    set({ isSealing: true });
    const result = await reportStorageFailure(sealPage)(draft, options);
    set({ isSealing: false });
    if (result?.page) {
      playSound('seal');
      startNewDraft(draft);
      useSheetStore.getState().showLiveEntry(draft.id, { ...draft, casts: result.casts });
    } else if (result) {
      useSheetStore.getState().setRejection(result.rejection);
    }
    checkForSelfHarm(result ?? { text: draft.typedText });
    return result;
  },

  correctPage: reportStorageFailure(async (pageId, text) => {
    const result = await correctPage(pageId, text);
    checkForSelfHarm(result);
    if (result.page) {
      useSheetStore.getState().updateLiveSheet({ casts: result.casts, isSkipped: false });
    }
    return result;
  }),

  resumeBlockedAnimation: reportStorageFailure(async (pageId) => {
    useSheetStore.getState().updateLiveSheet({ casts: await resumeBlockedAnimation(pageId) });
  }),
}));

export default useSealStore;
