import { expect, test } from 'vitest';
import { buildFavourite, buildNote } from '../../../test/support/saved-items';
import { filterItems, sortByDate, sortByDistance } from './list-items';

const near = buildNote({
  title: 'Rivière Dorée',
  body: `${'Barren outcrop. '.repeat(20)}Visible gold.`,
  createdAt: '2026-08-01T12:00:00.000Z',
});
const far = buildFavourite({
  label: "O'Brien Mine",
  point: { lat: 49, lon: -81 },
  record: { layerId: 'claims', featureId: '612847' },
});

test.each([
  ['riviere doree', [near]],
  ['GOLD rivi', [near]],
  ['o’brien', [far]],
  ['obrien', [far]],
  ['612847', [far]],
  ['gold mine', []],
  ['  ', [near, far]],
])('filters by %j', (query, expected) => {
  expect(filterItems([near, far], query)).toEqual(expected);
});

test('sorts the newest first', () => {
  expect(sortByDate([near, far])).toEqual([far, near]);
});

test('sorts the nearest first', () => {
  expect(sortByDistance([far, near], { lat: 48.5, lon: -81.3 })).toEqual([near, far]);
});
