import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import { upsert, type SqlDatabase, type Statement } from './sql';

export async function readSettings(db: SqlDatabase): Promise<Settings> {
  const rows = await db.query<{ key: string; value: string }>(
    'SELECT * FROM settings',
  );
  const stored = rows.map(({ key, value }) => [key, JSON.parse(value)]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(stored) };
}

export function writeSettings(changes: Partial<Settings>): Statement[] {
  return Object.entries(changes).map(([key, value]) =>
    upsert('settings', { key, value: JSON.stringify(value) }),
  );
}
