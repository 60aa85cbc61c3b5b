import { expect, test } from 'vitest';
import { buildRow, buildSquare, setUpLayer, TIMMINS } from '../../../test/support/feature-layer';

function buildPark(attributes) {
  return buildRow(attributes, buildSquare(TIMMINS), 'Polygon');
}

const OTHER_PARKS = Array.from({ length: 30 }, (_, index) =>
  buildPark({ NAME: `Sample ${index}` }),
);
const NEXT_DAY = { importDate: '2027-01-11' };
const LINE = { type: 'Polygon', coordinates: [[TIMMINS, [-81, 48], [-81, 48], TIMMINS]] };

test.each([
  ['with an identifier that loses its geometry', { OGF_ID: 1, NAME: 'Damaged' }, null],
  ['without an identifier that loses its geometry', { NAME: 'Damaged' }, null],
  ['without an identifier that loses its area', { NAME: 'Damaged' }, LINE],
])('a park %s keeps its previous polygon', async (_, attributes, geometry) => {
  const { importRows, listFeatures } = await setUpLayer('protected-areas');
  await importRows([buildPark(attributes), ...OTHER_PARKS]);

  const result = await importRows([{ attributes, geometry }, ...OTHER_PARKS], NEXT_DAY);

  expect(result).toMatchObject({ status: 'succeeded', brokenRowCount: 1 });
  expect((await listFeatures())[0]).toMatchObject({
    name: 'Damaged',
    geometry: { type: 'Polygon' },
  });
});

test('a park that is no longer listed is removed although another row is broken', async () => {
  const { importRows } = await setUpLayer('protected-areas');
  const brokenRow = { attributes: { NAME: 'Damaged' }, geometry: null };
  await importRows([buildPark({ NAME: 'Ended' }), ...OTHER_PARKS]);

  expect(await importRows([brokenRow, ...OTHER_PARKS], NEXT_DAY)).toMatchObject({ rowCount: 30 });
});

test('a small source that comes back empty within a large layer is rejected', async () => {
  const { registries, sources, importLayer, importRows } = await setUpLayer('protected-areas');
  await importRows(OTHER_PARKS);
  registries.publish(sources.at(-1), [buildPark({ NAME: 'Federal' })]);
  await importLayer();

  expect(await importRows(OTHER_PARKS, NEXT_DAY)).toMatchObject({
    status: 'rejected',
    message: expect.stringContaining('on-protected-areas-federal fell from 1 to 0'),
  });
});
