import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryBackend } from '../../../dev/server/create-temporary-backend';
import { insertFeatures } from '../../../test/support/insert-records';
import { buildFeature } from '../../../test/support/records';
import { createServer } from '../create-server';
import { buildSearchIndex } from './build-search-index';

function buildPlace(id, name, location, coordinates) {
  return buildFeature({
    layerId: 'place-names',
    id,
    name,
    category: 'water',
    commodities: [],
    attributes: { 'GENERIC TERM': 'Lake', LOCATION: location },
    geometry: { type: 'Point', coordinates },
  });
}

let backend;
let server;

beforeAll(async () => {
  backend = await createTemporaryBackend(process.env.TEMPLATE_DATABASE_URL);
  server = await createServer(backend);
  await insertFeatures(backend, [
    buildFeature({ name: 'Quartzite' }),
    buildPlace('FAAAA', 'Mud Lake', 'Cochrane', [-81.33, 48.6]),
    buildPlace('FAAAB', 'Mud Lake', 'Kenora', [-94.3, 49.9]),
    buildPlace('FAAAC', 'Timmins', 'Cochrane', [-81.3, 48.48]),
  ]);
  await buildSearchIndex(backend, 'ON');
});

afterAll(async () => {
  await server.close();
  await backend.dispose();
});

async function listPlaces(q) {
  return (await server.inject({ url: '/places', query: { q } })).json();
}

test('places include the bundled towns of a province that has no import', async () => {
  expect((await listPlaces('quesnel'))[0]).toEqual({
    id: expect.any(String),
    name: 'Quesnel, BC',
    lat: expect.closeTo(52.98, 1),
    lon: expect.closeTo(-122.49, 1),
  });
});

test('places list a town that is in both gazetteers once', async () => {
  expect(await listPlaces('timmins')).toMatchObject([{ id: 'FAAAC', name: 'Timmins, ON' }]);
});

test('places of the same name are told apart', async () => {
  expect((await listPlaces('mud lake')).map(({ name }) => name)).toEqual([
    expect.stringMatching(/^Mud Lake \(Lake, Cochrane, 15 km north of Timmins\), ON$/),
    expect.stringMatching(/^Mud Lake \(Lake, Kenora, .* of Kenora\), ON$/),
  ]);
});

test('places are narrowed by their district', async () => {
  expect(await listPlaces('Mud Lake, Kenora')).toMatchObject([{ id: 'FAAAB' }]);
});

test('places are not found by their district alone', async () => {
  expect(await listPlaces('kenora')).toMatchObject([{ name: 'Kenora, ON' }]);
});

test('places are narrowed by a province code', async () => {
  expect(await listPlaces('Windsor, NS')).toMatchObject([
    { name: 'Windsor, NS' },
    { name: 'Windsor Junction, NS' },
  ]);
});

test('places leave out other layers', async () => {
  expect(await listPlaces('quartzite')).toEqual([]);
});
