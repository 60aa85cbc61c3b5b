import { openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite } from '../sqlite';

export function createNativeSqlite(): Sqlite {
  return {
    async openDatabase(name, directory) {
      // expo-sqlite otherwise reuses the connection of a path, even after its file was replaced.
      const database = await openDatabaseAsync(name, { useNewConnection: true }, directory);
      return {
        runScript: (sql) => database.execAsync(sql),
        async runStatement(sql, parameters = []) {
          await database.runAsync(sql, parameters);
        },
        selectRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
        close: () => database.closeAsync(),
      };
    },
  };
}
