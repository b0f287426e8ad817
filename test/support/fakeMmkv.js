/**
 * Models the behaviour of react-native-mmkv that createMmkvStorage depends on: a file keeps every value ever written
 * to it, and a handle is invalid after deleteMMKV.
 */
const files = new Map();
let remainingOperationCount = Infinity;
let isDiskFull = false;

const countOperation = () => {
  if (remainingOperationCount <= 0) {
    throw new Error('The process has crashed');
  }
  remainingOperationCount -= 1;
};

export const fakeDisk = {
  reset: () => {
    files.clear();
    remainingOperationCount = Infinity;
    isDiskFull = false;
  },
  crashAfterOperations: (operationCount) => {
    remainingOperationCount = operationCount;
  },
  setFull: (isFull) => {
    isDiskFull = isFull;
  },
  readRawContents: () => [...files.values()].flatMap((file) => file.writtenValues).join('\n'),
};

export const existsMMKV = (id) => files.has(id);

export const deleteMMKV = (id) => {
  countOperation();
  return files.delete(id);
};

export const createMMKV = ({ id }) => {
  countOperation();
  const file = files.get(id) ?? { items: new Map(), writtenValues: [] };
  files.set(id, file);

  const getItems = () => {
    if (files.get(id) !== file) {
      throw new Error(`Instance "${id}" was used after deleteMMKV`);
    }
    return file.items;
  };

  return {
    set: (key, value) => {
      countOperation();
      if (isDiskFull) {
        throw new Error(`Failed to set value for key "${key}"!`);
      }
      getItems().set(key, value);
      file.writtenValues.push(value);
    },
    getString: (key) => getItems().get(key),
    getAllKeys: () => [...getItems().keys()],
    remove: (key) => getItems().delete(key),
    trim: countOperation,
  };
};
