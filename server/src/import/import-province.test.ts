import { expect, test } from 'vitest';
import { createTenureRegistry } from '../../../test/support/tenure-registry';
import { findCurrentTileSet } from '../tiles/tile-set-repository';
import { importProvince } from './import-province';

test('publishes the tenure tiles before it reads any other layer', async () => {
  const { backend, publishClaims } = await createTenureRegistry('NS');
  publishClaims([]);
  const controller = new AbortController();
  backend.sourceAccess.getOperatorUrl = (sourceId) => {
    if (sourceId === 'ns-title-history') controller.abort();
  };

  await expect(importProvince(backend, 'NS', { signal: controller.signal })).rejects.toThrow(
    'aborted',
  );

  expect(await findCurrentTileSet(backend.database, 'NS', 'claims')).toMatchObject({
    dataVersion: 1,
  });
});
