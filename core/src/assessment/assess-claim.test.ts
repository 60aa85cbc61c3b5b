import { describe, expect, test } from 'vitest';
import {
  buildArea,
  buildFault,
  buildSample,
  buildSite,
  moveNorth,
} from '../../../test/support/prospecting-fixtures';
import { buildClaim, TEST_POINTS } from '../../../test/support/records';
import { assessClaim } from './assess-claim';
import { describeFactor, formatPercentile, summarizeAssessment } from './describe-assessment';

// The default claim is the cell from −81.33125 to −81.325 and from 48.5 to 48.5041667.
const ON_CLAIM = TEST_POINTS.ON;
const NORTH_EDGE = { lat: 48.5041667, lon: -81.328 };
const ALL_LAYER_IDS = ['occurrences', 'geochemistry', 'faults', 'bedrock', 'mine-workings'];

function assessFeatures(features, { claim = buildClaim(), loadedLayerIds = ALL_LAYER_IDS } = {}) {
  const store = {
    province: claim.province,
    findClaim: async () => claim,
    listLoadedLayerIds: async () => loadedLayerIds,
    listFeatures: async (layerIds) => features.filter(({ layerId }) => layerIds.includes(layerId)),
  };
  return assessClaim(store, claim.tenureId);
}

async function assessFactor(factorId, features, options) {
  const factor = (await assessFeatures(features, options)).factors.find(
    ({ id }) => id === factorId,
  );
  return { ...factor, text: describeFactor(factor, 'metric') };
}

function buildRock(category, east) {
  return buildArea(category, [-82, 48, east, 49], { layerId: 'bedrock', category });
}

const MIXED_FEATURES = [
  buildSite('1', ON_CLAIM),
  buildSite('2', moveNorth(NORTH_EDGE, 800)),
  buildSample('3', ON_CLAIM, 84),
  buildFault('4', ON_CLAIM),
  buildRock('mafic-volcanic', -81.3275),
  buildSite('5', ON_CLAIM, { layerId: 'mine-workings' }),
];

describe('the score', () => {
  test('is the sum of the factors', async () => {
    const { score, factors } = await assessFeatures(MIXED_FEATURES);

    // (1 + 0.8) / 5 × 30, 0.84 × 25, 1 × 15, 0.6 × 15 and 1 / 3 × 15.
    expect(factors.map(({ points }) => points)).toEqual([11, 21, 15, 9, 5]);
    expect(score).toBe(61);
  });

  test('does not depend on the order of the rows', async () => {
    expect(await assessFeatures([...MIXED_FEATURES].reverse())).toEqual(
      await assessFeatures(MIXED_FEATURES),
    );
  });

  test('is 100 at most', async () => {
    const sites = [...'abcdefgh'].flatMap((id) => [
      buildSite(id, ON_CLAIM),
      buildSite(id, ON_CLAIM, { layerId: 'mine-workings' }),
    ]);
    const others = [
      buildSample('1', ON_CLAIM, 99.9),
      buildFault('2', ON_CLAIM),
      buildRock('ultramafic', -81),
    ];

    expect((await assessFeatures([...sites, ...others])).score).toBe(100);
  });

  test('is not called weak when most factors have no data', async () => {
    const assessment = await assessFeatures([], { loadedLayerIds: ['occurrences'] });

    expect(summarizeAssessment(assessment).headline).toBe('Too little data');
  });
});

describe('occurrences', () => {
  test.each([
    [1990, 1],
    [2010, 0],
  ])('%i m from the edge of the claim, %i count', async (metres, expectedCount) => {
    const factor = await assessFactor('occurrences', [
      buildSite('1', moveNorth(NORTH_EDGE, metres)),
    ]);

    expect(factor.featureCount).toBe(expectedCount);
  });

  test('one with several points counts once, at its nearest', async () => {
    const points = [1500, 240, 900].map((metres) => moveNorth(NORTH_EDGE, metres));
    const geometry = { type: 'MultiPoint', coordinates: points.map(({ lat, lon }) => [lon, lat]) };

    const factor = await assessFactor('occurrences', [buildSite('1', ON_CLAIM, { geometry })]);

    expect(factor.text).toBe('1 within 2 km · 240 m north');
  });

  test('one without gold has half the weight', async () => {
    const factor = await assessFactor('occurrences', [
      buildSite('1', ON_CLAIM, { commodities: ['Copper'] }),
    ]);

    expect(factor.points).toBe(3);
  });
});

