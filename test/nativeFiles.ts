import fs from 'node:fs';
import { tmpdir } from 'node:os';

/** The calls of react-native-blob-util that the app makes, on a real temporary folder. */
export function nativeFiles() {
  const root = fs.mkdtempSync(`${tmpdir()}/termpenny-`);
  return {
    ios: { excludeFromBackupKey: jest.fn(async () => {}) },
    fs: {
      dirs: { CacheDir: root },
      exists: async path => fs.existsSync(path),
      ls: fs.promises.readdir,
      // Like the library, this rejects a folder that is already there.
      mkdir: path => fs.promises.mkdir(path),
      readFile: fs.promises.readFile,
      writeFile: fs.promises.writeFile,
      unlink: path => fs.promises.rm(path, { recursive: true }),
    },
  };
}
