import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTemporaryBackend } from '../../../dev/server/create-temporary-backend';
import { createTestUser } from '../../../test/support/backend';
import { insertClaims, insertFeatures } from '../../../test/support/insert-records';
import { buildClaim, buildFeature } from '../../../test/support/records';
import { createServer } from '../create-server';
import { buildSearchIndex } from './build-search-index';

const ORIGIN = { lat: 49.5, lon: -85 };

/** Builds a feature that lies `northKm` north of `ORIGIN`, far from the test claims. */
function buildNamedFeature(name, { northKm = 100, eastKm = 0, ...overrides } = {}) {
  const coordinates = [ORIGIN.lon + eastKm / 72.44, ORIGIN.lat + northKm / 111.22];
  return buildFeature({ id: name, name, geometry: { type: 'Point', coordinates }, ...overrides });
}

const FEATURES = [
  buildNamedFeature("O'Brien Mine"),
  buildNamedFeature('Rivière Dorée'),
  buildNamedFeature('Lac du Cœur'),
  buildNamedFeature('Quartzite', { importance: 0 }),
  buildNamedFeature('Quartzite Ridge', {
    importance: 1,
    commodities: ['Copper'],
    category: 'copper',
  }),
  buildNamedFeature('Upper Quartzite Creek', { layerId: 'water', commodities: [] }),
  buildNamedFeature('Hole XQ-87-12', { layerId: 'drill-holes' }),
  buildNamedFeature('Numbered', { id: 'MDI42A06NW00007' }),
  buildNamedFeature('Zephyr'),
  buildNamedFeature('Zephyr', { layerId: 'mines', category: 'past-producer' }),
  buildNamedFeature('Claim 700100', { layerId: 'expired-claims', id: '700100', commodities: [] }),
  buildNamedFeature('Vein at 8 km', { northKm: 8 }),
  buildNamedFeature('Vein at 2 km', { northKm: -2, commodities: ['Silver'] }),
  buildNamedFeature('Vein at 7 km', { northKm: 0, eastKm: 7 }),
  buildNamedFeature('Vein at 11 km', { northKm: 8, eastKm: 8 }),
  buildNamedFeature('Long Fault', {
    layerId: 'faults',
    commodities: [],
    geometry: {
      type: 'LineString',
      coordinates: [
        [-85.1, 49.527],
        [-82, 49.527],
      ],
    },
  }),
];

let backend;
let server;
let proHeaders;

beforeAll(async () => {
  backend = await createTemporaryBackend(process.env.TEMPLATE_DATABASE_URL);
  server = await createServer(backend);
  proHeaders = (await createTestUser(backend, { isPro: true })).headers;
  await insertFeatures(backend, FEATURES);
  await insertClaims(backend, [
    buildClaim(),
    buildClaim({ tenureId: '6128470', name: 'Nugget 1', point: { lat: 48.6, lon: -81.2 } }),
    buildClaim({ tenureId: '700100', removedAt: '2027-01-05', holder: 'Sample Gone Ltd.' }),
    buildClaim({ province: 'NS', tenureId: '09520A', holder: null }),
  ]);
  const patent = buildClaim({
    tenureId: 'PAT-4410',
    kind: 'patent',
    holder: null,
    point: { lat: 48, lon: -80 },
  });
  await insertClaims(backend, [patent], 'patents-leases');
  await buildSearchIndex(backend, 'ON');
  await buildSearchIndex(backend, 'NS');
});

afterAll(async () => {
  await server.close();
  await backend.dispose();
});

function sendSearch(query, headers = {}, province = 'ON') {
  return server.inject({ url: `/provinces/${province}/search`, query, headers });
}

async function getSearchResponse(query, headers = {}) {
  return (await sendSearch(query, headers)).json();
}

async function listNames(query, headers = {}) {
  return (await getSearchResponse(query, headers)).results.map(({ name }) => name);
}

describe('text', () => {
  test.each([
    ['o’brien', "O'Brien Mine"],
    ['obrien', "O'Brien Mine"],
    ['riviere doree', 'Rivière Dorée'],
    ['coeur', 'Lac du Cœur'],
    ['  RIVIERE-DOR', 'Rivière Dorée'],
    ['mine obrien', "O'Brien Mine"],
    ['up creek', 'Upper Quartzite Creek'],
    ['xq 87 12', 'Hole XQ-87-12'],
    ['mdi42a06nw00007', 'Numbered'],
  ])('"%s" finds %s', async (q, name) => {
    expect(await listNames({ q })).toEqual([name]);
  });

  test('ranks an exact name, then names that start with it, then names that contain it', async () => {
    expect(await listNames({ q: 'quartzite' })).toEqual([
      'Quartzite',
      'Quartzite Ridge',
      'Upper Quartzite Creek',
    ]);
  });

  test.each(['zehpyr', 'zepyr', 'zephhyr', 'zephir', 'sephyr'])(
    'corrects the typo in "%s"',
    async (q) => {
      expect(await getSearchResponse({ q })).toMatchObject({
        results: [{ name: 'Zephyr' }],
        isTypoMatch: true,
      });
    },
  );

  test('does not correct a digit', async () => {
    expect(await listNames({ q: 'hole xq-87-13' })).toEqual([]);
  });

  test('lists an occurrence that is a mine once, as the mine', async () => {
    expect((await getSearchResponse({ q: 'zephyr' })).results).toMatchObject([
      { layerId: 'mines' },
    ]);
  });

  test.each(['', '%', '_', "'; drop table claims; --", '😀'])(
    'finds nothing for "%s"',
    async (q) => {
      expect(await listNames({ q })).toEqual([]);
    },
  );

  test('reports that a page is not the whole result', async () => {
    expect(await getSearchResponse({ q: 'quartzite', limit: '2' })).toMatchObject({
      results: [{}, {}],
      hasMore: true,
    });
  });
});

