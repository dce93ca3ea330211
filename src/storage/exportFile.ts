import { toCalendarDate } from '../domain/calendar';
import type { SharedFile } from '../services/sharing';
import type { StoredData } from './repository';

/** Raise it when a field is removed, renamed or changes its meaning. */
const FORMAT_VERSION = 1;

export function exportFile(data: StoredData, now: Date): SharedFile {
  const contents = {
    format: 'termpenny-export',
    formatVersion: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    ...data,
  };
  return {
    name: `termpenny-${toCalendarDate(now)}.json`,
    mimeType: 'application/json',
    contents: JSON.stringify(contents, null, 2),
    encoding: 'utf8',
  };
}
