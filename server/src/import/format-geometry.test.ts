import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/backend';
import { formatGeometry } from './format-geometry';

const generateList = (item, minLength = 1) => fc.array(item, { minLength, maxLength: 4 });
const degrees = fc.integer({ min: -90e6, max: 90e6 }).map((microdegrees) => microdegrees / 1e6);
const position = fc.tuple(degrees, degrees);
const line = generateList(position, 2);
const polygon = generateList(generateList(position, 3).map((ring) => [...ring, ring[0]]));

test('PostGIS reads each type of geometry back unchanged', async () => {
  const { database } = await createTestBackend();
  const geometries = Object.entries({
    Point: position,
    LineString: line,
    Polygon: polygon,
    MultiPoint: generateList(position),
    MultiLineString: generateList(line),
    MultiPolygon: generateList(polygon),
  }).flatMap(([type, arbitrary]) =>
    fc.sample(arbitrary, { seed: 1, numRuns: 20 }).map((coordinates) => ({ type, coordinates })),
  );

  const { rows } = await sql`
    select ST_AsGeoJSON(geometry)::json as geometry, ST_SRID(geometry) as srid
    from (select unnest(${geometries.map(formatGeometry)}::text[])::geometry as geometry) as parsed
  `.execute(database);

  expect(rows).toEqual(geometries.map((geometry) => ({ geometry, srid: 4326 })));
});
