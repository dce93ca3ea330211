import type { Repository } from '../repository';
import { NewerDatabaseError } from '../storage';
import { MIGRATIONS } from './migrations';
import type { SqlDatabase } from './sql';
import { createSqliteRepository } from './sqliteRepository';

/** Checks the database before writing anything to it, then brings it up to date. */
export async function openRepository(db: SqlDatabase): Promise<Repository> {
  const [{ user_version: version }] = await db.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`Database version ${version} is too new`);
  }
  // SQLite opens a damaged file without complaint, so ask.
  const [{ quick_check: health }] = await db.query<{ quick_check: string }>(
    'PRAGMA quick_check',
  );
  if (health !== 'ok') {
    throw new Error(`The database is damaged: ${health}`);
  }
  await db.query('PRAGMA foreign_keys = ON');
  // Otherwise a deleted note stays readable in the file.
  await db.query('PRAGMA secure_delete = ON');
  await migrate(db, version);
  return createSqliteRepository(db);
}

async function migrate(db: SqlDatabase, version: number): Promise<void> {
  if (version < MIGRATIONS.length) {
    const steps = [
      ...MIGRATIONS.slice(version).flat(),
      `PRAGMA user_version = ${MIGRATIONS.length}`,
    ];
    await db.transaction(steps.map(sql => ({ sql })));
  }
}
