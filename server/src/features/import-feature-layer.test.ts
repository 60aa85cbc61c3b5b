import { describe, expect, test } from 'vitest';
import {
  buildOccurrences,
  buildRow,
  buildSquare,
  setUpLayer,
  TIMMINS,
} from '../../../test/support/feature-layer';

describe('older data', () => {
  test('is rejected when its date is before that of the last import', async () => {
    const { importRows } = await setUpLayer('occurrences');
    await importRows(buildOccurrences(1));

    const result = await importRows(buildOccurrences(2), { importDate: '2027-01-09' });

    expect(result.status).toBe('rejected');
  });

  test('of closed ground is rejected when its archive is older than the last', async () => {
    const { registries, sources, importLayer } = await setUpLayer('withdrawn-lands');
    function importArchive(name, archiveDate) {
      const row = buildRow({ NAME: name }, buildSquare(TIMMINS), 'Polygon');
      for (const source of sources) registries.publish(source, [row], { archiveDate });
      return importLayer();
    }
    await importArchive('Newer', '2027-01-09');

    expect((await importArchive('Older', '2027-01-08')).message).toContain('dated 2027-01-08');
  });
});

describe('rows', () => {
  test('keep tabs, quotes, backslashes and line breaks as text', async () => {
    const { importRows, listFeatures } = await setUpLayer('occurrences');
    const text = `O'Brien \\N "A"\t{vein}\n'); --`;

    await importRows([buildRow({ MDI_IDENT: 'MDI1', CLASS: text })]);

    expect((await listFeatures())[0].attributes.CLASS).toBe(text);
  });

  test('with one identifier become one feature with all their points', async () => {
    const { importRows, listFeatures } = await setUpLayer('occurrences');

    await importRows(
      [TIMMINS, [-81.34, 48.52]].map((position) => buildRow({ MDI_IDENT: 'MDI1' }, position)),
    );

    expect(await listFeatures()).toMatchObject([
      { geometry: { type: 'MultiPoint', coordinates: [[-81.34, 48.52], TIMMINS] } },
    ]);
  });

  test('of one reserve take the strictest of their classes', async () => {
    const { importRows, listFeatures } = await setUpLayer('mineral-reserves', 'BC');

    await importRows(
      ['C', 'N'].map((code) =>
        buildRow(
          { SITE_NUMBER_ID: 1, MTA_SITE_ORDER_RESTR_CODE: code },
          buildSquare([-121, 53]),
          'Polygon',
        ),
      ),
    );

    expect(await listFeatures()).toMatchObject([{ category: 'closed' }]);
  });

  test('without a position in the province are counted, and the layer still imports', async () => {
    const { importRows } = await setUpLayer('occurrences');
    const brokenRows = [
      buildRow({ MDI_IDENT: 'A' }, [81.33, 48.51]),
      { attributes: { MDI_IDENT: 'B' }, geometry: null },
    ];

    const result = await importRows([...brokenRows, ...buildOccurrences(3)]);

    expect(result).toMatchObject({
      status: 'succeeded',
      rowCount: 3,
      brokenRowCount: 2,
      message: 'The first broken row: Latitude 48.51, longitude 81.33 is outside Ontario (row 1)',
    });
  });

  test('with a self-intersecting polygon are repaired', async () => {
    const { importRows, listFeatures } = await setUpLayer('first-nation-reserves', 'BC');
    const bowTie = [
      [
        [-121, 53],
        [-120, 54],
        [-120, 53],
        [-121, 54],
        [-121, 53],
      ],
    ];

    await importRows([buildRow({ NAME: 'Sample' }, bowTie, 'Polygon')]);

    expect((await listFeatures())[0].geometry.coordinates).toHaveLength(2);
  });

  test('with a line of one position or no length are counted as broken', async () => {
    const { importRows } = await setUpLayer('faults', 'BC');
    const [start, end] = [
      [-121, 53],
      [-121, 54],
    ];
    const lines = [[start], [start, start], [start, end], [end, start]];

    const result = await importRows(
      lines.map((line) => buildRow({ FAULT_TYPE: 'Fault' }, line, 'LineString')),
    );

    expect(result).toMatchObject({ status: 'succeeded', rowCount: 2, brokenRowCount: 2 });
  });

  test('of closed ground that are lines become areas', async () => {
    const { importRows, listFeatures } = await setUpLayer('restricted-lands', 'NS');

    await importRows([
      buildRow(
        { NAME: 'Sample pipeline' },
        [
          [-63, 45],
          [-62.9, 45],
        ],
        'LineString',
      ),
    ]);

    expect((await listFeatures())[0].geometry.type).toBe('Polygon');
  });
});

