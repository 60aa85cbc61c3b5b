import { RECENT_LAPSE_DAYS } from '@mining-claims/core/ground/cell-conditions';
import { addDays } from '@mining-claims/core/time/calendar-date';
import {
  PACK_INDEXES_SQL,
  type PackLayer,
  type PackMetadata,
} from '@mining-claims/core/packs/pack-format';
import { isTenureLayer } from '@mining-claims/core/search/search-layers';
import type { Dependencies } from '../dependencies';
import { listReductions } from '../claims/claim-repository';
import { getFeeTable } from '../prospecting/fee-repository';
import { listLayerStatuses } from '../tiles/list-layer-statuses';
import { createPackWriter, type PackWriter } from './pack-writer';
import type { PackFilePlan } from './plan-pack-file';
import { createClaimLayerWriter } from './write-claims';
import { writeFeatureLayer, writeThinnedFeatures } from './write-features';
import { writeSearchIndex } from './write-search-index';

type WriteDependencies = Pick<Dependencies, 'database' | 'settings' | 'sourceAccess'>;

async function writeLayers(
  writer: PackWriter,
  { database }: WriteDependencies,
  plan: PackFilePlan,
): Promise<PackLayer[]> {
  const { province, layers } = plan;
  const writeClaimLayer = createClaimLayerWriter(writer, plan);
  const packLayers: PackLayer[] = [];
  for (const [index, { definition, version }] of layers.entries()) {
    const source = { database, province, layerId: definition.id };
    const layer: PackLayer = {
      id: definition.id,
      index,
      rowCount: version.rowCount,
      updatedAt: version.updatedAt.toISOString(),
      bounds: null,
      levels: [],
      maxOverviewZoom: null,
    };
    if (isTenureLayer(definition)) await writeClaimLayer(source, layer);
    else await writeFeatureLayer(writer, source, layer, definition);
    packLayers.push(layer);
  }
  writeThinnedFeatures(writer);
  return packLayers;
}

/** Writes the SQLite file of `plan`. `dependencies.database` must be the snapshot that was planned. */
export async function writePackFile(
  dependencies: WriteDependencies,
  plan: PackFilePlan,
  filePath: string,
): Promise<void> {
  const { database, settings } = dependencies;
  const { province, dataDate, termLayerIds } = plan;
  const writer = createPackWriter(filePath);
  try {
    const metadata: PackMetadata = {
      province,
      dataDate,
      layers: await writeLayers(writer, dependencies, plan),
      termLayers: await writeSearchIndex(writer, database, province, termLayerIds),
      feeTable: await getFeeTable(database, province),
      reductions: await listReductions(
        database,
        province,
        addDays(plan.dataDate, -RECENT_LAPSE_DAYS),
      ),
      layerList: {
        layers: await listLayerStatuses(dependencies, province),
        dataLabel: settings.dataLabel,
      },
    };
    writer.insertRow('metadata', [JSON.stringify(metadata)]);
    // VACUUM fills the pages and puts them in key order, so that a viewport reads adjacent ones.
    writer.runScript(`${PACK_INDEXES_SQL} commit; vacuum;`);
  } finally {
    writer.close();
  }
}
