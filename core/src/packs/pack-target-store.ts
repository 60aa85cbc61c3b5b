import type { TargetStore } from '../targets/list-targets';
import { TARGET_LAYER_ID } from '../targets/target';
import { findPackLayer, type Pack } from './pack';
import { createPackGeodataStore } from './pack-geodata-store';
import { matchCommodity, selectFeatures } from './record-rows';
import { joinBounds } from './spatial-sql';
import { matchAll, sql } from './sql';

/** It skips no held target, and leaves that to `listTargets`. */
export function createPackTargetStore(pack: Pack): TargetStore {
  return {
    ...createPackGeodataStore(pack),
    async listRankedTargets({ commodity, bounds, offset }, limit) {
      const location = findPackLayer(pack, TARGET_LAYER_ID);
      if (!location?.layer.bounds) return [];
      return selectFeatures(
        location.file,
        sql`${joinBounds(sql`features`, [location.layer], bounds ?? location.layer.bounds)}
          where ${matchAll([matchCommodity(commodity)])}
          order by value desc, id limit ${limit} offset ${offset}`,
      );
    },
  };
}
