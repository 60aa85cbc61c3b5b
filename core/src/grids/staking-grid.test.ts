import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { measureAreaHectares } from '../geometry/geodesy';
import { PROVINCE_CODES } from '../provinces/province-config';
import { PROVINCES } from '../provinces/provinces';
import { britishColumbiaGrid } from './british-columbia-grid';
import { getNovaScotiaCellLabel, novaScotiaGrid } from './nova-scotia-grid';
import { ontarioGrid } from './ontario-grid';
import {
  getCellBounds,
  getCellCentre,
  getCellId,
  getCellKeyAt,
  getCellPolygon,
  measureCellsHectares,
  parseCellId,
  toCell,
} from './staking-grid';

const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 2000 };

describe('Nova Scotia', () => {
  test('names the cell at a worked position', () => {
    const cellKey = getCellKeyAt(novaScotiaGrid, { lat: 45.065, lon: -62.717 });

    expect(toCell(cellKey)).toEqual({ column: 12_041, row: 12_978 });
    expect(getCellId(novaScotiaGrid, cellKey)).toBe('11E/02A-59-K');
  });

  test.each([
    ['Kemptville', 44.0546, -65.8432, '21A/04B'],
    ['Marble Mountain', 45.8244, -61.0411, '11F/14A'],
  ])('puts %s on its published claim reference map', (_, lat, lon, expectedMap) => {
    const cell = toCell(getCellKeyAt(novaScotiaGrid, { lat, lon }));

    expect(getNovaScotiaCellLabel(cell).map).toBe(expectedMap);
  });

  test.each(['11e2a 59 k', '11 E 02 A Tract 59 Claim K'])('reads the typed ID %s', (text) => {
    expect(getCellId(novaScotiaGrid, parseCellId(novaScotiaGrid, text))).toBe('11E/02A-59-K');
  });
});

describe('Ontario', () => {
  test.each([
    ['42A06K123', [-81.3625, 48.470833, -81.35625, 48.475], 21.41],
    ['42A06A400', [-81.00625, 48.25, -81, 48.254167], 21.5],
    ['42A06L001', [-81.5, 48.495833, -81.49375, 48.5], 21.4],
    ['43E07A368', [-86.58125, 53.254167, -86.575, 53.258333], 19.34],
    ['41I11C177', [-81.275, 46.545833, -81.26875, 46.55], 22.2],
  ])('gives the bounds and area of %s', (cellId, expectedBounds, expectedHectares) => {
    const cellKey = parseCellId(ontarioGrid, cellId);

    expect(getCellBounds(ontarioGrid, cellKey)).toEqual(
      expectedBounds.map((degrees) => expect.closeTo(degrees, 5)),
    );
    expect(measureCellsHectares(ontarioGrid, [cellKey])).toBeCloseTo(expectedHectares, 2);
  });

  test('measures the cell from −81.33125, 48.5 as 21.40 ha', () => {
    const cellKey = getCellKeyAt(ontarioGrid, { lat: 48.502, lon: -81.328 });

    expect(measureAreaHectares(getCellPolygon(ontarioGrid, cellKey))).toBeCloseTo(21.4, 2);
  });
});

test('British Columbia names the cell of the well at d-057-B/094-H-02', () => {
  const cellKey = getCellKeyAt(britishColumbiaGrid, { lat: 57.047828, lon: -120.704642 });

  expect(getCellId(britishColumbiaGrid, cellKey)).toBe('094H02B057D');
});

test.each([
  ['NS', 43.5, -65.5, 16.25],
  ['NS', 45, -63, 15.85],
  ['NS', 47, -60.5, 15.29],
  ['ON', 42, -82.5, 23.96],
  ['ON', 56.8, -88.9, 17.72],
  ['BC', 49, -120, 21.19],
  ['BC', 55, -125, 18.55],
  ['BC', 59.9, -130, 16.24],
])('a cell of %s at %d° N, %d° has %d ha', (province, lat, lon, expectedHectares) => {
  const { grid } = PROVINCES[province];

  const hectares = measureCellsHectares(grid, [getCellKeyAt(grid, { lat, lon })]);

  expect(Math.abs(hectares - expectedHectares)).toBeLessThan(0.01);
});

test.each([
  ['NS', '11E/02A-109-K'],
  ['NS', '11E/02A-59-I'],
  ['NS', '11E/17A-59-K'],
  ['ON', '42A06K401'],
  ['ON', '42A06K000'],
  ['ON', '42A06M123'],
  ['BC', '094H02B101D'],
  ['BC', '094H02B057E'],
])('%s has no cell %s', (province, text) => {
  expect(parseCellId(PROVINCES[province].grid, text)).toBeNull();
});

describe.each(PROVINCE_CODES)('any cell of %s', (province) => {
  const { grid, bounds } = PROVINCES[province];
  const [west, south, east, north] = bounds;
  const generateDegrees = (min, max) =>
    fc.integer({ min: Math.round(min * 1e6), max: Math.round(max * 1e6) }).map((n) => n / 1e6);
  const points = fc.record({
    lat: generateDegrees(south, north),
    lon: generateDegrees(west, east),
  });
  const cellKeys = points.map((point) => getCellKeyAt(grid, point));

  test('is found again from its ID', () => {
    const property = fc.property(
      cellKeys,
      (key) => parseCellId(grid, getCellId(grid, key)) === key,
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('is found again from its centre', () => {
    const property = fc.property(
      cellKeys,
      (key) => getCellKeyAt(grid, getCellCentre(grid, key)) === key,
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('has bounds that contain the point that found it', () => {
    const toleranceDegrees = 1e-7;
    const property = fc.property(points, ({ lat, lon }) => {
      const cell = getCellBounds(grid, getCellKeyAt(grid, { lat, lon }));
      return (
        Math.min(lon - cell[0], lat - cell[1], cell[2] - lon, cell[3] - lat) > -toleranceDegrees
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
