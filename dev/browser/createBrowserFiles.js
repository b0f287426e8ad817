import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

/** The Files and Share interfaces over IndexedDB. Sharing a file downloads it. */
export const createBrowserFiles = () => {
  const store = createStore('inkwake-files', 'files');
  // IndexedDB copies a Blob at every write, so an appended file stays in memory until it is moved.
  const appendedBlobs = new Map();

  const readBlob = async (path) => {
    const content = appendedBlobs.get(path) ?? await get(path, store);
    if (!content) {
      throw new Error(`ENOENT: path "${path}" does not exist.`);
    }
    return new Blob([content], { type: 'text/plain;charset=utf-8' });
  };

  const files = {
    readBytes: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
    writeBytes: (path, bytes) => set(path, bytes, store),
    appendText: async (path, text) => {
      const storedContent = await get(path, store);
      appendedBlobs.set(path, new Blob([appendedBlobs.get(path) ?? storedContent ?? '', text]));
    },
    moveFile: async (sourcePath, targetPath) => {
      if (await get(targetPath, store)) {
        throw new Error(`EEXIST: targetPath "${targetPath}" already exists.`);
      }
      await set(targetPath, await readBlob(sourcePath), store);
      appendedBlobs.delete(sourcePath);
      await del(sourcePath, store);
    },
    deletePath: async (path) => {
      appendedBlobs.delete(path);
      const paths = await keys(store);
      await delMany(paths.filter((candidate) => candidate === path || candidate.startsWith(`${path}/`)), store);
    },
  };

  const shareFile = async (path) => {
    const href = URL.createObjectURL(await readBlob(path));
    Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click();
    URL.revokeObjectURL(href);
  };

  return { files, share: { shareFile } };
};