describe('a second import', () => {
  test('updates changed rows, removes missing ones and raises the version', async () => {
    const { importRows, listFeatures, getDataVersion } = await setUpLayer('occurrences');
    await importRows(buildOccurrences(2));

    await importRows(
      [buildRow({ MDI_IDENT: 'MDI100', NAME: 'A' }), buildRow({ MDI_IDENT: 'MDI200', NAME: 'B' })],
      { importDate: '2027-02-10' },
    );

    expect(await listFeatures()).toMatchObject([
      { id: 'MDI100', name: 'A' },
      { id: 'MDI200', name: 'B' },
    ]);
    expect(await getDataVersion()).toBe(2);
  });

  test('of a source with the same fingerprint is unchanged', async () => {
    const { importRows, importLayer } = await setUpLayer('occurrences', 'NS');
    await importRows(['1', '2'].map((number) => buildRow({ OCC_NUM: number }, [-63, 45])));

    expect(await importLayer({ importDate: '2027-06-01' })).toMatchObject({
      status: 'unchanged',
      rowCount: 2,
    });
  });

  test.each([
    ['2027-01-31', 'unchanged'],
    ['2027-02-01', 'succeeded'],
  ])('of a source without a fingerprint on %s is %s', async (importDate, status) => {
    const { importRows, importLayer } = await setUpLayer('occurrences', 'BC');
    await importRows([buildRow({ MINFILE_NUMBER: '1' }, [-121, 53])]);

    expect((await importLayer({ importDate })).status).toBe(status);
  });

  test('of closed ground without a fingerprint runs the next day, and keeps the version of equal rows', async () => {
    const { importRows, importLayer, getDataVersion } = await setUpLayer('national-parks', 'BC');
    await importRows([buildRow({ NATIONAL_PARK_ID: 1 }, buildSquare([-121, 53]), 'Polygon')]);

    expect((await importLayer({ importDate: '2027-01-11' })).status).toBe('succeeded');
    expect(await getDataVersion()).toBe(1);
  });

  test('at the same time waits for the first', async () => {
    const { registries, sources, importLayer } = await setUpLayer('occurrences');
    registries.publish(sources[0], buildOccurrences(2));

    const results = await Promise.all([importLayer(), importLayer()]);

    expect(results.map(({ status }) => status).sort()).toEqual(['succeeded', 'unchanged']);
  });
});

describe('the previous layer stays', () => {
  test.each([
    [{ kind: 'http-error', fromPage: 2 }, 'failed'],
    [{ kind: 'wrong-count' }, 'rejected'],
  ])('after the fault %j', async (fault, status) => {
    const { registries, sources, importRows, listFeatures } = await setUpLayer('occurrences');
    await importRows(buildOccurrences(20));
    registries.injectFault(sources[0], fault);

    const result = await importRows(buildOccurrences(25));

    expect(result).toMatchObject({ status, message: expect.stringMatching(/^on-occurrences: /) });
    expect(await listFeatures()).toHaveLength(20);
  });

  test('when the last of its sources fails', async () => {
    const { registries, sources, importRows, listFeatures } = await setUpLayer('protected-areas');
    const buildPark = (name) => buildRow({ NAME: name }, buildSquare(TIMMINS), 'Polygon');
    await importRows([buildPark('Old')]);
    registries.injectFault(sources.at(-1), { kind: 'wrong-count' });

    await importRows([buildPark('New')]);

    expect(await listFeatures()).toMatchObject([{ name: 'Old' }]);
  });

  test('when the row count falls by more than 5%, until the operator allows it', async () => {
    const { importRows, importLayer } = await setUpLayer('occurrences');
    await importRows(buildOccurrences(20));

    expect((await importRows(buildOccurrences(18))).status).toBe('rejected');
    expect(await importLayer({ allowRowCountDecrease: true })).toMatchObject({
      status: 'succeeded',
      rowCount: 18,
    });
  });
});

test('an empty source does not load a layer', async () => {
  const { importRows, getDataVersion } = await setUpLayer('first-nation-reserves');

  expect((await importRows([])).status).toBe('rejected');
  expect(await getDataVersion()).toBeUndefined();
});

test('skips a layer without permission, and requests nothing', async () => {
  const { backend, registries, importLayer } = await setUpLayer('crown-grants', 'BC');
  backend.sourceAccess = { ...registries.sourceAccess, isPermitted: () => false };

  expect(await importLayer()).toMatchObject({
    status: 'skipped',
    message: expect.stringContaining('PERMITTED_SOURCE_IDS'),
  });
  expect(registries.requestUrls).toEqual([]);
});

test('skips a layer that has no confirmed service and no URL', async () => {
  const { importLayer } = await setUpLayer('geochemistry');

  expect((await importLayer()).status).toBe('skipped');
});
