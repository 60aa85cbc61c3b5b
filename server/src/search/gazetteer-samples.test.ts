import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTemporaryBackend } from '../../../dev/server/create-temporary-backend';
import { createServer } from '../create-server';
import { importFeatureLayer } from '../features/import-feature-layer';
import { buildSearchIndex } from './build-search-index';

describe.runIf(process.env.SAMPLES_DIRECTORY)('the real gazetteer of Nova Scotia', () => {
  let backend;
  let server;

  beforeAll(async () => {
    backend = await createTemporaryBackend(process.env.TEMPLATE_DATABASE_URL);
    server = await createServer(backend);
    const filePath = path.join(process.env.SAMPLES_DIRECTORY, 'canada/cgn_ns_csv_eng.csv.gz');
    await importFeatureLayer(backend, {
      province: 'NS',
      layerId: 'place-names',
      filePath,
      importDate: '2027-01-10',
    });
    await buildSearchIndex(backend, 'NS');
  }, 120_000);

  afterAll(async () => {
    await server.close();
    await backend.dispose();
  });

  async function listResults(q) {
    return (await server.inject({ url: '/provinces/NS/search', query: { q, limit: '100' } })).json()
      .results;
  }

  test('ranks all 61 Long Lakes first', async () => {
    const names = (await listResults('long lake')).map(({ name }) => name);

    expect(names.lastIndexOf('Long Lake')).toBe(60);
  });

  test('describes each Long Lake differently', async () => {
    const lakes = (await listResults('long lake')).filter(({ name }) => name === 'Long Lake');

    expect(new Set(lakes.map(({ detail }) => detail)).size).toBe(61);
  });

  test.each([
    ['hali', 'Halifax'],
    ['cheticamp', 'Chéticamp'],
    ['bras dor lake', "Bras d'Or Lake"],
    ['musquodobit harbour', 'Musquodoboit Harbour'],
    ['goldenvile', 'Goldenville'],
  ])('"%s" finds %s first', async (q, name) => {
    expect((await listResults(q))[0].name).toBe(name);
  });

  test('drops the bundled town that it also names', async () => {
    expect((await listResults('truro')).filter(({ kind }) => kind === 'settlement')).toEqual([]);
  });
});
