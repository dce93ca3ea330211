export type SqlValue = string | number | null;

export interface Statement {
  sql: string;
  params?: SqlValue[];
}

/** The little that the repository needs from a SQLite driver. */
export interface SqlDatabase {
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Runs every statement, or none of them. */
  transaction(statements: Statement[]): Promise<void>;
}

// Table and column names come from our own code. Values are always bound.

export function insert(
  table: string,
  row: Record<string, SqlValue>,
): Statement {
  const columns = Object.keys(row);
  return {
    sql: `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    params: Object.values(row),
  };
}

/** Updates in place, so that the row keeps its order and its children. */
export function upsert(
  table: string,
  row: Record<string, SqlValue>,
): Statement {
  const { sql, params } = insert(table, row);
  const updates = Object.keys(row).map(
    column => `${column} = excluded.${column}`,
  );
  return { sql: `${sql} ON CONFLICT DO UPDATE SET ${updates.join()}`, params };
}

export function deleteWhere(
  table: string,
  column: string,
  value: SqlValue,
): Statement {
  return { sql: `DELETE FROM ${table} WHERE ${column} = ?`, params: [value] };
}

export function deleteAll(table: string): Statement {
  return { sql: `DELETE FROM ${table}` };
}
