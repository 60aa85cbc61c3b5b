import { listLayers } from '@mining-claims/core/layers/catalog';
import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import { getPackFileKind, type PackFileKind } from '@mining-claims/core/packs/pack-format';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import {
  HOLDERS_LAYER_ID,
  isTenureLayer,
  SETTLEMENTS_LAYER_ID,
} from '@mining-claims/core/search/search-layers';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import type { Dependencies } from '../dependencies';
import { listLayerVersions } from '../import/layer-versions';
import type { LayerVersionTable } from '../import/tables';
import { CLAIMS_LAYER_ID } from '../import/tenure/stage-layer';
import { getFeeTable } from '../prospecting/fee-repository';
import { listIndexVersions } from '../search/search-index-repository';
import { listSources } from '../sources/list-sources';
import type { SourceAccess } from '../sources/source-access';
import { getTileOrigin, hashLayerDefinition, hashVersion } from '../tiles/tile-origin';
import { listUndecidedTenureIds } from './pack-source-repository';

/** What one file is to contain. */
export interface PackFilePlan {
  province: ProvinceCode;
  kind: PackFileKind;
  /** In ascending order of ID. */
  layers: { definition: LayerDefinition; version: LayerVersionTable }[];
  termLayerIds: string[];
  /** Removed titles that are packed whatever their age. Empty for the geology file. */
  undecidedTenureIds: string[];
  dataDate: CalendarDate;
  /** Changes when the file must be built again. */
  fingerprint: string;
}

const EXTRA_TERM_LAYER_IDS = { tenure: HOLDERS_LAYER_ID, geology: SETTLEMENTS_LAYER_ID };

/** A pack is a copy, so it leaves out a layer that needs a permission which the operator lacks. */
function mayCopyLayer(sourceAccess: SourceAccess, province: ProvinceCode, id: string): boolean {
  return listSources(province)
    .filter((source) => 'layerId' in source && source.layerId === id)
    .every((source) => !source.needsPermission || sourceAccess.isPermitted(source.id));
}

/** Returns null when the province has no claims that may be packed: its map would read as open. */
export async function planPackFile(
  { database, sourceAccess }: Pick<Dependencies, 'database' | 'sourceAccess'>,
  province: ProvinceCode,
  kind: PackFileKind,
): Promise<PackFilePlan | null> {
  const versions = await listLayerVersions(database, province);
  const storedLayers = listLayers(province)
    .filter((definition) => ['claims', 'features'].includes(getTileOrigin(definition)))
    .filter(({ id }) => mayCopyLayer(sourceAccess, province, id))
    .flatMap((definition) => {
      const version = versions.find(({ layerId }) => layerId === definition.id);
      return version ? [{ definition, version }] : [];
    })
    .sort((a, b) => (a.definition.id < b.definition.id ? -1 : 1));
  const claimsLayer = storedLayers.find(({ definition }) => definition.id === CLAIMS_LAYER_ID);
  if (!claimsLayer) return null;

  const layers = storedLayers.filter(({ definition }) => getPackFileKind(definition) === kind);
  const termLayerIds = [
    ...layers.map(({ definition }) => definition.id),
    EXTRA_TERM_LAYER_IDS[kind],
  ];
  // The claims are as old as the oldest layer of titles, and their date is part of each record.
  const titleDates = layers
    .filter(({ definition }) => isTenureLayer(definition))
    .map(({ version }) => version.importDate)
    .sort();
  const indexVersions = (await listIndexVersions(database, province))
    .filter(({ layerId }) => termLayerIds.includes(layerId))
    .map(({ layerId, dataVersion, indexFormat }) => `${layerId} ${dataVersion} ${indexFormat}`)
    .sort();
  const dataVersions = layers.map(({ definition, version }) => [
    definition.id,
    version.dataVersion,
    hashLayerDefinition(definition),
  ]);
  const isTenure = kind === 'tenure';
  const undecidedTenureIds = isTenure ? await listUndecidedTenureIds(database, province) : [];
  const feeTable = isTenure ? await getFeeTable(database, province) : null;
  return {
    province,
    kind,
    layers,
    termLayerIds,
    undecidedTenureIds,
    dataDate: titleDates[0] ?? claimsLayer.version.importDate,
    fingerprint: hashVersion([
      dataVersions,
      indexVersions,
      titleDates,
      undecidedTenureIds,
      feeTable,
    ]),
  };
}
