import type { Database, SqlJsStatic } from 'sql.js';
import { openRepository } from '../../src/storage/sqlite/openRepository';
import type { SqlDatabase, SqlValue } from '../../src/storage/sqlite/sql';
import type { Storage } from '../../src/storage/storage';
import { toBase64, type DatabaseFile } from './databaseFile';

/** The app's real SQL, on SQLite compiled to WebAssembly. */
export function createSqlJsStorage(
  sqlJs: SqlJsStatic,
  file: DatabaseFile,
): Storage {
  return {
    async open() {
      const db = new sqlJs.Database(file.read());
      const sql = asSqlDatabase(db);
      return openRepository({
        query: sql.query,
        async transaction(statements) {
          await sql.transaction(statements);
          const [{ foreign_keys: foreignKeys }] = await sql.query<{
            foreign_keys: number;
          }>('PRAGMA foreign_keys');
          file.write(db.export());
          // Exporting reopens the database, which forgets this setting.
          db.run(`PRAGMA foreign_keys = ${foreignKeys}`);
        },
      });
    },
    destroy: async () => file.remove(),
    rawFiles: async () => [
      {
        name: 'termpenny.sqlite',
        mimeType: 'application/octet-stream',
        contents: toBase64(file.read() ?? new Uint8Array()),
        encoding: 'base64',
      },
    ],
  };
}

export function asSqlDatabase(db: Database): SqlDatabase {
  return {
    async query<Row>(sql: string, params: SqlValue[] = []) {
      return db
        .exec(sql, params)
        .flatMap(({ columns, values }) =>
          values.map(cells => toRow(columns, cells) as Row),
        );
    },
    async transaction(statements) {
      db.run('BEGIN');
      try {
        statements.forEach(({ sql, params }) => db.run(sql, params));
        db.run('COMMIT');
      } catch (error) {
        db.run('ROLLBACK');
        throw error;
      }
    },
  };
}

function toRow(columns: string[], cells: unknown[]): Record<string, unknown> {
  const row: Record<string, unknown> = {};
  columns.forEach((name, index) => {
    row[name] = cells[index];
  });
  return row;
}
