import { vi } from 'vitest';
import { createMemoryDisk } from './createMemoryDisk.js';

export const DEFAULT_ANSWER = { text: 'Well met.', facts: ['Likes rain'] };

const importServices = async () =>
  Object.assign(
    {},
    await import('../../src/services/adapters.js'),
    await import('../../src/services/erasure.js'),
    await import('../../src/services/events.js'),
    await import('../../src/services/lifecycle.js'),
    await import('../../src/services/memories.js'),
    await import('../../src/services/profile.js'),
    await import('../../src/services/pages/castSpells.js'),
    await import('../../src/services/pages/correctPage.js'),
    await import('../../src/services/pages/deletePage.js'),
    await import('../../src/services/pages/sealPage.js'),
    await import('../../src/services/replies/replyActions.js'),
    await import('../../src/services/replies/replyQueue.js'),
    await import('../../src/services/storage/database.js'),
    await import('../../src/services/storage/draftStorage.js'),
    await import('../../src/services/storage/entryIndex.js'),
    await import('../../src/services/storage/entryStorage.js'),
    await import('../../src/services/storage/inkStorage.js'),
    await import('../../src/services/storage/migrations.js'),
    await import('../../src/services/storage/records.js'),
  );

export const createStroke = (id, isSketch = false) => ({
  id,
  isSketch,
  points: [
    [10 * id, 20, 0.5],
    [10 * id + 8, 60, 0.7],
  ],
});

/** A device with stand-ins for every adapter. Its disk persists from one launchApp() to the next. */
export const createTestDevice = () => {
  const disk = createMemoryDisk();
  let connection = null;

  const device = {
    disk,
    now: new Date('2027-01-08T20:00:00'),
    isOnline: true,
    billing: null,
    recogniser: { recognise: vi.fn(async () => ({ text: 'hello', confidence: 0.9 })) },
    backend: { requestAnswer: vi.fn(async () => DEFAULT_ANSWER), deleteInstall: vi.fn(async () => {}) },
    share: { shareFile: vi.fn(async () => {}) },

    listRequestBodies: () => device.backend.requestAnswer.mock.calls.map(([, body]) => body),

    /**
     * Kills the previous launch and starts a new one with fresh module state. Resolves to the services, once the
     * launch's background work has settled. A module imported after this call belongs to the new launch.
     */
    launchApp: async () => {
      connection?.disconnect();
      connection = disk.connect();
      vi.resetModules();
      const services = await importServices();
      services.setAdapters({
        keyValueStorage: connection.keyValueStorage,
        files: connection.files,
        recogniser: device.recogniser,
        backend: device.backend,
        share: device.share,
        billing: device.billing,
        network: { isOnline: () => device.isOnline },
        clock: { getNow: () => device.now },
      });
      await services.openStorage();
      await services.resumeBackgroundWork();

      return {
        ...services,
        listEntries: () =>
          services
            .listMonthKeys()
            .flatMap(services.readMonthIndex)
            .map(({ id }) => services.readEntry(id)),

        /** Seals a typed page and waits for the reply queue. */
        sealText: async (typedText) => {
          const result = await services.sealPage({ ...services.createDraft(), typedText });
          await services.processReplyQueue();
          return result;
        },
      };
    },
  };
  return device;
};

export const launchTestApp = async () => {
  const device = createTestDevice();
  return { device, app: await device.launchApp() };
};
