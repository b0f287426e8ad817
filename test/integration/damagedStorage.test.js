import { expect, test, vi } from 'vitest';
import { createStroke, launchTestApp } from '../support/createTestDevice.js';

const launchWithTwoPages = async () => {
  const { app, device } = await launchTestApp();
  const sealInk = async () => (await app.sealPage({ ...app.createDraft(), strokes: [createStroke(0)] })).page;
  const pages = [await sealInk(), await sealInk()];
  await app.processReplyQueue();
  return { app, device, pages };
};

test('a corrupt ink file costs only that page its ink', async () => {
  const { app, device, pages } = await launchWithTwoPages();
  device.disk.fileContents.get(`ink/${pages[0].id}.ink`)[8] ^= 1;
  expect(await Promise.all(app.listEntries().map(app.readInk))).toEqual([null, [createStroke(0)]]);
});

test('a damaged entry is quarantined alone', async () => {
  const { device, pages } = await launchWithTwoPages();
  device.disk.getStore('archive').set(`entry:${pages[0].id}`, '{"half');
  expect((await device.launchApp()).listEntries()).toMatchObject([null, { id: pages[1].id }]);
  expect(device.disk.getStore('archive').get(`quarantine:entry:${pages[0].id}`)).toBe('{"half');
});

test('deletePage removes a quarantined entry', async () => {
  const { app, device, pages } = await launchWithTwoPages();
  device.disk.getStore('archive').set(`entry:${pages[0].id}`, '{"half');
  app.readEntry(pages[0].id);
  await app.deletePage(pages[0]);
  expect(device.disk.dumpContents()).not.toContain('{"half');
});

test.each(['month:2027-01', 'pageCountByMonth'])('a damaged %s index is rebuilt from the entries', async (key) => {
  const { device } = await launchWithTwoPages();
  device.disk.getStore('archive').set(key, '[[');
  const app = await device.launchApp();
  await app.sealText('third');
  expect(app.listEntries().map(({ prose }) => prose)).toEqual(['hello', 'hello', 'third']);
});

test('a damaged draft stroke does not cost the others', async () => {
  const { app, device } = await launchTestApp();
  const { id } = app.createDraft();
  app.saveDraftStroke(id, createStroke(1));
  device.disk.getStore('draft').set(`${id}:0`, 'AAAA');
  expect(app.loadDraft().strokes).toEqual([createStroke(1)]);
});

test('storage from a newer version is refused and left untouched', async () => {
  const { device } = await launchWithTwoPages();
  device.disk.getStore('system').set('storageVersion', '99');
  const expectedContents = device.disk.dumpContents();
  await expect(device.launchApp()).rejects.toThrow('storageVersion is 99');
  expect(device.disk.dumpContents()).toBe(expectedContents);
});

test('migration resumes at the step that was interrupted', async () => {
  const { app } = await launchTestApp();
  const migrations = [vi.fn(), vi.fn().mockRejectedValueOnce(new Error('killed'))];
  await expect(app.migrateStorage(migrations)).rejects.toThrow('killed');
  await app.migrateStorage(migrations);
  expect(migrations.map(({ mock }) => mock.calls.length)).toEqual([1, 2]);
});

test('the diary can be read while the disk is full', async () => {
  const { app, device } = await launchTestApp();
  device.disk.injectFault('diskFull', 1);
  await app.sealText('only in the journal');
  expect((await device.launchApp()).listEntries()).toMatchObject([{ prose: 'only in the journal' }]);
});

test('a value that would be quarantined on reading is refused on writing', async () => {
  const { app } = await launchTestApp();
  expect(() => app.updateSettings({ hand: 'both' })).toThrow();
  expect(app.readRecord(app.RECORDS.settings).hand).toBe('right');
});
