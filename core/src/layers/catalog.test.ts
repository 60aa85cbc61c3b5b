import { describe, expect, test } from 'vitest';
import { PROVINCE_CODES } from '../provinces/province-config';
import {
  findLayer,
  findLegendClass,
  listLayerIdsByRole,
  listLayers,
  listLegendClasses,
} from './catalog';
import { LAYER_ROLES } from './layer-definition';

const COMMON_IDS = `claims staking-grid occurrences mines drill-holes bedrock surficial faults water ice-flow
  first-nation-reserves place-names`;
const COMMON_PRO_IDS =
  'expired-claims lidar-hillshade lidar-coverage terrain-hillshade contours terrain-3d';

const FREE_IDS = {
  NS: `available-ground abandoned-mines geochemistry historic-mining-areas mine-tailings coal-seams
    coal-workings anticlines restricted-lands protected-areas crown-land property-parcels
    treasure-licence-area aeromagnetics radiometrics gravity vlf-em`,
  ON: `available-ground abandoned-mines geochemistry iron-formations dikes gold-deposits mine-workings
    exploration-permits patents-leases withdrawn-lands crown-land-use held-tenure protected-areas`,
  BC: `geochemistry assessment-reports work-permits notices-of-work mineral-reserves crown-grants
    protected-areas national-parks placer-areas`,
};
const PRO_IDS = {
  NS: 'heatmap historic-shafts historic-veins historic-faults historic-anticlines',
  ON: 'heatmap',
  BC: '',
};
const CLOSED_GROUND_IDS = {
  NS: 'restricted-lands protected-areas first-nation-reserves',
  ON: 'patents-leases withdrawn-lands protected-areas first-nation-reserves',
  BC: 'mineral-reserves crown-grants protected-areas national-parks first-nation-reserves',
};
const CLAIM_COLORS = ['#0F8B8D', '#F2A900', '#D1264F', '#7C8580', '#7A5CC4'];

function splitIds(...lists) {
  return lists.join(' ').trim().split(/\s+/).sort();
}

function listIds(province, isIncluded) {
  return listLayers(province)
    .filter(isIncluded)
    .map((layer) => layer.id)
    .sort();
}

function measureColorDistance(colorA, colorB) {
  const getChannel = (color, offset) => parseInt(color.slice(offset, offset + 2), 16);
  return Math.hypot(
    ...[1, 3, 5].map((offset) => getChannel(colorA, offset) - getChannel(colorB, offset)),
  );
}

describe.each(PROVINCE_CODES)('the catalog of %s', (province) => {
  test("has the specification's free layers", () => {
    expect(listIds(province, (layer) => !layer.isPro)).toEqual(
      splitIds(COMMON_IDS, FREE_IDS[province]),
    );
  });

  test("has the specification's Pro layers", () => {
    expect(listIds(province, (layer) => layer.isPro)).toEqual(
      splitIds(COMMON_PRO_IDS, PRO_IDS[province]),
    );
  });

  test('shows the base layers and all closed ground by default', () => {
    expect(listIds(province, (layer) => layer.isVisibleByDefault)).toEqual(
      splitIds('claims staking-grid occurrences water place-names', CLOSED_GROUND_IDS[province]),
    );
  });

  test('keeps closed ground in every preset and at every zoom', () => {
    for (const layerId of splitIds(CLOSED_GROUND_IDS[province]))
      expect(findLayer(province, layerId)).toMatchObject({
        presets: ['staking', 'geology', 'field'],
        minZoom: 0,
      });
  });

  test('has no duplicate category in a legend', () => {
    for (const layer of listLayers(province)) {
      const categories = listLegendClasses(layer).map(({ category }) => category);
      expect(categories).toEqual([...new Set(categories)]);
    }
  });

  test('uses no colour that could be taken for a claim colour', () => {
    const similarClasses = listLayers(province)
      .flatMap(listLegendClasses)
      .filter(({ color }) => CLAIM_COLORS.some((other) => measureColorDistance(color, other) < 30));

    expect(similarClasses).toEqual([]);
  });

  test('has a layer for each role', () => {
    const unfilledRoles = LAYER_ROLES.filter(
      (role) => listLayerIdsByRole(province, role).length === 0,
    );

    expect(unfilledRoles).toEqual(province === 'BC' ? ['workings'] : []);
  });

  test('counts no copied layer as occurrences', () => {
    expect(listLayerIdsByRole(province, 'occurrences')).toEqual(['occurrences']);
  });
});

test('an unknown category of closed ground falls back to a class with a restriction', () => {
  const layers = PROVINCE_CODES.flatMap(listLayers).filter(({ symbol }) => symbol.fill === 'hatch');

  const unrestrictedLayers = layers.filter((layer) => !findLegendClass(layer, 'new').restriction);

  expect(unrestrictedLayers).toEqual([]);
});
