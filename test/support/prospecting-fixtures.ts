import { toBoundsPolygon } from '@mining-claims/core/geometry/bounds';
import { getSquareCentre, getSquareKeyAt } from '@mining-claims/core/targets/target-grid';
import { buildFeature, TEST_POINTS } from './records';

/** The length of a degree of latitude at 48.5° N. */
const METRES_PER_DEGREE = 111_200;

export function moveNorth({ lat, lon }, metres) {
  return { lat: lat + metres / METRES_PER_DEGREE, lon };
}

export function buildSite(id, { lat, lon }, overrides = {}) {
  return buildFeature({ id, geometry: { type: 'Point', coordinates: [lon, lat] }, ...overrides });
}

export function buildSample(id, point, percentile) {
  return buildSite(id, point, {
    layerId: 'geochemistry',
    commodities: [],
    value: percentile,
    attributes: { SURVEY: 'Lake sediment' },
  });
}

/** A line that runs 700 m west and east of `point`. */
export function buildFault(id, { lat, lon }, overrides = {}) {
  const coordinates = [
    [lon - 0.0095, lat],
    [lon + 0.0095, lat],
  ];
  return buildFeature({
    layerId: 'faults',
    id,
    commodities: [],
    geometry: { type: 'LineString', coordinates },
    ...overrides,
  });
}

export function buildArea(id, bounds, overrides) {
  return buildFeature({
    id,
    commodities: [],
    geometry: toBoundsPolygon(bounds),
    ...overrides,
  });
}

export function getBoundsAround({ lat, lon }, marginDegrees) {
  return [lon - marginDegrees, lat - marginDegrees, lon + marginDegrees, lat + marginDegrees];
}

/** The centre of the Ontario square that is `kilometres` north of the test point. */
export function getTargetCentre(kilometres = 0) {
  return getSquareCentre(getSquareKeyAt(moveNorth(TEST_POINTS.ON, 1000 * kilometres)));
}

/** An occurrence, a fault and a small unit of favourable rock at `centre`: one target, with a local score of 6 + 15 + 15. */
export function buildTargetSources(name, centre, commodities = ['Gold']) {
  return [
    buildSite(name, centre, { name, commodities }),
    buildFault(name, centre),
    buildArea(name, getBoundsAround(centre, 0.002), {
      layerId: 'bedrock',
      category: 'mafic-volcanic',
    }),
  ];
}
