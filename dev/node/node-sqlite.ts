import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { SqlParameter, Sqlite } from '@mining-claims/app/src/platform/sqlite';
import Database from 'libsql';

/** libsql returns a BLOB as an `ArrayBuffer`, where expo-sqlite returns a `Uint8Array`. */
function convertBlobs(row: Record<string, unknown>): Record<string, unknown> {
  for (const [column, value] of Object.entries(row))
    if (value instanceof ArrayBuffer) row[column] = new Uint8Array(value);
  return row;
}

/** The phone's SQLite for tests and benchmarks. Databases are in `phoneDirectory` by default. */
export function createNodeSqlite(phoneDirectory: string): Sqlite {
  return {
    async openDatabase(name, directoryUri) {
      const directory = directoryUri ? fileURLToPath(directoryUri) : phoneDirectory;
      mkdirSync(directory, { recursive: true });
      const database = new Database(name === ':memory:' ? name : path.join(directory, name));
      return {
        runScript: async (sql) => void database.exec(sql),
        runStatement: async (sql, parameters = []) => void database.prepare(sql).run(parameters),
        async selectRows<Row>(sql: string, parameters: SqlParameter[] = []) {
          const rows = database.prepare(sql).all(parameters) as Record<string, unknown>[];
          return rows.map(convertBlobs) as Row[];
        },
        close: async () => void database.close(),
      };
    },
  };
}