describe('tenure', () => {
  test.each(['612847', 'Claim #612847', '612 847'])('"%s" ranks that claim first', async (q) => {
    expect(await listNames({ q })).toEqual(['612847', 'Nugget 1 (6128470)']);
  });

  test('finds a claim by its name', async () => {
    expect((await getSearchResponse({ q: 'nugget' })).results).toMatchObject([
      { kind: 'claim', id: '6128470' },
    ]);
  });

  test.each(['pat 4410', '4410'])('"%s" finds a patent', async (q) => {
    expect(await listNames({ q })).toEqual(['PAT-4410']);
  });

  test.each(['09520a', '9520A'])('"%s" finds a number with a leading zero', async (q) => {
    expect((await sendSearch({ q }, {}, 'NS')).json().results).toMatchObject([{ id: '09520A' }]);
  });

  test('finds each holder of listed titles once', async () => {
    expect((await getSearchResponse({ q: 'sample' })).results).toMatchObject([
      { kind: 'holder', name: 'Sample Minerals Ltd.', detail: 'Holder · 2 titles' },
    ]);
  });

  test('finds a cell, then the claim that holds it', async () => {
    expect(await listNames({ q: '42a11c 388' })).toEqual(['42A11C388', '612847']);
  });

  test('hides an expired claim from a free user', async () => {
    expect(await listNames({ q: '700100' })).toEqual([]);
  });

  test('gives a Pro user a removed claim only as an expired one', async () => {
    expect((await getSearchResponse({ q: '700100' }, proHeaders)).results).toMatchObject([
      { layerId: 'expired-claims', title: null },
    ]);
  });
});

describe('coordinates', () => {
  test('are a result', async () => {
    expect((await getSearchResponse({ q: '17U 475627 5373040' })).results).toMatchObject([
      { kind: 'coordinate', lat: expect.closeTo(48.51, 4), lon: expect.closeTo(-81.33, 4) },
    ]);
  });

  test('with 61 minutes get a message that names the minutes', async () => {
    expect(await getSearchResponse({ q: "48°61'N 81°W" })).toMatchObject({
      results: [],
      coordinateProblem: 'The minutes must be under 60, not 61.',
    });
  });
});

describe('filters', () => {
  test('keep one layer', async () => {
    expect(await listNames({ q: 'quartzite', layerId: 'water' })).toEqual([
      'Upper Quartzite Creek',
    ]);
  });

  test('keep one commodity, by any of its names', async () => {
    expect(await listNames({ q: 'quartzite', commodity: 'Cu' })).toEqual(['Quartzite Ridge']);
  });

  test('list a layer without text', async () => {
    expect(await listNames({ layerId: 'patents-leases' })).toEqual(['PAT-4410']);
  });

  test('list drill holes last without text', async () => {
    expect((await listNames({ commodity: 'Gold' })).at(-1)).toBe('Hole XQ-87-12');
  });

  test('list a commodity without text', async () => {
    expect(await listNames({ commodity: 'Silver' })).toEqual(['Vein at 2 km']);
  });
});

describe('Near me', () => {
  const near = { lat: '49.5', lon: '-85', radiusKm: '10' };

  test('lists what is within the radius, nearest first', async () => {
    expect(await listNames(near, proHeaders)).toEqual([
      'Vein at 2 km',
      'Long Fault',
      'Vein at 7 km',
      'Vein at 8 km',
    ]);
  });

  test('combines with text', async () => {
    expect(await listNames({ ...near, q: 'vein' }, proHeaders)).toEqual([
      'Vein at 2 km',
      'Vein at 7 km',
      'Vein at 8 km',
    ]);
  });

  test('combines with a commodity', async () => {
    expect(await listNames({ ...near, commodity: 'Gold' }, proHeaders)).toEqual([
      'Vein at 7 km',
      'Vein at 8 km',
    ]);
  });

  test('measures to the nearest part of a line', async () => {
    const { results } = await getSearchResponse({ ...near, q: 'long fault' }, proHeaders);

    expect(results[0].course).toEqual({
      distanceMetres: expect.closeTo(3003, -1),
      bearingDegrees: expect.closeTo(0),
    });
  });

  test.each([near, { layerId: 'expired-claims' }])('refuses %o to a free user', async (query) => {
    const { headers } = await createTestUser(backend);

    expect((await sendSearch(query, headers)).statusCode).toBe(403);
  });

  test('refuses a caller without an account', async () => {
    expect((await sendSearch(near)).statusCode).toBe(401);
  });

  test.each([
    { ...near, radiusKm: '75' },
    { ...near, lat: '' },
    { lat: '49.5' },
    { q: 'a'.repeat(201) },
    { q: 'a\0' },
  ])('rejects bad parameters, case %#', async (query) => {
    expect((await sendSearch(query, proHeaders)).statusCode).toBe(400);
  });
});
