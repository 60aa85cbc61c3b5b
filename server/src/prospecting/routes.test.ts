import { describe, expect, test } from 'vitest';
import { createTestBackend, createTestServer, createTestUser } from '../../../test/support/backend';
import { insertClaims, insertFeatures } from '../../../test/support/insert-records';
import {
  buildArea,
  buildSite,
  buildTargetSources,
  getBoundsAround,
  getTargetCentre,
  moveNorth,
} from '../../../test/support/prospecting-fixtures';
import { buildClaim } from '../../../test/support/records';
import { findLayerVersion } from '../import/layer-versions';
import { buildTargets } from './build-targets';

const GOLD_CENTRE = getTargetCentre();
const COPPER_CENTRE = getTargetCentre(10);
const SOURCES = [
  ...buildTargetSources('Copper Hill', COPPER_CENTRE, ['Copper']),
  ...buildTargetSources('Gold Ridge', GOLD_CENTRE),
];

function buildPark(bounds) {
  return buildArea('park', bounds, { layerId: 'protected-areas', category: 'park' });
}

async function startWithTargets({ sources = SOURCES, isPro = true } = {}) {
  const { backend, server } = await createTestServer();
  const { headers } = await createTestUser(backend, { isPro });
  await insertFeatures(backend, sources);
  await buildTargets(backend, 'ON');
  const requestTargets = (body = {}, province = 'ON') =>
    server.inject({ method: 'POST', url: `/provinces/${province}/targets`, headers, body });
  return {
    backend,
    requestTargets,
    requestAssessment: (tenureId) =>
      server.inject({ url: `/provinces/ON/claims/${tenureId}/assessment`, headers }),
    listNames: async (body) => (await requestTargets(body)).json().targets.map(({ name }) => name),
  };
}

describe('the assessment', () => {
  test('scores a claim from the stored layers', async () => {
    const { backend, requestAssessment } = await startWithTargets();
    await insertClaims(backend, [buildClaim({ point: GOLD_CENTRE })]);

    const { factors } = (await requestAssessment('612847')).json();

    expect(factors).toMatchObject([
      { id: 'occurrences', points: 6, evidence: [{ name: 'Gold Ridge' }] },
      { id: 'geochemistry', points: 0, coverage: 'not-loaded' },
      { id: 'faults', points: 15 },
      { id: 'bedrock', coverage: 'measured' },
      { id: 'workings', points: 0, coverage: 'not-loaded' },
    ]);
  });

  test('of an unknown claim is a 404', async () => {
    const { requestAssessment } = await startWithTargets();

    expect((await requestAssessment('1')).statusCode).toBe(404);
  });
});

test('the assessment and the targets need Pro', async () => {
  const { requestAssessment, requestTargets } = await startWithTargets({ isPro: false });

  expect((await requestAssessment('1')).statusCode).toBe(403);
  expect((await requestTargets()).statusCode).toBe(403);
});

describe('the target list', () => {
  test('is ranked by score', async () => {
    const { requestTargets } = await startWithTargets();

    expect((await requestTargets()).json().targets).toMatchObject([
      { name: 'Near Gold Ridge', score: 30, districtOccurrenceCount: 1 },
      { name: 'Near Copper Hill', score: 23 },
    ]);
  });

  test.each([{ commodity: 'Copper' }, { bounds: getBoundsAround(COPPER_CENTRE, 0.01) }])(
    'is filtered by %j',
    async (filter) => {
      const { listNames } = await startWithTargets();

      expect(await listNames(filter)).toEqual(['Near Copper Hill']);
    },
  );

  test('names what is not loaded', async () => {
    const { requestTargets } = await startWithTargets();

    expect((await requestTargets()).json()).toMatchObject({
      missingFactorIds: ['geochemistry', 'workings'],
      missingGroundLayerNames: expect.arrayContaining(['Claims']),
    });
  });

  test('has each target once over its pages', async () => {
    const sources = Array.from({ length: 25 }, (_, index) =>
      buildTargetSources(`Site ${index}`, getTargetCentre(5 * index)),
    ).flat();
    const { requestTargets } = await startWithTargets({ sources });

    const firstPage = (await requestTargets()).json();
    const lastPage = (await requestTargets({ offset: firstPage.nextOffset })).json();

    const names = [...firstPage.targets, ...lastPage.targets].map(({ name }) => name);
    expect([names.length, new Set(names).size, lastPage.nextOffset]).toEqual([25, 25, null]);
  });

  test('is a 404 in British Columbia', async () => {
    const { requestTargets } = await startWithTargets();

    expect((await requestTargets({}, 'BC')).json().code).toBe('targets_not_available');
  });
});

