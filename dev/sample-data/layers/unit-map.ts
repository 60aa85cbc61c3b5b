import { expandBounds, getPointBounds, mergeBounds } from '@mining-claims/core/geometry/bounds';
import type { Bounds, Position } from '@mining-claims/core/geometry/types';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { SourceRow } from '@mining-claims/server/sources/source-definition';
import { KM_PER_DEGREE, offsetPosition } from '../districts';
import {
  getEllipseRadius,
  listDistrictModels,
  type DistrictModel,
  type LocalPoint,
} from './district-model';
import { isOnLand } from './land';
import { NO_UNIT, removeSpecks, traceRegions, type LatticePoint } from './trace-regions';

export interface UnitMapOptions {
  /** The attributes of each unit. */
  units: SourceRow['attributes'][];
  /** How far the map reaches beyond each district's ellipse. */
  marginKm: number;
  cellKm: number;
  getUnitIndex(model: DistrictModel, point: LocalPoint): number;
}

function getReach({ district }: DistrictModel, marginKm: number): Bounds {
  return expandBounds(getPointBounds(district.centre), 1000 * (district.lengthKm / 2 + marginKm));
}

/** Returns the inverse of `toDistrictPosition`. */
function createLocator({ district }: DistrictModel): (position: Position) => LocalPoint {
  const { centre, trendDegrees } = district;
  const [sine, cosine] = [
    Math.sin((trendDegrees * Math.PI) / 180),
    Math.cos((trendDegrees * Math.PI) / 180),
  ];
  const lonPerKm = offsetPosition(centre, 100, 0)[0] / 100 - centre.lon / 100;
  return ([lon, lat]) => {
    const [eastKm, northKm] = [(lon - centre.lon) / lonPerKm, (lat - centre.lat) * KM_PER_DEGREE];
    return [eastKm * sine + northKm * cosine, eastKm * cosine - northKm * sine];
  };
}

/** Maps the ground around all districts on one lattice. Where districts overlap, the nearer one decides. */
export function generateUnitMap(province: ProvinceCode, options: UnitMapOptions): SourceRow[] {
  const { marginKm, cellKm } = options;
  const models = listDistrictModels(province);
  const [west, south, east, north] = mergeBounds(models.map((model) => getReach(model, marginKm)));
  const latStep = cellKm / KM_PER_DEGREE;
  const lonStep = latStep / Math.cos(((south + north) * Math.PI) / 360);
  const width = Math.ceil((east - west) / lonStep);
  const height = Math.ceil((north - south) / latStep);
  const toPosition = ([x, y]: LatticePoint): Position => [
    Math.round((west + x * lonStep) * 1e5) / 1e5,
    Math.round((south + y * latStep) * 1e5) / 1e5,
  ];

  const units = new Int8Array(width * height).fill(NO_UNIT);
  const nearestRadii = new Float32Array(width * height).fill(1);
  for (const model of models) {
    const { district } = model;
    const extent = {
      ...district,
      lengthKm: district.lengthKm + 2 * marginKm,
      widthKm: district.widthKm + 2 * marginKm,
    };
    const locate = createLocator(model);
    const reach = getReach(model, marginKm);
    for (let y = Math.floor((reach[1] - south) / latStep); y < (reach[3] - south) / latStep; y++) {
      for (let x = Math.floor((reach[0] - west) / lonStep); x < (reach[2] - west) / lonStep; x++) {
        const position = toPosition([x + 0.5, y + 0.5]);
        const point = locate(position);
        const radius = getEllipseRadius(extent, point);
        const index = y * width + x;
        if (radius >= (nearestRadii[index] ?? 0) || !isOnLand(province, position)) continue;
        nearestRadii[index] = radius;
        units[index] = options.getUnitIndex(model, point);
      }
    }
  }

  const lattice = { width, height, units };
  removeSpecks(lattice);
  return traceRegions(lattice).map(({ unitIndex, rings }) => ({
    attributes: options.units[unitIndex] ?? {},
    geometry: { type: 'Polygon', coordinates: rings.map((ring) => ring.map(toPosition)) },
  }));
}
