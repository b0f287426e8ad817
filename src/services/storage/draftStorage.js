import base64 from 'base64-js';
import { sortBy, uniq } from 'es-toolkit';
import { v4 as createId } from 'uuid';
import { STORE_IDS } from '../../constants/storageKeys.js';
import { decodeStrokes, encodeStrokes } from '../../ink/strokeCodec.js';
import { logFailure } from '../../utils/logger.js';
import { getAdapters } from '../adapters.js';
import { readEntry } from './entryStorage.js';

// Keys are "<draftId>:<strokeId>" and "<draftId>:text". One key a stroke keeps the cost of a save constant.
const TEXT_FIELD = 'text';

const getStorage = () => getAdapters().keyValueStorage;

const listDraftItems = () =>
  getStorage()
    .listKeys(STORE_IDS.draft)
    .map((key) => {
      const [draftId, field] = key.split(':');
      return { key, draftId, field };
    });

export const createDraft = () => ({ id: createId(), strokes: [], typedText: '' });

export const saveDraftStroke = (draftId, stroke) =>
  getStorage().setItem(STORE_IDS.draft, `${draftId}:${stroke.id}`, base64.fromByteArray(encodeStrokes([stroke])));

export const removeDraftStroke = (draftId, stroke) =>
  getStorage().removeItem(STORE_IDS.draft, `${draftId}:${stroke.id}`);

export const saveDraftText = (draftId, text) =>
  getStorage().setItem(STORE_IDS.draft, `${draftId}:${TEXT_FIELD}`, text);

const readDraftStroke = ({ key, field }) => {
  try {
    const [stroke] = decodeStrokes(base64.toByteArray(getStorage().getItem(STORE_IDS.draft, key)));
    return { ...stroke, id: Number(field) };
  } catch (error) {
    logFailure('readDraftStroke', error);
    return null;
  }
};

const findUnsealedDraftId = (items) =>
  uniq(items.map(({ draftId }) => draftId)).find((draftId) => !readEntry(draftId));

export const loadDraft = () => {
  const items = listDraftItems();
  const id = findUnsealedDraftId(items);
  if (!id) {
    return createDraft();
  }
  const strokes = items.filter(({ draftId, field }) => draftId === id && field !== TEXT_FIELD).map(readDraftStroke);
  return {
    id,
    strokes: sortBy(strokes.filter(Boolean), ['id']),
    typedText: getStorage().getItem(STORE_IDS.draft, `${id}:${TEXT_FIELD}`) ?? '',
  };
};

/** Removes the draft copies of pages that have been sealed. */
export const discardSealedDrafts = async () => {
  const items = listDraftItems();
  const unsealedId = findUnsealedDraftId(items);
  if (unsealedId) {
    items
      .filter(({ draftId }) => draftId !== unsealedId)
      .forEach(({ key }) => getStorage().removeItem(STORE_IDS.draft, key));
  } else if (items.length > 0) {
    await getStorage().deleteStore(STORE_IDS.draft);
  }
};
