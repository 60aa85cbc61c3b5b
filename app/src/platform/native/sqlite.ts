import { openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite } from '../sqlite';

const OPEN_OPTIONS = {
  // expo-sqlite otherwise reuses the connection of a path, even after its file was replaced.
  useNewConnection: true,
  // It would also finalize the internal statements of a virtual table, which then frees them twice.
  finalizeUnusedStatementsBeforeClosing: false,
};

export function createNativeSqlite(): Sqlite {
  return {
    async openDatabase(name, directory) {
      const database = await openDatabaseAsync(name, OPEN_OPTIONS, directory);
      const runningQueries = new Set<Promise<unknown>>();
      let isClosed = false;

      async function runQuery<Result>(startQuery: () => Promise<Result>): Promise<Result> {
        if (isClosed) throw new Error(`Database ${name} is closed`);
        const query = startQuery();
        runningQueries.add(query);
        return query.finally(() => runningQueries.delete(query));
      }

      return {
        runScript: (sql) => runQuery(() => database.execAsync(sql)),
        async runStatement(sql, parameters = []) {
          await runQuery(() => database.runAsync(sql, parameters));
        },
        selectRows: (sql, parameters = []) => runQuery(() => database.getAllAsync(sql, parameters)),
        // iOS runs calls concurrently, so closing during a query would free memory that it uses.
        async close() {
          isClosed = true;
          await Promise.allSettled([...runningQueries]);
          await database.closeAsync();
        },
      };
    },
  };
}
