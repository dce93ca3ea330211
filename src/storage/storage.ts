import type { SharedFile } from '../services/sharing';
import type { Repository } from './repository';

/** The database as a whole. */
export interface Storage {
  /** Rejects, leaving the file as it was, when it is damaged or from a newer app. */
  open(): Promise<Repository>;
  destroy(): Promise<void>;
  /** The database file and any journal, byte for byte. */
  rawFiles(): Promise<SharedFile[]>;
}

export class NewerDatabaseError extends Error {}
