import path from 'node:path';
import { getTileAt } from '@mining-claims/core/tiles/tile-coordinates';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { createTestServer } from '../../../test/support/backend';
import {
  fetchTileFeatures,
  getLayerStatus,
  listPropertiesAt,
} from '../../../test/support/vector-tiles';
import { importProvince } from '../import/import-province';

const SAMPLED_ROW_COUNT = 20;

/** Returns the centre of the largest circle inside each of some rows of the layer. */
async function listInteriorPositions(database, table, layerId) {
  const { rows } = await sql`
    select ST_AsGeoJSON((ST_MaximumInscribedCircle(geometry)).center)::json as point
    from (
      select geometry from ${sql.table(table)} where layer_id = ${layerId}
      order by md5(ST_AsBinary(geometry)) limit ${SAMPLED_ROW_COUNT}
    ) as sampled_rows
  `.execute(database);
  return rows.map(({ point }) => point.coordinates);
}

describe.runIf(process.env.SAMPLES_DIRECTORY)('real data', () => {
  test.each([
    ['BC', 'claims', 'claims', 'bc/claims.geojson'],
    ['ON', 'protected-areas', 'features', 'on/protected-areas.geojson'],
  ])('draws %s %s at every zoom', async (province, layerId, table, fileName) => {
    const { backend, server } = await createTestServer();
    const file = path.join(process.env.SAMPLES_DIRECTORY, fileName);
    await importProvince(backend, province, { layerId, file });
    const { tileUrl } = await getLayerStatus(server, layerId, province);
    const positions = await listInteriorPositions(backend.database, table, layerId);
    const featuresByTile = new Map();
    const missing = [];

    for (const position of positions) {
      for (let zoom = 0; zoom <= 12; zoom++) {
        const tile = getTileAt(position, zoom);
        const key = JSON.stringify(tile);
        if (!featuresByTile.has(key))
          featuresByTile.set(key, await fetchTileFeatures(server, tileUrl, tile));
        if (listPropertiesAt(featuresByTile.get(key), position).length === 0)
          missing.push({ position, zoom });
      }
    }

    expect(positions).toHaveLength(SAMPLED_ROW_COUNT);
    expect(missing).toEqual([]);
  });
});
