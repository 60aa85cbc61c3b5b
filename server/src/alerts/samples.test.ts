import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getBounds, getBoundsCentre } from '@mining-claims/core/geometry/bounds';
import { toPosition } from '@mining-claims/core/geometry/types';
import { getCellCentre, getCellKeyAt } from '@mining-claims/core/grids/staking-grid';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { describe, expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/backend';
import { createWatcher } from '../../../test/support/watcher';
import { importTenure } from '../import/tenure/import-tenure';

const { grid } = PROVINCES.NS;
/** The areas are squares of about 350 km², on a lattice of this spacing. */
const AREA_DEGREES = 0.2;

function getSnapshotPath(date) {
  return path.join(process.env.SAMPLES_DIRECTORY, `ns/claims-${date}.geojson`);
}

/** Maps each held cell to its licence, by a test of centres that shares no code with the import. */
async function readHeldCells(date) {
  const { features } = JSON.parse(await readFile(getSnapshotPath(date), 'utf8'));
  const tenureIdsByCellKey = new Map();
  for (const { geometry, properties } of features) {
    const [west, south, east, north] = getBounds(geometry);
    for (let lat = south; lat < north + 1 / 288; lat += 1 / 300)
      for (let lon = west; lon < east + 1 / 192; lon += 1 / 200) {
        const cellKey = getCellKeyAt(grid, { lat, lon });
        if (booleanPointInPolygon(toPosition(getCellCentre(grid, cellKey)), geometry))
          tenureIdsByCellKey.set(cellKey, `${properties.TENURE_NUMBER_ID}`);
      }
  }
  return tenureIdsByCellKey;
}

function getAreaBounds(cellKey) {
  const { lat, lon } = getCellCentre(grid, cellKey);
  const [west, south] = [lon, lat].map((value) => Math.floor(value / AREA_DEGREES) * AREA_DEGREES);
  return [west, south, west + AREA_DEGREES, south + AREA_DEGREES];
}

function listCorners([west, south, east, north]) {
  return [
    { lon: west, lat: south },
    { lon: east, lat: south },
    { lon: east, lat: north },
    { lon: west, lat: north },
  ];
}

describe.runIf(process.env.SAMPLES_DIRECTORY)('areas over two Nova Scotia snapshots', () => {
  test('get exactly the opened cells inside them, and none of the regrouped ones', async () => {
    const [before, after] = await Promise.all(['2026-08-31', '2026-09-09'].map(readHeldCells));
    const openedKeys = [...before.keys()].filter((cellKey) => !after.has(cellKey));
    const regroupedKeys = [...before.keys()].filter(
      (cellKey) =>
        ['55235', '55672'].includes(before.get(cellKey)) && after.get(cellKey) === '58247',
    );
    const nameArea = (cellKey) => JSON.stringify(getBoundsCentre(getAreaBounds(cellKey)));
    const boundsByName = new Map(
      [...openedKeys, ...regroupedKeys].map((cellKey) => [
        nameArea(cellKey),
        getAreaBounds(cellKey),
      ]),
    );
    const backend = await createTestBackend();
    const watcher = await createWatcher(backend, 'NS');
    for (const [name, bounds] of boundsByName)
      await watcher.watchArea({ name, points: listCorners(bounds) });

    for (const importDate of ['2026-08-31', '2026-09-09']) {
      const file = getSnapshotPath(importDate);
      await importTenure(backend, { province: 'NS', layerId: 'claims', file, importDate });
    }

    const recorded = [];
    const { items } = await watcher.get('/ledger');
    for (const { areaWatchId, areaName, lapsedAt } of items) {
      const { lapses } = await watcher.get(`/ledger/${areaWatchId}/${lapsedAt}`);
      for (const { cells } of lapses)
        recorded.push(...cells.map(({ cellKey }) => `${areaName} ${cellKey}`));
    }
    expect([openedKeys.length, regroupedKeys.length]).toEqual([295, 80]);
    expect(recorded.sort()).toEqual(openedKeys.map((key) => `${nameArea(key)} ${key}`).sort());
    expect(await watcher.listPushes()).toHaveLength(items.length);
  });
});
