import { getBounds } from '@mining-claims/core/geometry/bounds';
import { expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/backend';
import { insertFeatures } from '../../../test/support/insert-records';
import { buildFeature } from '../../../test/support/records';
import { createPostgisGeodataStore } from './postgis-geodata-store';

/** A circle of 1° around 48° N, 81° W. */
async function createStoreWithCircle(positionCount) {
  const backend = await createTestBackend();
  const ring = Array.from({ length: positionCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / positionCount;
    return [-81 + Math.cos(angle), 48 + Math.sin(angle)];
  });
  const geometry = { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
  await insertFeatures(backend, [buildFeature({ layerId: 'bedrock', id: '1', geometry })]);
  return createPostgisGeodataStore(backend.database, 'ON');
}

test('lists a small polygon whole', async () => {
  const store = await createStoreWithCircle(100);

  const [feature] = await store.listFeatures(['bedrock'], [-81.1, 47.9, -81, 48]);

  expect(getBounds(feature.geometry)).toEqual([-82, 47, -80, 49]);
});

test('lists a large polygon clipped just beyond the bounds', async () => {
  const store = await createStoreWithCircle(4000);

  const [feature] = await store.listFeatures(['bedrock'], [-81, 48, -81, 48]);

  expect(getBounds(feature.geometry)).toEqual([-81.001, 47.999, -80.999, 48.001]);
});

test('leaves out a large polygon when only its bounding box meets the bounds', async () => {
  const store = await createStoreWithCircle(4000);

  expect(await store.listFeatures(['bedrock'], [-81.99, 47.01, -81.9, 47.1])).toEqual([]);
});

test('finds a large polygon whole', async () => {
  const store = await createStoreWithCircle(4000);

  expect((await store.findFeature('bedrock', '1')).geometry.coordinates[0]).toHaveLength(4001);
});
