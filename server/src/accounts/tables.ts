import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { Generated } from 'kysely';

export interface UserTable {
  id: Generated<string>;
  email: string;
  passwordHash: string;
  /** The user is Pro while this is in the future. */
  proExpiresAt: Date | null;
  currentProvince: ProvinceCode | null;
  createdAt: Date;
}

export interface AccountTables {
  users: UserTable;
}
