import type { GeodataStore } from '../geodata/geodata-store';
import type { Bounds } from '../geometry/types';
import { listLayers } from '../layers/catalog';
import { isTenureLayer } from '../search/search-layers';
import { toEpochDay } from '../time/calendar-date';
import { filterLayers, findPackLayer, listPackFiles, type Pack } from './pack';
import { selectClaims, selectFeatures } from './record-rows';
import { joinBounds } from './spatial-sql';
import { sql, toSqlList, type SqlFragment } from './sql';

export function createPackGeodataStore(pack: Pack): GeodataStore {
  const { province, tenure } = pack;
  const tenureLayers = filterLayers(
    tenure,
    listLayers(province)
      .filter(isTenureLayer)
      .map(({ id }) => id),
  );
  const joinClaims = (bounds: Bounds): SqlFragment => joinBounds(sql`claims`, tenureLayers, bounds);

  return {
    province,

    listLoadedLayerIds: async () =>
      listPackFiles(pack).flatMap(({ layers }) => layers.map(({ id }) => id)),

    async findClaim(tenureId) {
      const layerIndexes = toSqlList(tenureLayers.map(({ index }) => index));
      const source = sql`claims where layer in ${layerIndexes} and id = ${tenureId}`;
      return (await selectClaims(tenure, source))[0] ?? null;
    },

    listHeldClaims: (bounds) =>
      selectClaims(tenure, sql`${joinClaims(bounds)} where removed_day is null`),

    listRemovedClaims: (bounds, since) =>
      selectClaims(
        tenure,
        sql`${joinClaims(bounds)} where removed_day >= ${toEpochDay(since)} or is_undecided`,
      ),

    listReductions: async (since) =>
      tenure.reductions.filter(({ removedAt, isUndecided }) => removedAt >= since || isUndecided),

    async findFeature(layerId, featureId) {
      const location = findPackLayer(pack, layerId);
      if (!location) return null;
      const source = sql`features where layer = ${location.layer.index} and id = ${featureId}`;
      return (await selectFeatures(location.file, source))[0] ?? null;
    },

    async listFeatures(layerIds, bounds) {
      const featuresByFile = await Promise.all(
        listPackFiles(pack).map((file) => {
          const layers = filterLayers(file, layerIds);
          return layers.length > 0
            ? selectFeatures(file, joinBounds(sql`features`, layers, bounds))
            : [];
        }),
      );
      return featuresByFile.flat();
    },
  };
}
