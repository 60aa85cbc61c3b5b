import { describe, expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/backend';
import { listStoredFeatures } from '../../../test/support/feature-layer';
import { insertFeatures } from '../../../test/support/insert-records';
import { buildFeature } from '../../../test/support/records';
import { listLayerVersions } from '../import/layer-versions';
import { deriveLayers } from './derive-layers';

describe('copies of occurrences', () => {
  const OCCURRENCES = [
    ['1', 'gold', 'Producing Mine'],
    ['2', 'copper', 'Past Producing Mine (Low Tonnage)'],
    ['3', 'gold', 'Deposit'],
    ['4', 'gold', 'Prospect'],
    ['5', 'other', 'Past Producing Quarry'],
  ].map(([id, category, status]) => buildFeature({ id, category, attributes: { STATUS: status } }));

  async function deriveFromOccurrences() {
    const backend = await createTestBackend();
    await insertFeatures(backend, OCCURRENCES);
    await deriveLayers(backend, 'ON');
    return backend;
  }

  test('mines are the producers and past producers, without quarries', async () => {
    expect(await listStoredFeatures(await deriveFromOccurrences(), 'mines')).toMatchObject([
      { id: '1', category: 'producer' },
      { id: '2', category: 'past-producer' },
    ]);
  });

  test('gold deposits are the mines and deposits with gold as a main commodity', async () => {
    expect(await listStoredFeatures(await deriveFromOccurrences(), 'gold-deposits')).toMatchObject([
      { id: '1', category: 'mine' },
      { id: '3', category: 'deposit' },
    ]);
  });

  test('keep their version while the occurrences do not change', async () => {
    const backend = await deriveFromOccurrences();

    await deriveLayers(backend, 'ON');

    expect(await listLayerVersions(backend.database, 'ON', ['mines'])).toMatchObject([
      { dataVersion: 1 },
    ]);
  });

  test('follow a change of the occurrences', async () => {
    const backend = await deriveFromOccurrences();
    await insertFeatures(backend, [
      buildFeature({ id: '6', attributes: { STATUS: 'Producing Mine' } }),
    ]);

    await deriveLayers(backend, 'ON');

    expect(await listStoredFeatures(backend, 'mines')).toHaveLength(3);
  });
});
