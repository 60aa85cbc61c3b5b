import type { Sqlite, SqliteDatabase } from '@mining-claims/app/src/platform/sqlite';
import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { readBrowserFile, writeBrowserFile } from './browser-files';

// Metro cannot bundle sqlite-wasm, so the browser loads it from the public directory.
const MODULE_URL = '/vendor/index.mjs';

async function loadSqlite(): Promise<Sqlite3Static> {
  const { default: initialize } = await import(/* @metro-ignore */ MODULE_URL);
  return initialize();
}

/** Loads the file at `path` into memory, and writes it back after each change. */
async function openDatabaseFile(sqlite3: Sqlite3Static, path: string): Promise<SqliteDatabase> {
  const { capi, oo1, wasm } = sqlite3;
  const database = new oo1.DB();
  const file = await readBrowserFile(path);
  if (file && file.size > 0) {
    const pointer = wasm.allocFromTypedArray(new Uint8Array(await file.arrayBuffer()));
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    database.checkRc(
      capi.sqlite3_deserialize(database, 'main', pointer, file.size, file.size, flags),
    );
  }
  const persistDatabase = (): Promise<void> =>
    writeBrowserFile(path, new Blob([capi.sqlite3_js_db_export(database)]));
  return {
    async runScript(sql) {
      database.exec(sql);
      await persistDatabase();
    },
    async runStatement(sql, parameters = []) {
      database.exec({ sql, bind: parameters });
      await persistDatabase();
    },
    selectRows: async <Row>(sql: string, parameters: (string | number | null)[] = []) =>
      database.exec({
        sql,
        bind: parameters,
        rowMode: 'object',
        returnValue: 'resultRows',
      }) as Row[],
    close: async () => database.close(),
  };
}

export function createBrowserSqlite(): Sqlite {
  let sqlite3: Promise<Sqlite3Static> | undefined;
  return {
    openDatabase: async (name, directory = 'databases') =>
      openDatabaseFile(await (sqlite3 ??= loadSqlite()), `${directory}/${name}`),
  };
}
