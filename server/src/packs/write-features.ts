import { findLegendClass } from '@mining-claims/core/layers/catalog';
import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import type { PackLayer } from '@mining-claims/core/packs/pack-format';
import { FEATURE_RANK_SQL, getBinSql, MAX_THINNED_ZOOM } from '@mining-claims/core/packs/thinning';
import { isDrawnAsArea } from '@mining-claims/core/packs/viewport';
import { buildOverview, type OverviewArea } from '@mining-claims/core/tiles/overview';
import { groupAreasByTile, projectArea } from '@mining-claims/core/tiles/projected-area';
import type { FeatureTileProperties } from '@mining-claims/core/tiles/tile-properties';
import { streamFeatures, streamSimplifiedAreas, type LayerSource } from './pack-source-repository';
import type { PackWriter } from './pack-writer';
import { createRowBuilder } from './spatial-columns';
import { MAX_PACK_OVERVIEW_ZOOM, writeOverviews } from './write-overviews';

/** About a quarter of a pixel of the finest overview. */
const SIMPLIFY_TOLERANCE_DEGREES = 0.0005;

/** A layer has overviews to the last zoom at which a tile exceeds either count, and at least to 5. */
const DENSE_TILE_AREA_COUNT = 200;
const DENSE_TILE_VERTEX_COUNT = 6000;
const MIN_LAST_OVERVIEW_ZOOM = 5;

const PRIORITIES_BY_EFFECT = { designated: 1, conditional: 1, closed: 2 };

type FeatureArea = OverviewArea<FeatureTileProperties> & { vertexCount: number };

/** Restricted ground paints every pixel that it touches, and closed ground wins the pixel. */
async function loadAreas(source: LayerSource, definition: LayerDefinition): Promise<FeatureArea[]> {
  const propertiesByCategory = new Map<string, FeatureTileProperties>();
  const areas: FeatureArea[] = [];
  for await (const area of streamSimplifiedAreas(source, SIMPLIFY_TOLERANCE_DEGREES)) {
    const { category, vertexCount } = area;
    const overviewProperties = propertiesByCategory.get(category) ?? { category, importance: 1 };
    propertiesByCategory.set(category, overviewProperties);
    const restriction = findLegendClass(definition, category)?.restriction;
    const priority = restriction ? PRIORITIES_BY_EFFECT[restriction.effect] : 0;
    const { polygons, box } = projectArea(area.geometry);
    const isAlwaysDrawn = priority > 0;
    areas.push({ polygons, box, overviewProperties, priority, isAlwaysDrawn, vertexCount });
  }
  return areas;
}

function findLastOverviewZoom(areas: FeatureArea[]): number {
  let lastZoom = MIN_LAST_OVERVIEW_ZOOM;
  for (const { tile, areas: tileAreas } of groupAreasByTile(areas, MAX_PACK_OVERVIEW_ZOOM)) {
    const vertexCount = tileAreas.reduce((sum, area) => sum + area.vertexCount, 0);
    if (tileAreas.length > DENSE_TILE_AREA_COUNT || vertexCount > DENSE_TILE_VERTEX_COUNT)
      lastZoom = Math.max(lastZoom, tile.z);
    if (lastZoom === MAX_PACK_OVERVIEW_ZOOM) break;
  }
  return lastZoom;
}

export async function writeFeatureLayer(
  writer: PackWriter,
  source: LayerSource,
  layer: PackLayer,
  definition: LayerDefinition,
): Promise<void> {
  const buildRow = createRowBuilder(layer);
  let hasAreas = false;
  for await (const feature of streamFeatures(source)) {
    const isArea = isDrawnAsArea(definition, feature.geometry);
    hasAreas ||= isArea;
    const values = [
      Number(isArea),
      feature.importance,
      feature.category,
      feature.name,
      feature.value,
      JSON.stringify(feature.commodities),
      feature.recordUrl,
      JSON.stringify(feature.attributes),
    ];
    writer.insertRow('features', buildRow(feature.id, feature.geometry, values));
  }
  if (!hasAreas) return;
  const areas = await loadAreas(source, definition);
  await writeOverviews(writer, layer, areas, findLastOverviewZoom(areas), buildOverview);
}

/** Each zoom keeps the highest-ranked point or line of each bin, from those of the zoom above. */
export function writeThinnedFeatures(writer: PackWriter): void {
  for (let zoom = MAX_THINNED_ZOOM; zoom >= 0; zoom--) {
    const candidates =
      zoom === MAX_THINNED_ZOOM
        ? 'features where not is_area'
        : `thinned_features cross join features using (key) where zoom = ${zoom + 1}`;
    writer.runScript(`
      insert into thinned_features select ${zoom}, key from (
        select key, max(${FEATURE_RANK_SQL}) from ${candidates} group by ${getBinSql(zoom)}
      ) order by key
    `);
  }
}
