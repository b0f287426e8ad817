import { v4 as createId } from 'uuid';
import { MAX_PAGE_CHARACTERS, MIN_RECOGNITION_CONFIDENCE } from '../../constants/limits.js';
import { createEntry, createReply } from '../../rules/entries.js';
import { applySeal } from '../../rules/trust.js';
import { logFailure } from '../../utils/logger.js';
import { getNow } from '../adapters.js';
import { finishPendingErasure } from '../erasure.js';
import { recogniseStrokes } from '../recognition.js';
import { scheduleReply } from '../replies/replyActions.js';
import { processReplyQueue } from '../replies/replyQueue.js';
import { commitChanges, readRecord } from '../storage/database.js';
import { discardSealedDrafts } from '../storage/draftStorage.js';
import { listEntryInsertChanges, readEntry } from '../storage/entryStorage.js';
import { writeInk } from '../storage/inkStorage.js';
import { RECORDS } from '../storage/records.js';
import { runWithStorageLock } from '../storage/storageLock.js';
import { applySpells, listAnimationChanges, loadCasts } from './castSpells.js';

const readHandwriting = async (strokes) => {
  if (strokes.every(({ isSketch }) => isSketch)) {
    return { text: '', rejection: null };
  }
  try {
    const { text, confidence } = await recogniseStrokes(strokes);
    return { text, rejection: confidence >= MIN_RECOGNITION_CONFIDENCE ? null : 'lowConfidence' };
  } catch (error) {
    logFailure('recogniseStrokes', error);
    return { text: '', rejection: 'recognitionFailed' };
  }
};

// Typed text replaces handwriting that could not be read. The strokes are stored either way.
const readDraft = async ({ strokes, typedText }) => {
  const handwriting = await readHandwriting(strokes);
  if (!typedText.trim()) {
    return strokes.length === 0 ? { text: '', rejection: 'empty' } : handwriting;
  }
  const text = handwriting.rejection ? typedText : `${handwriting.text}\n${typedText}`;
  return { text: text.trim(), rejection: null };
};

const buildPage = (draft, recognizedText, shouldDescribeSketch) => {
  const now = getNow();
  const drawing = draft.strokes.some(({ isSketch }) => isSketch);
  const entry = createEntry({ id: draft.id, recognizedText, strokeCount: draft.strokes.length, drawing }, now);
  const { page, animateBlocker } = applySpells(entry);
  const requestedReplies = [drawing && shouldDescribeSketch && 'drawingComment', page.prose && 'reply']
    .filter(Boolean)
    .map((kind) => scheduleReply(createReply({ id: createId(), kind }, now)));
  return { page: { ...page, replies: [...page.replies, ...requestedReplies] }, animateBlocker };
};

const commitPage = (page) => commitChanges([
  ...listEntryInsertChanges(page),
  ...listAnimationChanges(page),
  [RECORDS.trust, applySeal(readRecord(RECORDS.trust), new Date(page.createdAt))],
]);

/**
 * Turns `draft` into a stored page and queues its replies. Rejects, leaving the draft intact, if storage fails.
 * @returns {Promise<{rejection: string, text: string} | {page, casts, animateBlocker}>}
 */
export const sealPage = (draft, { shouldDescribeSketch = false } = {}) => runWithStorageLock(async () => {
  await finishPendingErasure();
  if (readEntry(draft.id)) {
    return { rejection: 'alreadySealed', text: '' };
  }
  const { text, rejection } = await readDraft(draft);
  if (rejection || text.length > MAX_PAGE_CHARACTERS) {
    return { rejection: rejection ?? 'tooLong', text };
  }
  if (draft.strokes.length > 0) {
    await writeInk(draft.id, draft.strokes);
  }
  const { page, animateBlocker } = buildPage(draft, text, shouldDescribeSketch);
  commitPage(page);
  processReplyQueue();
  await discardSealedDrafts().catch((error) => logFailure('discardSealedDrafts', error));
  return { page, animateBlocker, casts: await loadCasts(page, page.effectsApplied) };
});
