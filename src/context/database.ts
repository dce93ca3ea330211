import type { Repository } from '../storage/repository';
import type { Storage } from '../storage/storage';
import { createQueue } from './queue';

/**
 * The thunks' way to storage. Tasks run one at a time, so a task that reads
 * state, writes and dispatches can never overwrite another's change.
 */
export interface Database {
  open(): Promise<void>;
  run<Result>(
    task: (repository: Repository) => Promise<Result>,
  ): Promise<Result>;
  destroy(): Promise<void>;
}

export function createDatabase(storage: Storage): Database {
  const inTurn = createQueue();
  let repository: Repository | null = null;
  return {
    open: () =>
      inTurn(async () => {
        repository = await storage.open();
      }),
    run: task =>
      inTurn(() => {
        if (repository === null) {
          throw new Error('The database is not open');
        }
        return task(repository);
      }),
    destroy: () =>
      inTurn(async () => {
        await storage.destroy();
        repository = null;
      }),
  };
}
