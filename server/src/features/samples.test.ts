import path from 'node:path';
import { listLabelledValues, listOtherValues } from '@mining-claims/core/features/feature-display';
import { findLayer, listLegendClasses } from '@mining-claims/core/layers/catalog';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTemporaryBackend } from '../../../dev/server/create-temporary-backend';
import { deriveLayers } from './derive-layers';
import { findFeatureRecord } from './feature-repository';
import { importFeatureLayer } from './import-feature-layer';

const IMPORT_TIMEOUT_MS = 120_000;

// Each row ends with the expected counts of features and of broken rows.
const SAMPLE_FILES = [
  // 3,254 points share 2,245 occurrence numbers.
  ['NS', 'occurrences', 'ns/occurrences.geojson', 2245, 0],
  ['NS', 'abandoned-mines', 'ns/abandoned-mines.geojson', 8470, 0],
  ['NS', 'bedrock', 'ns/bedrock.geojson', 1761, 0],
  // 192 of 12,265 polygons are lakes.
  ['NS', 'surficial', 'ns/surficial.geojson', 12073, 0],
  ['ON', 'occurrences', 'on/occurrences.geojson', 18871, 0],
  ['ON', 'drill-holes', 'on/drill-holes.geojson', 9577, 0],
  // 145 polygons are invalid, and one of them has no area.
  ['ON', 'bedrock', 'on/bedrock.geojson', 5022, 1],
  ['ON', 'protected-areas', 'on/protected-areas.geojson', 347, 0],
  ['BC', 'occurrences', 'bc/occurrences.geojson', 1351, 0],
  ['BC', 'geochemistry', 'bc/geochemistry.geojson', 1020, 0],
  ['NS', 'place-names', 'canada/cgn_ns_csv_eng.csv.gz', 22822, 0],
  // Three names of each of these provinces have a position far outside it.
  ['ON', 'place-names', 'canada/cgn_on_csv_eng.csv.gz', 58065, 3],
  ['BC', 'place-names', 'canada/cgn_bc_csv_eng.csv.gz', 40727, 3],
];

describe.runIf(process.env.SAMPLES_DIRECTORY)('the real sample files', () => {
  let backend;
  const results = new Map();

  beforeAll(async () => {
    backend = await createTemporaryBackend(process.env.TEMPLATE_DATABASE_URL);
    for (const [province, layerId, fileName] of SAMPLE_FILES) {
      const filePath = path.join(process.env.SAMPLES_DIRECTORY, fileName);
      const options = { province, layerId, filePath, importDate: '2027-01-10' };
      results.set(fileName, await importFeatureLayer(backend, options));
    }
    for (const province of ['NS', 'ON', 'BC']) await deriveLayers(backend, province);
  }, IMPORT_TIMEOUT_MS);
  afterAll(() => backend.dispose());

  async function selectRows(query) {
    return (await query.execute(backend.database)).rows;
  }

  test.each(SAMPLE_FILES)('%s %s imports from %s', (_, __, fileName, rowCount, brokenRowCount) => {
    expect(results.get(fileName)).toMatchObject({ status: 'succeeded', rowCount, brokenRowCount });
  });

  test('every geometry is valid', async () => {
    expect(
      await selectRows(sql`select id from features where not ST_IsValid(geometry, 0)`),
    ).toEqual([]);
  });

  test('every category is a legend class', async () => {
    const rows = await selectRows(
      sql`select distinct province, layer_id, category from features where layer_id <> 'place-names'`,
    );

    const unknownRows = rows.filter(({ province, layerId, category }) =>
      listLegendClasses(findLayer(province, layerId)).every((item) => item.category !== category),
    );

    expect(unknownRows).toEqual([]);
  });

  test('no value is an epoch time, a float artefact or a placeholder', async () => {
    const rows = await selectRows(sql`
      select layer_id, key, attribute.value from features, jsonb_each_text(attributes) as attribute
      where attribute.value ~ '^(-?[0-9]{12,}|-?[0-9]+[.][0-9]{8,}|none|unknown|null|)$' limit 5`);

    expect(rows).toEqual([]);
  });

  test('no drill hole keeps an out-of-range value', async () => {
    const rows = await selectRows(sql`
      select id from features where layer_id = 'drill-holes' and (
        (attributes ->> 'AZIMUTH')::float not between 0 and 360
        or (attributes ->> 'DIP')::float not between -90 and 90
        or (attributes ->> 'LENGTH')::float <= 0
        or (attributes ->> 'YEAR_DRILLED')::float > 2030)`);

    expect(rows).toEqual([]);
  });

  test("Ontario's gold layer has the inventory's 292 mines and 211 deposits", async () => {
    const rows = await selectRows(sql`
      select category, count(*) from features where layer_id = 'gold-deposits' group by 1 order by 1`);

    expect(rows).toEqual([
      { category: 'deposit', count: 211 },
      { category: 'mine', count: 292 },
    ]);
  });

  test('gold has one name in all provinces', async () => {
    const rows = await selectRows(sql`
      select distinct province, commodity from features, unnest(commodities) as commodity
      where commodity ~* '^(au|gold)$' order by 1`);

    expect(rows.map((row) => `${row.province} ${row.commodity}`)).toEqual([
      'BC Gold',
      'NS Gold',
      'ON Gold',
    ]);
  });

  test('every value of an abandoned mine has a label', async () => {
    const { id } = await backend.database
      .selectFrom('features')
      .select('id')
      .where('layerId', '=', 'abandoned-mines')
      .where(sql`cardinality(commodities)`, '>', 0)
      .executeTakeFirst();
    const record = await findFeatureRecord(backend.database, 'NS', 'abandoned-mines', id);
    const layer = findLayer('NS', 'abandoned-mines');

    expect(listLabelledValues(layer, record).map(({ label }) => label)).toEqual([
      'Commodities',
      'Opening',
      'Hazard',
      'Opening number',
    ]);
    expect(listOtherValues(layer, record)).toEqual([]);
  });

  test("Ontario's 75 Mud Lakes carry the districts that tell them apart", async () => {
    const [row] = await selectRows(sql`
      select count(*), count(distinct attributes ->> 'LOCATION') as location_count
      from features where province = 'ON' and layer_id = 'place-names' and name = 'Mud Lake'`);

    expect(row.count).toBe(75);
    expect(row.locationCount).toBeGreaterThan(20);
  });
});
