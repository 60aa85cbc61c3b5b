import type { Sqlite } from '../sqlite';

export const createNativeSqlite = (): Sqlite => ({});
