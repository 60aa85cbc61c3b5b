import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { PROVINCE_CODES } from '@mining-claims/core/provinces/province-config';
import {
  listFeatureSources,
  listImportedLayerIds,
} from '@mining-claims/server/sources/layers/feature-sources';
import { describe, expect, test } from 'vitest';
import { getShowcaseDistrict, toDistrictPosition } from '../districts';
import { cacheByKey } from './cache-by-key';
import { generateLayerRows } from './generate-layer-rows';

const GENERATION_TIMEOUT_MS = 60_000;

const parseSampleFeatures = cacheByKey((province) =>
  listFeatureSources(province).flatMap((source) =>
    generateLayerRows(source, province).flatMap((row) => {
      const feature = source.parseRow(row, '2027-01-10');
      return feature ? { ...feature, layerId: source.layerId } : [];
    }),
  ),
);

describe.each(PROVINCE_CODES)(
  'the sample data of %s',
  { timeout: GENERATION_TIMEOUT_MS },
  (province) => {
    test('has readable rows for every imported layer but water', () => {
      const layerIds = new Set(parseSampleFeatures(province).map(({ layerId }) => layerId));

      expect(listImportedLayerIds(province).filter((layerId) => !layerIds.has(layerId))).toEqual([
        'water',
      ]);
    });

    test('has exactly one bedrock unit at each point of the showcase district', () => {
      const units = parseSampleFeatures(province).filter(({ layerId }) => layerId === 'bedrock');
      const positions = Array.from({ length: 200 }, (_, index) =>
        toDistrictPosition(getShowcaseDistrict(province), (index % 20) * 1.3 - 13, index / 20 - 5),
      );

      const unitCounts = positions.map(
        (position) =>
          units.filter(({ geometry }) => booleanPointInPolygon(position, geometry)).length,
      );

      expect(new Set(unitCounts)).toEqual(new Set([1]));
    });
  },
);

test('generates the same rows each time', () => {
  const source = listFeatureSources('ON').find(({ id }) => id === 'on-drill-holes');

  expect(generateLayerRows(source, 'ON')).toEqual(generateLayerRows(source, 'ON'));
});
