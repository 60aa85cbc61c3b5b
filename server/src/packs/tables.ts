import type { PackFileInfo } from '@mining-claims/core/packs/manifest';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { Generated } from 'kysely';

/** A file that is complete on the disk. The highest `buildNumber` of each kind is served. */
export interface PackFileTable extends PackFileInfo {
  buildNumber: Generated<number>;
  province: ProvinceCode;
  formatVersion: number;
  /** Identifies everything that the file was built from. */
  fingerprint: string;
  builtAt: Date;
}

export interface PackTables {
  packFiles: PackFileTable;
}
