import AxeBuilder from '@axe-core/playwright';
import { expect, test as baseTest } from '@playwright/test';
import { createDiaryDriver } from './createDiaryDriver.js';

export const VIEWPORTS = {
  'large landscape': { width: 1366, height: 1024 },
  landscape: { width: 1194, height: 834 },
  portrait: { width: 834, height: 1194 },
  'split screen': { width: 507, height: 834 },
  phone: { width: 390, height: 844 },
};

// Chromium logs this itself for the failed requests that tests arrange.
const NETWORK_FAILURE_LOG = /^Failed to load resource/;

/** `diary` is a driver for a freshly installed app. The test fails if the app logs an error or calls another origin. */
export const test = baseTest.extend({
  diary: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_FAILURE_LOG.test(message.text())) {
        problems.push(`Console error: ${message.text()}`);
      }
    });
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== new URL(baseURL).origin) {
        problems.push(`Request to another origin: ${request.url()}`);
      }
    });
    const diary = await createDiaryDriver(page);
    await diary.openApp();
    await runTest(diary);
    expect(problems).toEqual([]);
  },
});

export const listSeriousAxeViolations = async (page) => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
};

export { expect };
