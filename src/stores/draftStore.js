import { difference, intersection } from 'es-toolkit';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { MAX_PAGE_STROKES } from '../constants/limits.js';
import { prefetchRecognition } from '../services/recognition.js';
import {
  createDraft,
  loadDraft,
  removeDraftStroke,
  saveDraftStroke,
  saveDraftText,
} from '../services/storage/draftStorage.js';
import { formatCount } from '../utils/text.js';
import { reportStorageFailure } from './reportStorageFailure.js';

const persistEdit = reportStorageFailure((draftId, { added, removed }) => {
  added.forEach((stroke) => saveDraftStroke(draftId, stroke));
  removed.forEach((stroke) => removeDraftStroke(draftId, stroke));
});

const persistText = reportStorageFailure(saveDraftText);

const useDraftStore = create((set, get) => {
  const openDraft = (draft) => {
    const nextStrokeId = (draft.strokes.at(-1)?.id ?? -1) + 1;
    set({ draft, nextStrokeId, undoStack: [], tool: 'pen' });
    prefetchRecognition(draft.strokes);
  };

  // State changes first, so that ink which cannot be saved stays on the page and can still be sealed.
  const applyEdit = ({ added, removed }, undoStack) => {
    const { draft } = get();
    const strokes = [...difference(draft.strokes, removed), ...added].sort((first, second) => first.id - second.id);
    set({ draft: { ...draft, strokes }, undoStack });
    persistEdit(draft.id, { added, removed });
    prefetchRecognition(strokes);
  };

  const pushEdit = (edit) => applyEdit(edit, [...get().undoStack, edit]);

  return {
    draft: null,
    nextStrokeId: 0,
    undoStack: [],
    /** @type {'pen' | 'eraser' | 'sketch' | 'keyboard'} */
    tool: 'pen',

    loadDraft: () => openDraft(loadDraft()),
    setTool: (tool) => set({ tool }),

    /** Strokes that were finished while `sealedDraft` was being sealed carry over to the new draft. */
    startNewDraft: (sealedDraft) => {
      const draft = { ...createDraft(), strokes: difference(get().draft.strokes, sealedDraft.strokes) };
      openDraft(draft);
      persistEdit(draft.id, { added: draft.strokes, removed: [] });
    },

    addStroke: (points) => {
      const { draft, nextStrokeId, tool } = get();
      if (draft.strokes.length >= MAX_PAGE_STROKES) {
        const text2 = `A page holds ${formatCount(MAX_PAGE_STROKES, 'stroke')}. Seal it and carry on overleaf.`;
        Toast.show({ type: 'error', text1: 'This page is full', text2 });
        return;
      }
      set({ nextStrokeId: nextStrokeId + 1 });
      pushEdit({ added: [{ id: nextStrokeId, points, isSketch: tool === 'sketch' }], removed: [] });
    },

    eraseStrokes: (strokes) => {
      const removed = intersection(get().draft.strokes, strokes);
      if (removed.length > 0) {
        pushEdit({ added: [], removed });
      }
    },

    undoEdit: () => {
      const { undoStack } = get();
      const edit = undoStack.at(-1);
      if (edit) {
        applyEdit({ added: edit.removed, removed: edit.added }, undoStack.slice(0, -1));
      }
    },

    setTypedText: (typedText) => {
      set({ draft: { ...get().draft, typedText } });
      persistText(get().draft.id, typedText);
    },
  };
});

export const selectIsDraftEmpty = ({ draft }) => draft.strokes.length === 0 && !draft.typedText.trim();

export const selectHasSketch = ({ draft }) => draft.strokes.some(({ isSketch }) => isSketch);

export default useDraftStore;
