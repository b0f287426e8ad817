import { addDays } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { createStroke } from '../support/createTestDevice.js';
import { runWithFaultAtEveryWrite } from '../support/runWithFaultAtEveryWrite.js';

const MARKER = 'zanzibar marmalade';
const STROKES = [createStroke(0), createStroke(1), createStroke(2)];

const saveDraft = ({ app }) => {
  const draft = { ...app.createDraft(), strokes: STROKES, typedText: MARKER };
  STROKES.forEach((stroke) => app.saveDraftStroke(draft.id, stroke));
  app.saveDraftText(draft.id, MARKER);
  return { draft, installId: app.readRecord(app.RECORDS.installId) };
};

const sealAndAnswer = async ({ app, draft }) => {
  await app.sealPage(draft);
  await app.processReplyQueue();
};

const storeAnsweredPage = async ({ app }) => {
  const saved = saveDraft({ app });
  await sealAndAnswer({ app, ...saved });
  return saved;
};

describe.each(['kill', 'diskFull'])('case 3: a %s fault at every write', (faultType) => {
  test('of writing keeps every stroke that was saved', () =>
    runWithFaultAtEveryWrite(faultType, {
      arrange: ({ app }) => ({ draft: app.createDraft() }),
      act: ({ app, draft }) => STROKES.forEach((stroke) => app.saveDraftStroke(draft.id, stroke)),
      verify: ({ app, writeIndex }) => expect(app.loadDraft().strokes).toEqual(STROKES.slice(0, writeIndex)),
    }));

  test('of a seal leaves the ink in either the draft or the page', () =>
    runWithFaultAtEveryWrite(faultType, {
      arrange: saveDraft,
      act: sealAndAnswer,
      verify: async ({ app }) => {
        const sealedStrokes = await Promise.all(app.listEntries().map(app.readInk));
        expect([...app.loadDraft().strokes, ...sealedStrokes.flat()]).toEqual(STROKES);
      },
    }));

  test('of a seal stores the page exactly when the seal succeeds', () =>
    runWithFaultAtEveryWrite(faultType, {
      arrange: saveDraft,
      act: sealAndAnswer,
      verify: ({ app, hasActFailed }) => expect(app.countPages()).toBe(hasActFailed ? 0 : 1),
    }));

  test('of a seal and its reply counts everything once', () =>
    runWithFaultAtEveryWrite(faultType, {
      arrange: saveDraft,
      act: sealAndAnswer,
      verify: async ({ app, draft }) => {
        await sealAndAnswer({ app, draft });
        expect(app.listEntries()).toMatchObject([{ replies: [{ status: 'written' }] }]);
        expect(app.readRecord(app.RECORDS.usage).replies).toBe(1);
        expect(app.readRecord(app.RECORDS.trust).points).toBe(1);
        expect(app.readRecord(app.RECORDS.memory).memories).toHaveLength(1);
      },
    }));

  test('of a first line yields exactly one', () =>
    runWithFaultAtEveryWrite(faultType, {
      arrange: async ({ app, device }) => {
        await app.sealText('Good night');
        device.now = addDays(device.now, 2);
      },
      act: ({ app }) => app.resumeBackgroundWork(),
      verify: ({ app }) => expect(app.listEntries().map(({ type }) => type)).toEqual(['page', 'firstLine']),
    }));

  // The first write of each deletion is its marker. If that fails, nothing has been deleted.
  const expectAllOrNothingDeleted = async ({ app, device, draft, writeIndex }) => {
    if (writeIndex === 0) {
      expect(await app.readInk(app.readEntry(draft.id))).toEqual(STROKES);
    } else {
      expect(app.listEntries()).toEqual([]);
      expect(device.disk.fileContents.size).toBe(0);
      expect(device.disk.dumpContents()).not.toContain(MARKER);
    }
  };

  test('of deletePage deletes all of the page or none', () =>
    runWithFaultAtEveryWrite(faultType, {
      arrange: storeAnsweredPage,
      act: ({ app, draft }) => app.deletePage(app.readEntry(draft.id)),
      verify: expectAllOrNothingDeleted,
    }));

  test.each(['deleteArchive', 'eraseAllData'])('of %s deletes all of the pages or none', (actionName) =>
    runWithFaultAtEveryWrite(faultType, {
      arrange: storeAnsweredPage,
      act: ({ app }) => app[actionName](),
      verify: expectAllOrNothingDeleted,
    }));

  test('of deleteArchive keeps the profile', () =>
    runWithFaultAtEveryWrite(faultType, {
      arrange: async ({ app, device }) => {
        await storeAnsweredPage({ app });
        return { expectedProfile: new Map(device.disk.getStore('profile')) };
      },
      act: ({ app }) => app.deleteArchive(),
      verify: ({ device, expectedProfile }) => expect(device.disk.getStore('profile')).toEqual(expectedProfile),
    }));

  test('of eraseAllData still sends the DELETE for the old installId', () =>
    runWithFaultAtEveryWrite(faultType, {
      arrange: storeAnsweredPage,
      act: ({ app }) => app.eraseAllData(),
      verify: ({ device, installId, writeIndex }) =>
        expect(device.backend.deleteInstall.mock.calls).toEqual(writeIndex === 0 ? [] : [[installId]]),
    }));
});
