import { expect, test } from 'vitest';
import { findNearestPoint } from '../geometry/nearest-point';
import { getCellKeyAt, getCellPolygon } from '../grids/staking-grid';
import { PROVINCES } from '../provinces/provinces';
import { buildGridLines } from './grid-lines';

test('returns the four sides of the one cell that contains the bounds', () => {
  const lines = buildGridLines(PROVINCES.ON.grid, [-81.33, 48.501, -81.326, 48.503]);

  expect(lines.map((line) => line.flat().map((degrees) => Number(degrees.toFixed(5))))).toEqual([
    [-81.325, 48.5, -81.325, 48.50417],
    [-81.33125, 48.5, -81.33125, 48.50417],
    [-81.325, 48.5, -81.33125, 48.5],
    [-81.325, 48.50417, -81.33125, 48.50417],
  ]);
});

test('passes through the shifted corners of a British Columbia cell', () => {
  const { grid } = PROVINCES.BC;
  const corners = getCellPolygon(grid, getCellKeyAt(grid, { lat: 53.07, lon: -121.52 }))
    .coordinates[0];

  const coordinates = buildGridLines(grid, [-121.6, 53, -121.4, 53.1]);

  for (const [lon, lat] of corners) {
    const nearest = findNearestPoint({ lat, lon }, { type: 'MultiLineString', coordinates });
    expect(nearest).toEqual({ lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) });
  }
});

test('refuses bounds that span too many cells', () => {
  expect(() => buildGridLines(PROVINCES.ON.grid, [-90, 48, -80, 49])).toThrow(
    'bounds must span at most 1024 cells, received 1600',
  );
});
