import { PACK_TABLES_SQL } from '@mining-claims/core/packs/pack-format';
import type { SqlParameter } from '@mining-claims/core/packs/sql';
import Sqlite from 'libsql';

const BATCH_ROW_COUNT = 200;

/** A failed build is discarded whole, so it needs no journal. The page cache is 128 MiB. */
const BUILD_SETTINGS_SQL =
  'pragma journal_mode = off; pragma synchronous = off; pragma cache_size = -131072';

export interface PackWriter {
  /** `values` are in the column order of `table`. The row is buffered until the next script. */
  insertRow(table: string, values: SqlParameter[]): void;
  runScript(sql: string): void;
  close(): void;
}

/** Creates the empty tables of a pack file at `filePath`, inside an open transaction. */
export function createPackWriter(filePath: string): PackWriter {
  const database = new Sqlite(filePath);
  database.exec(`${BUILD_SETTINGS_SQL}; begin; ${PACK_TABLES_SQL}`);
  const rowsByTable = new Map<string, SqlParameter[][]>();
  const statementsByKey = new Map<string, Sqlite.Statement>();

  // A call into libsql costs more than a row does, so one statement inserts many.
  function flushTable(table: string, rows: SqlParameter[][]): void {
    const key = `${table} ${rows.length}`;
    let statement = statementsByKey.get(key);
    if (!statement) {
      const placeholders = rows.map((values) => `(${values.map(() => '?').join()})`);
      statement = database.prepare(`insert into ${table} values ${placeholders.join()}`);
      statementsByKey.set(key, statement);
    }
    statement.run(rows.flat());
    rowsByTable.delete(table);
  }

  return {
    insertRow(table, values) {
      const rows = rowsByTable.get(table) ?? [];
      rowsByTable.set(table, rows);
      if (rows.push(values) === BATCH_ROW_COUNT) flushTable(table, rows);
    },
    runScript(sql) {
      for (const [table, rows] of rowsByTable) flushTable(table, rows);
      database.exec(sql);
    },
    close: () => void database.close(),
  };
}
