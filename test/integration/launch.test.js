import { addDays } from 'date-fns';
import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../support/createTestDevice.js';

const countArchiveReadsAtLaunch = async (pageCount) => {
  const { app, device } = await launchTestApp();
  for (let index = 0; index < pageCount; index++) {
    device.now = addDays(device.now, 10);
    await app.sealText('hello');
  }
  const readSpy = vi.spyOn(device.disk.getStore('archive'), 'get');
  await device.launchApp();
  return readSpy.mock.calls.length;
};

test('launch reads no more of a long diary than of a single page', async () => {
  expect(await countArchiveReadsAtLaunch(100)).toBe(await countArchiveReadsAtLaunch(1));
});
