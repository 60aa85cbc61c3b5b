import type { ClaimRecord } from '@mining-claims/core/claims/claim';
import type { FeatureRecord } from '@mining-claims/core/features/feature';
import {
  fromGridPosition,
  getCellKeyAt,
  measureCellsHectares,
  toCell,
  toCellKey,
} from '@mining-claims/core/grids/staking-grid';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';

/** A point in a mining district of each province. The Ontario one is in the cell of −81.33125 to −81.325, 48.5 to 48.5041667. */
export const TEST_POINTS = {
  NS: { lat: 45.065, lon: -62.717 },
  ON: { lat: 48.502, lon: -81.328 },
  BC: { lat: 53.07, lon: -121.52 },
};

/** Builds a rectangular claim whose south-east cell contains `point`. */
export function buildClaim({
  point,
  columnCount = 1,
  rowCount = 1,
  ...overrides
}: Partial<ClaimRecord> & {
  point?: { lat: number; lon: number };
  columnCount?: number;
  rowCount?: number;
} = {}): ClaimRecord {
  const province = overrides.province ?? 'ON';
  const { grid } = PROVINCES[province];
  const { column, row } = toCell(getCellKeyAt(grid, point ?? TEST_POINTS[province]));
  const cellKeys = Array.from({ length: columnCount * rowCount }, (_, index) =>
    toCellKey({
      column: column + (index % columnCount),
      row: row + Math.floor(index / columnCount),
    }),
  );
  const ring = [
    [columnCount, 0],
    [0, 0],
    [0, rowCount],
    [columnCount, rowCount],
    [columnCount, 0],
  ].map(([columnOffset, rowOffset]) =>
    fromGridPosition(grid, [column + columnOffset, row + rowOffset]),
  );
  const holder = overrides.holder === undefined ? 'Sample Minerals Ltd.' : overrides.holder;
  return {
    province,
    tenureId: '612847',
    kind: 'claim',
    tenureRight: 'mineral',
    typeLabel: 'Mining claim',
    name: null,
    holder,
    holderNames: holder ? [holder] : [],
    registryStatus: null,
    isLegacy: false,
    issuedAt: '2025-03-11',
    expiresAt: '2029-03-11',
    removedAt: null,
    lastSeenImport: '2027-01-10',
    areaHectares: measureCellsHectares(grid, cellKeys),
    cellKeys,
    geometry: { type: 'Polygon', coordinates: [ring] },
    ...overrides,
  };
}

export function buildFeature(overrides: Partial<FeatureRecord> = {}): FeatureRecord {
  const { lat, lon } = TEST_POINTS[overrides.province ?? 'ON'];
  return {
    province: 'ON',
    layerId: 'occurrences',
    id: 'MDI000000000001',
    name: 'Sample Ridge',
    category: 'gold',
    commodities: ['Gold'],
    importance: 0.5,
    value: null,
    attributes: {},
    recordUrl: null,
    geometry: { type: 'Point', coordinates: [lon, lat] },
    ...overrides,
  };
}
