import { attemptAsync, range } from 'es-toolkit';
import { expect } from 'vitest';
import { launchTestApp } from './createTestDevice.js';

/**
 * Runs `act` once for each storage write that it makes, with a `faultType` fault at that write. Then relaunches the app
 * and calls `verify`. Each callback receives {device, app} and whatever `arrange` returned.
 */
export const runWithFaultAtEveryWrite = async (faultType, { arrange, act, verify }) => {
  const createContext = async () => {
    const context = await launchTestApp();
    return { ...context, ...await arrange(context) };
  };

  const dryRun = await createContext();
  const initialWriteCount = dryRun.device.disk.getWriteCount();
  await act(dryRun);
  const writeCount = dryRun.device.disk.getWriteCount() - initialWriteCount;
  expect(writeCount).toBeGreaterThan(0);

  for (const writeIndex of range(writeCount)) {
    const context = await createContext();
    context.device.disk.injectFault(faultType, writeIndex);
    const [error] = await attemptAsync(() => act(context));
    context.device.disk.clearFault();
    await verify({ ...context, app: await context.device.launchApp(), writeIndex, hasActFailed: error !== null });
  }
};
