import type { Sqlite } from '@mining-claims/app/src/platform/sqlite';
import type { BaseStandIns } from '../../stand-ins/create-base-stand-ins';

export const createBrowserSqlite: (standIns: BaseStandIns) => Sqlite = () => ({});
