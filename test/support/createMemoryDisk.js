/**
 * In-memory KeyValueStorage and Files whose contents outlive a launch, with fault injection.
 *
 * A 'kill' fault fails the chosen write and every later one from that launch. A 'diskFull' fault fails every write
 * that needs space until clearFault(). A file write that fails leaves half of its content behind.
 */
export const createMemoryDisk = () => {
  const stores = new Map();
  const fileContents = new Map();
  let fault = null;
  let writeCount = 0;

  const getStore = (storeId) => stores.get(storeId) ?? stores.set(storeId, new Map()).get(storeId);

  /** Returns the adapters for one launch. After disconnect() they cannot write. */
  const connect = () => {
    let isConnected = true;

    const beginWrite = ({ needsSpace, onInterrupt }) => {
      if (!isConnected) {
        throw new Error('The process that owns this connection has been killed.');
      }
      writeCount += 1;
      if (fault && writeCount > fault.lastWriteCount && (needsSpace || fault.type === 'kill')) {
        isConnected = fault.type !== 'kill';
        onInterrupt?.();
        // react-native-fs reports every failed write on iOS as ENOENT.
        throw Object.assign(new Error(`Injected ${fault.type} fault at write ${writeCount}.`), { code: 'ENOENT' });
      }
    };

    const readFile = (path) => {
      if (!fileContents.has(path)) {
        throw Object.assign(new Error(`path "${path}" does not exist.`), { code: 'ENOENT' });
      }
      return fileContents.get(path);
    };

    const writeFile = (path, existingBytes, bytes) => {
      const store = (newBytes) => fileContents.set(path, Buffer.concat([existingBytes, newBytes]));
      beginWrite({ needsSpace: true, onInterrupt: () => store(bytes.subarray(0, bytes.length / 2)) });
      store(bytes);
    };

    const keyValueStorage = {
      getItem: (storeId, key) => getStore(storeId).get(key),
      listKeys: (storeId) => [...getStore(storeId).keys()],
      setItem: (storeId, key, value) => {
        beginWrite({ needsSpace: true });
        getStore(storeId).set(key, value);
      },
      removeItem: (storeId, key) => {
        beginWrite({ needsSpace: false });
        getStore(storeId).delete(key);
      },
      compactStore: () => beginWrite({ needsSpace: true }),
      deleteStore: (storeId) => {
        beginWrite({ needsSpace: false });
        stores.delete(storeId);
      },
    };

    const files = {
      readBytes: async (path) => new Uint8Array(readFile(path)),
      writeBytes: async (path, bytes) => writeFile(path, Buffer.alloc(0), bytes),
      appendText: async (path, text) => writeFile(path, fileContents.get(path) ?? Buffer.alloc(0), Buffer.from(text)),
      moveFile: async (sourcePath, targetPath) => {
        if (fileContents.has(targetPath)) {
          throw new Error(`targetPath "${targetPath}" already exists.`);
        }
        beginWrite({ needsSpace: false });
        fileContents.set(targetPath, readFile(sourcePath));
        fileContents.delete(sourcePath);
      },
      deletePath: async (path) => {
        for (const candidate of fileContents.keys()) {
          if (candidate === path || candidate.startsWith(`${path}/`)) {
            beginWrite({ needsSpace: false });
            fileContents.delete(candidate);
          }
        }
      },
    };

    const disconnect = () => {
      isConnected = false;
    };

    return { keyValueStorage, files, disconnect };
  };

  return {
    connect,
    getStore,
    fileContents,
    getWriteCount: () => writeCount,

    /** `type` is 'kill' or 'diskFull'. `writeIndex` counts from 0, starting at the next write. */
    injectFault: (type, writeIndex) => {
      fault = { type, lastWriteCount: writeCount + writeIndex };
    },
    clearFault: () => {
      fault = null;
    },

    /** Returns every key, value, path and file content as one string. */
    dumpContents: () => [...[...stores.values()].flatMap((store) => [...store]), ...fileContents].flat().join('\n'),
  };
};
