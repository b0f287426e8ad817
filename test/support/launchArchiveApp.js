import { createTestDevice } from './createTestDevice.js';

/** Imports the export and search services of the latest launch of `device`. */
export const importArchiveServices = async (device) => {
  const { exportArchive } = await import('../../src/services/export/exportArchive.js');
  const { searchArchive } = await import('../../src/services/archive/searchArchive.js');
  const { readNewestItems } = await import('../../src/services/archive/readArchive.js');
  return {
    exportArchive,
    searchArchive,
    readNewestItems,

    listExportPaths: () => [...device.disk.fileContents.keys()].filter((path) => path.startsWith('exports/')),

    /** Exports, and resolves to the content of the shared file. */
    exportText: async () => {
      await exportArchive();
      const [path] = device.share.shareFile.mock.lastCall;
      return device.disk.fileContents.get(path).toString('utf8');
    },

    findPageIds: async (query) => {
      const reports = [];
      await searchArchive(query, { onResults: (results) => reports.push(results) });
      const { exactItems, nearItems } = reports.at(-1);
      return [...exactItems, ...nearItems].map(({ id }) => id);
    },
  };
};

export const launchArchiveApp = async (device = createTestDevice()) => {
  const app = await device.launchApp();
  return { device, app: { ...app, ...await importArchiveServices(device) } };
};

/** Stores `pageCount` pages that each contain "tide", in the latest launch. */
export const storeManyPages = async (pageCount) => {
  const { storeBulkPages } = await import('../../dev/sampleDiary/storeBulkPages.js');
  await storeBulkPages({ pageCount, vocabulary: ['tide'] });
};
