import type { Sqlite } from '@mining-claims/app/src/platform/sqlite';
import type { BaseStandIns } from '../../dev/stand-ins/create-base-stand-ins';

export const createTestSqlite: (standIns: BaseStandIns, directory: string) => Sqlite = () => ({});
