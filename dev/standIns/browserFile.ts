import { toBase64, type DatabaseFile } from './databaseFile';

const KEY = 'termpenny.sqlite';

export const browserFile: DatabaseFile = {
  read() {
    const stored = localStorage.getItem(KEY);
    return stored === null
      ? null
      : Uint8Array.from(atob(stored), character => character.charCodeAt(0));
  },
  write: bytes => localStorage.setItem(KEY, toBase64(bytes)),
  remove: () => localStorage.removeItem(KEY),
};
