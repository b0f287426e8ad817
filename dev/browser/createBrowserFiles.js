import { createStore, del, delMany, get, keys, set, update } from 'idb-keyval';

/** The Files and Share interfaces over IndexedDB. Sharing a file downloads it. */
export const createBrowserFiles = () => {
  const store = createStore('inkwake-files', 'files');

  const readBlob = async (path) => {
    const content = await get(path, store);
    if (!content) {
      throw new Error(`ENOENT: path "${path}" does not exist.`);
    }
    return new Blob([content], { type: 'text/plain;charset=utf-8' });
  };

  const files = {
    readBytes: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
    writeBytes: (path, bytes) => set(path, bytes, store),
    appendText: (path, text) => update(path, (content) => new Blob([content ?? '', text]), store),
    moveFile: async (sourcePath, targetPath) => {
      if (await get(targetPath, store)) {
        throw new Error(`EEXIST: targetPath "${targetPath}" already exists.`);
      }
      await set(targetPath, await readBlob(sourcePath), store);
      await del(sourcePath, store);
    },
    deletePath: async (path) => {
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
