import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import type { Database } from '../database/database';
import { avoidNestedLoops } from '../import/import-session';
import { recordLayerImport } from '../import/layer-versions';
import { recordSourceRead } from '../import/source-refresh';
import { replaceLayerWithStaged } from './feature-staging-repository';

/** One run of an imported or derived layer. `fingerprint` identifies its input. */
export interface LayerRun {
  province: ProvinceCode;
  layerId: string;
  fingerprint: string;
  importDate: CalendarDate;
  updatedAt: Date;
}

/** Names the layer in the table of source reads, and its lock. */
export function getLayerKey({ province, layerId }: Pick<LayerRun, 'province' | 'layerId'>): string {
  return `features:${province}:${layerId}`;
}

/** Writes the staged rows, the layer's version and its fingerprint in one transaction. */
export function commitStagedLayer(
  database: Database,
  { fingerprint, ...run }: LayerRun,
  rowCount: number,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const hasChanged = await avoidNestedLoops(transaction, () =>
      replaceLayerWithStaged(transaction, run.province, run.layerId),
    );
    await recordLayerImport(transaction, { ...run, rowCount, hasChanged });
    await recordSourceRead(transaction, {
      sourceId: getLayerKey(run),
      fingerprint,
      importDate: run.importDate,
    });
  });
}
