import { isAreaGeometry } from '@mining-claims/core/geometry/types';
import { listRestrictionLayers } from '@mining-claims/core/ground/restrictions';
import { findLegendClass } from '@mining-claims/core/layers/catalog';
import { DEFAULT_CATEGORY } from '@mining-claims/core/layers/define-layer';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { addDays } from '@mining-claims/core/time/calendar-date';
import { listLayerVersions } from '../../import/layer-versions';
import { listTenureLayerIds } from '../../import/tenure/import-tenure';
import { generateBlockFeatures } from './cell-blocks';
import { CellRaster } from './cell-raster';
import type { Derivation, DerivationContext } from './derivation';
import {
  listHeldCellKeys,
  listReleasedCellKeys,
  streamLayerGeometries,
  streamOffGridTitles,
} from './derived-layer-repository';
import { markOutsideProvince } from './outside-province';

const AVAILABLE = 0;
const CONDITIONAL = 1;
const UNAVAILABLE = 2;

/** About 3 m. An edge that follows the grid lies this close to it, and does not enter the next cell. */
const TOUCH_MARGIN_CELLS = -0.008;
/** Where the reopening rule is unknown, ground is conditional for this long after a lapse. */
const DEFAULT_REOPENING_DAYS = 15;

/** Returns a raster in which the held cells are unavailable. */
async function createTenureRaster(context: DerivationContext): Promise<CellRaster> {
  const { grid, bounds } = PROVINCES[context.province];
  const raster = new CellRaster(grid, bounds);
  raster.markCells(await listHeldCellKeys(context), UNAVAILABLE);
  return raster;
}

/** Marks the cells that may still be held, or not yet reopened, conditional. */
async function markReleasedCells(raster: CellRaster, context: DerivationContext): Promise<void> {
  const { database, province, today } = context;
  const { reopening } = PROVINCES[province];
  // A claim that left after another tenure layer's last import may have become a lease in that layer.
  const versions = await listLayerVersions(database, province, listTenureLayerIds(province));
  const [oldestImportDate = today] = versions.map((version) => version.importDate).sort();
  const since = addDays(oldestImportDate, -(reopening?.daysAfterDueDate ?? DEFAULT_REOPENING_DAYS));
  raster.markCells(await listReleasedCellKeys(context, since), CONDITIONAL);
}

async function markRestrictions(raster: CellRaster, context: DerivationContext): Promise<void> {
  for (const layer of listRestrictionLayers(context.province, ['mineral'])) {
    for await (const { category, geometry } of streamLayerGeometries(context, layer.id)) {
      const restriction = findLegendClass(layer, category)?.restriction;
      if (!restriction?.tenureRights.includes('mineral') || !isAreaGeometry(geometry)) continue;
      const level = restriction.effect === 'closed' ? UNAVAILABLE : CONDITIONAL;
      raster.markArea(geometry, level, TOUCH_MARGIN_CELLS);
    }
  }
}

export const HELD_TENURE: Derivation = {
  layerId: 'held-tenure',
  listRequiredLayerIds: listTenureLayerIds,
  needsDissolving: true,
  async *generateFeatures(context) {
    yield* generateBlockFeatures(await createTenureRaster(context), UNAVAILABLE, DEFAULT_CATEGORY);
  },
};

export const AVAILABLE_GROUND: Derivation = {
  layerId: 'available-ground',
  listRequiredLayerIds: (province) => [
    ...listTenureLayerIds(province),
    ...listRestrictionLayers(province, ['mineral']).map((layer) => layer.id),
  ],
  isDaily: true,
  needsDissolving: true,
  async *generateFeatures(context) {
    const raster = await createTenureRaster(context);
    await markReleasedCells(raster, context);
    for await (const { geometry } of streamOffGridTitles(context))
      raster.markArea(geometry, CONDITIONAL, TOUCH_MARGIN_CELLS);
    await markRestrictions(raster, context);
    markOutsideProvince(raster, context.province, UNAVAILABLE);
    yield* generateBlockFeatures(raster, AVAILABLE, 'available');
    yield* generateBlockFeatures(raster, CONDITIONAL, 'conditional');
  },
};