describe('geochemistry', () => {
  test('takes the highest percentile nearby', async () => {
    const samples = [
      buildSample('1', ON_CLAIM, 20),
      buildSample('2', moveNorth(NORTH_EDGE, 900), 92),
    ];

    expect(await assessFactor('geochemistry', samples)).toMatchObject({
      points: 23,
      text: '92nd percentile of Lake sediment · best of 2 samples',
    });
  });

  test('a result below detection is data, and earns 0', async () => {
    const factor = await assessFactor('geochemistry', [buildSample('1', ON_CLAIM, 0)]);

    expect(factor).toMatchObject({ points: 0, coverage: 'measured' });
  });

  test('a sample without a gold result is no data', async () => {
    const factor = await assessFactor('geochemistry', [buildSample('1', ON_CLAIM, null)]);

    expect(factor.coverage).toBe('not-surveyed');
  });

  test.each([
    [1.5, '1st'],
    [12, '12th'],
    [83.9, '83rd'],
    [99.9, '99th'],
  ])('percentile %d reads as the %s', (percentile, expected) => {
    expect(formatPercentile(percentile)).toBe(`${expected} percentile`);
  });
});

describe('faults', () => {
  test('one that crosses the claim without a vertex on it earns all the points', async () => {
    expect(await assessFactor('faults', [buildFault('1', ON_CLAIM)])).toMatchObject({
      points: 15,
      text: 'A fault crosses the claim',
    });
  });

  test('the distance is to the line, not to its vertices', async () => {
    const factor = await assessFactor('faults', [buildFault('1', moveNorth(NORTH_EDGE, 400))]);

    expect(factor).toMatchObject({ points: 12, text: 'Nearest fault 400 m north' });
  });
});

describe('bedrock', () => {
  test.each([
    ['mafic-volcanic', 9, 'Mafic volcanic rocks under 60% of it'],
    ['metasedimentary', 5, 'Metasedimentary rocks under 60% of it (half points)'],
    ['felsic-intrusive', 0, 'Granitic rocks under 60% of it (no points)'],
  ])('%s under 60% of the claim earns %i', async (category, points, text) => {
    expect(await assessFactor('bedrock', [buildRock(category, -81.3275)])).toMatchObject({
      points,
      text,
    });
  });
});

describe('a factor without features', () => {
  test('is "none nearby" when its inventory is loaded', async () => {
    expect(await assessFactor('workings', [])).toMatchObject({
      coverage: 'measured',
      text: 'None on record within 2 km',
    });
  });

  test('is "no data" when its layer is not loaded', async () => {
    const factor = await assessFactor('workings', [], { loadedLayerIds: [] });

    expect(factor).toMatchObject({ points: 0, coverage: 'not-loaded' });
  });

  test('is "no data" when only a local survey is loaded', async () => {
    const options = { claim: buildClaim({ province: 'NS' }), loadedLayerIds: ['historic-faults'] };

    expect((await assessFactor('faults', [], options)).coverage).toBe('not-surveyed');
  });
});

test.each([
  ['BC', 5],
  ['ON', 0],
])('in %s a mine earns %i points as a working', async (province, expectedPoints) => {
  const mine = buildSite('1', TEST_POINTS[province], { province, layerId: 'mines' });

  const factor = await assessFactor('workings', [mine], { claim: buildClaim({ province }) });

  expect(factor.points).toBe(expectedPoints);
});