describe('"open ground only"', () => {
  test.each([
    ['centre', 0],
    ['edge', 495],
  ])('leaves out a target whose %s was staked after the build', async (_, metres) => {
    const { backend, listNames } = await startWithTargets();

    await insertClaims(backend, [buildClaim({ point: moveNorth(GOLD_CENTRE, metres) })]);

    expect(await listNames({ isOpenGroundOnly: true })).toEqual(['Near Copper Hill']);
  });

  test('leaves out a target in a park', async () => {
    const { backend, listNames } = await startWithTargets();

    await insertFeatures(backend, [buildPark(getBoundsAround(GOLD_CENTRE, 0.001))]);

    expect(await listNames({ isOpenGroundOnly: true })).toEqual(['Near Copper Hill']);
  });

  test('has each open target once over its pages', async () => {
    const centres = Array.from({ length: 30 }, (_, index) => getTargetCentre(5 * index));
    const sources = centres.flatMap((centre, index) => buildTargetSources(`Site ${index}`, centre));
    const { backend, requestTargets } = await startWithTargets({ sources });
    const heldCentres = centres.filter((_, index) => index % 6 === 0);
    await insertClaims(
      backend,
      heldCentres.map((point, index) => buildClaim({ tenureId: `${index}`, point })),
    );

    const firstPage = (await requestTargets({ isOpenGroundOnly: true })).json();
    const offset = firstPage.nextOffset;
    const lastPage = (await requestTargets({ isOpenGroundOnly: true, offset })).json();

    const names = [...firstPage.targets, ...lastPage.targets].map(({ name }) => name);
    expect([names.length, new Set(names).size, lastPage.nextOffset]).toEqual([25, 25, null]);
  });

  test('keeps a target whose claim has just lapsed, and says so', async () => {
    const { backend, requestTargets } = await startWithTargets();
    await insertClaims(backend, [
      buildClaim({ point: GOLD_CENTRE, expiresAt: '2027-01-09', removedAt: '2027-01-10' }),
    ]);

    const { targets } = (await requestTargets({ isOpenGroundOnly: true })).json();

    expect(targets[0]).toMatchObject({ name: 'Near Gold Ridge', ground: { hasRecentLapse: true } });
  });
});

describe('the build', () => {
  test('does nothing when only tenure has changed', async () => {
    const { backend } = await startWithTargets();
    const firstVersion = await findLayerVersion(backend.database, 'ON', 'heatmap');
    await insertClaims(backend, [buildClaim()]);

    await buildTargets({ ...backend, clock: { getNow: () => new Date('2027-01-11') } }, 'ON');

    expect(await findLayerVersion(backend.database, 'ON', 'heatmap')).toEqual(firstVersion);
  });

  test('follows a changed source', async () => {
    const { backend, listNames } = await startWithTargets();
    const workings = ['1', '2', '3'].map((id) =>
      buildSite(id, COPPER_CENTRE, { layerId: 'mine-workings' }),
    );
    await insertFeatures(backend, workings);

    await buildTargets(backend, 'ON');

    expect((await listNames())[0]).toBe('Near Copper Hill');
  });

  test('writes one version when two run at once', async () => {
    const backend = await createTestBackend();
    await insertFeatures(backend, SOURCES);

    await Promise.all([buildTargets(backend, 'ON'), buildTargets(backend, 'ON')]);

    expect(await findLayerVersion(backend.database, 'ON', 'heatmap')).toMatchObject({
      dataVersion: 1,
      rowCount: 2,
    });
  });
});
