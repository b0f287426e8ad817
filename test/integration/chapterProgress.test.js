import { expect, test } from 'vitest';
import { launchTestApp } from '../support/createTestDevice.js';

const saveChoices = async (chapterNo, choices) => {
  const { saveChoice } = await import('../../src/services/chapterProgress.js');
  choices.forEach((optionIndex, decisionIndex) => saveChoice(chapterNo, decisionIndex, optionIndex));
};

test('choices survive a relaunch', async () => {
  const { device } = await launchTestApp();
  await saveChoices(1, [1, 0]);
  const app = await device.launchApp();
  expect(app.readRecord(app.RECORDS.chapterProgress)).toMatchObject([{ state: 'inProgress', choices: [1, 0] }]);
});

test('a reply request carries the choices of completed story chapters only', async () => {
  const { app, device } = await launchTestApp();
  await saveChoices(1, [1, 0, 1]);
  await saveChoices(2, [2]);
  await saveChoices(101, [0, 0]);
  await app.sealText('Good evening');
  expect(device.listRequestBodies()[0].chapters).toEqual([{ chapterNo: 1, choices: [1, 0, 1] }]);
});
