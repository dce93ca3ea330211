import { exportFile } from '../storage/exportFile';
import { startUp } from './startupSlice';
import type { Thunk } from './store';

export function exportData(): Thunk {
  return async (_, __, { database, sharing, clock }) => {
    const data = await database.run(repository => repository.read());
    await sharing.shareFiles([exportFile(data, clock.now())]);
  };
}

/** For a database that will not open: the file itself, for someone to rescue. */
export function exportRawDatabase(): Thunk {
  return async (_, __, { storage, sharing }) =>
    sharing.shareFiles(await storage.rawFiles());
}

/**
 * Another app may read a shared file long after the sheet closes, so files are
 * cleared at the next launch. If that fails, the launch after tries again.
 */
export function clearOldExports(): Thunk {
  return (_, __, { sharing }) => sharing.clearFiles().catch(() => {});
}

export function deleteAllData(): Thunk {
  return async (dispatch, _, { database, sharing, notifier }) => {
    // The database goes last, so that after any failure the student can still try again.
    await notifier.cancelAll();
    await sharing.clearFiles();
    try {
      await database.destroy();
    } finally {
      await dispatch(startUp());
    }
  };
}
