import { expect, test } from 'vitest';
import { launchTestApp } from '../support/createTestDevice.js';

const createSettingsStore = async () => {
  const { app } = await launchTestApp();
  const { createStorageStore } = await import('../../src/stores/createStorageStore.js');
  return { app, useStore: createStorageStore(() => app.readRecord(app.RECORDS.settings)) };
};

test('a store created after launch starts with the stored state', async () => {
  const { useStore } = await createSettingsStore();
  expect(useStore.getState().hand).toBe('right');
});

test('a store follows storage changes', async () => {
  const { app, useStore } = await createSettingsStore();
  app.updateSettings({ hand: 'left' });
  expect(useStore.getState().hand).toBe('left');
});
