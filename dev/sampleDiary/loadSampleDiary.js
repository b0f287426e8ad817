import { min, parse, subDays } from 'date-fns';
import { v4 as createId } from 'uuid';
import { createEntry, createReply } from '../../src/rules/entries.js';
import { applyAnswer } from '../../src/rules/memory/applyAnswer.js';
import { applySeal } from '../../src/rules/trust.js';
import { getNow } from '../../src/services/adapters.js';
import { commitChanges, readRecord, writeRecord } from '../../src/services/storage/database.js';
import { listIndexInsertChanges } from '../../src/services/storage/entryIndex.js';
import { writeInk } from '../../src/services/storage/inkStorage.js';
import { getEntryRecord, RECORDS } from '../../src/services/storage/records.js';
import { drawSailingBoat } from '../handwriting/sketches.js';
import { synthesiseHandwriting } from '../handwriting/synthesiseHandwriting.js';
import { SAMPLE_PAGES } from './samplePages.js';

const HANDWRITING_OPTIONS = { left: 180, top: 170, size: 34, maxWidth: 620 };

const createStrokes = (text, isSketch) =>
  (isSketch
    ? drawSailingBoat({ left: 380, top: 160 })
    : synthesiseHandwriting(text, { ...HANDWRITING_OPTIONS, seed: text })
  ).map((points) => ({ points, isSketch }));

/** Stores an answered page as though it had been sealed at `sealedAt`, and resolves to its id. */
export const storeSamplePage = async ({
  sealedAt,
  text = '',
  reply,
  effect,
  fact,
  isSketch = false,
  isAnimated = false,
  isTyped = false,
}) => {
  const id = createId();
  const now = new Date(sealedAt);
  const recognizedText = effect ? `${text}\n${effect}` : text;
  const strokes = isTyped ? [] : createStrokes(recognizedText, isSketch);
  if (strokes.length > 0) {
    await writeInk(id, strokes);
  }
  const replyFields = {
    id: createId(),
    kind: isSketch ? 'drawingComment' : 'reply',
    status: 'written',
    isCounted: true,
  };
  const entry = createEntry(
    {
      id,
      recognizedText,
      prose: text,
      strokeCount: strokes.length,
      drawing: isSketch,
      isAnimated,
      effectsApplied: effect ? [effect] : [],
      replies: [createReply({ ...replyFields, text: reply ?? 'Well met.' }, now)],
    },
    now,
  );
  commitChanges([[getEntryRecord(id), entry], ...listIndexInsertChanges(entry)]);
  if (fact) {
    writeRecord(
      RECORDS.memory,
      applyAnswer(readRecord(RECORDS.memory), { facts: [fact] }, { pageId: id, now, createId }),
    );
  }
  return id;
};

export const loadSampleDiary = async () => {
  const now = getNow();
  for (const { dayOffset, time, ...page } of [...SAMPLE_PAGES].reverse()) {
    await storeSamplePage({ ...page, sealedAt: min([now, parse(time, 'HH:mm', subDays(now, dayOffset))]) });
  }
  writeRecord(RECORDS.trust, applySeal(readRecord(RECORDS.trust), now));
};
