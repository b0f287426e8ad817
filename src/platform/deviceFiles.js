import { appendFile, exists, moveFile, readFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import base64 from 'base64-js';
import { createDataDirectory, resolveDataPath } from './dataDirectory.js';

const createParentDirectory = (path) => createDataDirectory(path.slice(0, path.lastIndexOf('/')));

/** @type {import('../services/adapters.js').Files} */
export const deviceFiles = {
  readBytes: async (path) => base64.toByteArray(await readFile(resolveDataPath(path), 'base64')),

  writeBytes: async (path, bytes) => {
    await createParentDirectory(path);
    await writeFile(resolveDataPath(path), base64.fromByteArray(bytes), 'base64');
  },

  appendText: async (path, text) => {
    await createParentDirectory(path);
    await appendFile(resolveDataPath(path), text, 'utf8');
  },

  moveFile: async (sourcePath, targetPath) => {
    // The library rejects an existing target on iOS, but overwrites it on Android.
    if (await exists(resolveDataPath(targetPath))) {
      throw new Error(`Cannot move "${sourcePath}": targetPath "${targetPath}" exists`);
    }
    await moveFile(resolveDataPath(sourcePath), resolveDataPath(targetPath));
  },

  deletePath: async (path) => {
    if (await exists(resolveDataPath(path))) {
      await unlink(resolveDataPath(path));
    }
  },
};
