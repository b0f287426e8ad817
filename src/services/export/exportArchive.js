import { chunk } from 'es-toolkit';
import { EXPORT_DIRECTORY } from '../../constants/storageKeys.js';
import {
  formatDateHeading,
  formatEntry,
  formatExportHeader,
  getExportFileName,
} from '../../rules/export/exportText.js';
import { getLocalDate } from '../../utils/dates.js';
import { logFailure } from '../../utils/logger.js';
import { getAdapters, getNow } from '../adapters.js';
import { finishPendingErasure } from '../erasure.js';
import { countPages, listMonthKeys, readMonthIndex } from '../storage/entryIndex.js';
import { readEntry } from '../storage/entryStorage.js';
import { runWithStorageLock } from '../storage/storageLock.js';

const TEMPORARY_PATH = `${EXPORT_DIRECTORY}/export.tmp`;
const ENTRIES_PER_CHUNK = 200;

const deleteExports = () => getAdapters().files.deletePath(EXPORT_DIRECTORY);

/** Never rejects. Launch calls it too, for an export that a crash interrupted. */
export const deletePartialExport = () =>
  getAdapters().files.deletePath(TEMPORARY_PATH).catch((error) => logFailure('deletePartialExport', error));

const listExportItems = () => listMonthKeys().flatMap(readMonthIndex).map(({ id, localDate }, index, items) => ({
  id,
  localDate,
  isFirstOfDay: localDate !== items[index - 1]?.localDate,
}));

const formatItem = ({ id, localDate, isFirstOfDay }) =>
  (isFirstOfDay ? formatDateHeading(localDate) : '') + formatEntry(readEntry(id));

/** Resolves to the path of the complete file, or to null when `signal` aborts. */
const writeExport = async ({ signal, onProgress }) => {
  const { files } = getAdapters();
  const localDate = getLocalDate(getNow());
  const chunks = chunk(listExportItems(), ENTRIES_PER_CHUNK);
  await files.appendText(TEMPORARY_PATH, formatExportHeader({ pageCount: countPages(), localDate }));
  for (const [index, items] of chunks.entries()) {
    await files.appendText(TEMPORARY_PATH, items.map(formatItem).join(''));
    onProgress?.((index + 1) / chunks.length);
    if (signal?.aborted) {
      return null;
    }
  }
  const path = `${EXPORT_DIRECTORY}/${getExportFileName(localDate)}`;
  await files.moveFile(TEMPORARY_PATH, path);
  return path;
};

const replaceExport = async (options) => {
  await finishPendingErasure();
  await deleteExports();
  try {
    return await writeExport(options);
  } finally {
    await deletePartialExport();
  }
};

/**
 * Writes the whole archive to one text file, which replaces any earlier export, and opens the share sheet.
 * @param {{signal?: AbortSignal, onProgress?: (fraction: number) => void}} [options]
 * @returns {Promise<'shared' | 'cancelled' | 'writeFailed' | 'shareFailed'>} Dismissing the sheet counts as shared.
 */
export const exportArchive = async (options = {}) => {
  let path = null;
  try {
    // The lock is released before sharing, because the share sheet can stay open indefinitely.
    path = await runWithStorageLock(() => replaceExport(options));
    if (!path) {
      return 'cancelled';
    }
    await getAdapters().share.shareFile(path);
    return 'shared';
  } catch (error) {
    logFailure('exportArchive', error);
    return path ? 'shareFailed' : 'writeFailed';
  }
};
