import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { Generated } from 'kysely';

/** One build of one layer's tiles. The row is inserted before its directory is created. */
export interface TileSetTable {
  /** Random, so that no URL is reused after the database is recreated or restored. */
  id: string;
  buildNumber: Generated<number>;
  province: ProvinceCode;
  layerId: string;
  /** The layer's `dataVersion` and `updatedAt` when the build read it. */
  dataVersion: number;
  dataUpdatedAt: Date;
  /** See `hashLayerDefinition`. */
  definitionHash: string;
  startedAt: Date;
  /** Null while the build runs, and after it was killed. Only a completed set is published. */
  completedAt: Date | null;
}

export interface TileTables {
  tileSets: TileSetTable;
}
