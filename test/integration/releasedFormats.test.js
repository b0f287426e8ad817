import { describe, expect, test } from 'vitest';
import storageV1 from '../fixtures/storage-v1.json';
import { createStroke, createTestDevice } from '../support/createTestDevice.js';

// Each fixture is the same diary as one storage version saved it. Never regenerate one: add the next.
const FIXTURES = [[1, storageV1]];

const launchOnFixture = ({ stores, base64Files }) => {
  const device = createTestDevice();
  device.isOnline = false;
  for (const [storeId, items] of Object.entries(stores)) {
    Object.entries(items).forEach(([key, value]) => device.disk.getStore(storeId).set(key, value));
  }
  for (const [path, content] of Object.entries(base64Files)) {
    device.disk.fileContents.set(path, Buffer.from(content, 'base64'));
  }
  return device.launchApp();
};

describe.each(FIXTURES)('storage version %i', (_version, fixture) => {
  test('opens its pages and replies', async () => {
    const app = await launchOnFixture(fixture);
    expect(app.listEntries()).toMatchObject([
      { prose: 'hello', localDate: '2027-01-08', effectsApplied: ['glow'], replies: [{ text: 'Well met.' }] },
      { prose: 'Żółć café 李 🙂', replies: [{ status: 'pending' }] },
    ]);
  });

  test('opens its ink', async () => {
    const app = await launchOnFixture(fixture);
    expect(await app.readInk(app.listEntries()[0])).toEqual([createStroke(0), createStroke(1, true)]);
  });

  test('opens its draft', async () => {
    const app = await launchOnFixture(fixture);
    expect(app.loadDraft()).toMatchObject({ strokes: [createStroke(0)], typedText: 'half a thought' });
  });

  test.each([
    ['settings', { hand: 'left' }],
    ['trust', { points: 2, streakDays: 1 }],
    ['usage', { replies: 1 }],
    ['entitlement', { tier: 'pact' }],
    ['memory', { memories: [{ fact: 'Likes rain' }] }],
    ['boundWords', [{ word: 'glimmer', effect: 'glow' }]],
    ['chapterProgress', [{ chapterNo: 1, choices: [1] }]],
  ])('opens its %s record', async (recordName, expectedValue) => {
    const app = await launchOnFixture(fixture);
    expect(app.readRecord(app.RECORDS[recordName])).toMatchObject(expectedValue);
  });
});
