import { rm } from 'node:fs/promises';
import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { afterEach, expect, test, vi } from 'vitest';
import { deviceFiles } from '../../../src/platform/deviceFiles.js';

// As on Android, moveFile overwrites its target and unlink rejects a missing path.
vi.mock('@dr.pogodin/react-native-fs', async () => {
  const fs = await import('node:fs');
  const os = await import('node:os');
  return {
    DocumentDirectoryPath: fs.mkdtempSync(`${os.tmpdir()}/inkwake-`),
    appendFile: fs.promises.appendFile,
    readFile: fs.promises.readFile,
    writeFile: fs.promises.writeFile,
    moveFile: fs.promises.rename,
    exists: async (path) => fs.existsSync(path),
    mkdir: vi.fn((path) => fs.promises.mkdir(path, { recursive: true })),
    unlink: (path) => fs.promises.rm(path, { recursive: true }),
  };
});

const BYTES = Uint8Array.of(0, 127, 128, 255);

afterEach(() => rm(DocumentDirectoryPath, { recursive: true, force: true }));

test('written bytes are read back unchanged', async () => {
  await deviceFiles.writeBytes('ink/page', BYTES);
  expect(await deviceFiles.readBytes('ink/page')).toEqual(BYTES);
});

test('text is appended as UTF-8', async () => {
  await deviceFiles.appendText('exports/diary.txt', 'Żółć ');
  await deviceFiles.appendText('exports/diary.txt', '李 🙂');
  expect(new TextDecoder().decode(await deviceFiles.readBytes('exports/diary.txt'))).toBe('Żółć 李 🙂');
});

test('the directory of a written file is excluded from backup', async () => {
  await deviceFiles.writeBytes('ink/page', BYTES);
  expect(mkdir).toHaveBeenLastCalledWith(`${DocumentDirectoryPath}/ink`, { NSURLIsExcludedFromBackupKey: true });
});

test('a file is moved to a new path', async () => {
  await deviceFiles.writeBytes('ink/source', BYTES);
  await deviceFiles.moveFile('ink/source', 'ink/target');
  expect(await deviceFiles.readBytes('ink/target')).toEqual(BYTES);
});

test('a move onto an existing file is rejected', async () => {
  await deviceFiles.writeBytes('ink/source', BYTES);
  await deviceFiles.writeBytes('ink/target', BYTES);
  await expect(deviceFiles.moveFile('ink/source', 'ink/target')).rejects.toThrow('"ink/target" exists');
});

test('deleting a directory deletes its files', async () => {
  await deviceFiles.writeBytes('ink/page', BYTES);
  await deviceFiles.deletePath('ink');
  await expect(deviceFiles.readBytes('ink/page')).rejects.toThrow('ENOENT');
});

test('deleting a missing path succeeds', async () => {
  await expect(deviceFiles.deletePath('ink/missing')).resolves.toBeUndefined();
});
