import initSqlJs from 'sql.js';
import { memoryFile } from '../dev/standIns/databaseFile';
import { createSqlJsStorage } from '../dev/standIns/sqlJsStorage';

/** The real SQL on a real SQLite file, held in memory. */
export async function sqlStorage(file = memoryFile()) {
  return createSqlJsStorage(await initSqlJs(), file);
}

/** Runs SQL on a database file behind the app's back, and returns the rows. */
export async function runSql(file, sql) {
  const db = new (await initSqlJs()).Database(file.read());
  const [result] = db.exec(sql);
  file.write(db.export());
  return result?.values ?? [];
}
