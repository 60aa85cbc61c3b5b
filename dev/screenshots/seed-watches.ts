import { randomUUID } from 'node:crypto';
import { toPolygon } from '@mining-claims/core/alerts/area-watch';
import { expandBounds, getPointBounds, mergeBounds } from '@mining-claims/core/geometry/bounds';
import type { Bounds, LatLon } from '@mining-claims/core/geometry/types';
import {
  getCellBounds,
  getCellCentre,
  getCellKeyAt,
  measureCellsHectares,
  toCell,
  toCellKey,
  type CellKey,
} from '@mining-claims/core/grids/staking-grid';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { addDays } from '@mining-claims/core/time/calendar-date';
import { recordReminders } from '@mining-claims/server/alerts/record-reminders';
import { recordTenureAlerts } from '@mining-claims/server/alerts/record-tenure-alerts';
import { saveAreaWatch } from '@mining-claims/server/alerts/watches/area-watch-repository';
import { insertClaimWatches } from '@mining-claims/server/alerts/watches/claim-watch-repository';
import { toPostgisGeometry } from '@mining-claims/server/database/geometry-sql';
import { createPostgisGeodataStore } from '@mining-claims/server/features/postgis-geodata-store';
import { getShowcaseDistrict } from '../sample-data/districts';
import { INITIAL_INSTANT } from '../server/create-temporary-backend';
import type { SceneContext } from './scene';

const TODAY = INITIAL_INSTANT.slice(0, 10);
const { grid } = PROVINCES.ON;
const { centre } = getShowcaseDistrict('ON');
/** The days until each watched claim is due, at least. */
const DUE_DAY_COUNTS = [7, 57, 207, 80, 457, 807, 1257];
const LAPSED_TENURE_ID = '598214';

function listCorners([west, south, east, north]: Bounds): LatLon[] {
  return [
    { lat: south, lon: west },
    { lat: south, lon: east },
    { lat: north, lon: east },
    { lat: north, lon: west },
  ];
}

/** Returns the first block of 4 by 3 cells north of the district's centre that has none of `heldKeys`. */
function findUnheldBlock(heldKeys: Set<CellKey>): CellKey[] {
  const { column, row } = toCell(getCellKeyAt(grid, centre));
  for (let rowOffset = 0; ; rowOffset++) {
    const cellKeys = Array.from({ length: 12 }, (_, index) =>
      toCellKey({ column: column + (index % 4), row: row + rowOffset + Math.floor(index / 4) }),
    );
    if (!cellKeys.some((cellKey) => heldKeys.has(cellKey))) return cellKeys;
  }
}

/** Stores a claim that lapsed last night on `cellKeys`. It changes nothing that the map draws. */
async function storeLapse(
  { backend: { database } }: SceneContext,
  cellKeys: CellKey[],
): Promise<void> {
  const bounds = mergeBounds(cellKeys.map((cellKey) => getCellBounds(grid, cellKey)));
  const holder = 'Sample Gold Corp.';
  const ground = { province: 'ON', tenureRight: 'mineral' } as const;
  await database
    .insertInto('claims')
    .values({
      ...ground,
      tenureId: LAPSED_TENURE_ID,
      layerId: 'claims',
      kind: 'claim',
      typeLabel: 'Multi-cell mining claim',
      holder,
      holderNames: [holder],
      isLegacy: false,
      expiresAt: addDays(TODAY, -1),
      firstSeenDate: TODAY,
      removedAt: TODAY,
      areaHectares: measureCellsHectares(grid, cellKeys),
      cellKeys,
      geometry: toPostgisGeometry(toPolygon(listCorners(bounds))),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await database.deleteFrom('openedCells').where('formerTenureId', '=', LAPSED_TENURE_ID).execute();
  await database
    .insertInto('openedCells')
    .values(
      cellKeys.map((cellKey) => {
        const { lat, lon } = getCellCentre(grid, cellKey);
        const point = toPostgisGeometry({ type: 'Point', coordinates: [lon, lat] });
        return {
          ...ground,
          cellKey,
          formerTenureId: LAPSED_TENURE_ID,
          lapsedAt: TODAY,
          centre: point,
        };
      }),
    )
    .execute();
}

/** Gives the scene's user watched claims, two areas, reminders, and a lapse in the area North Belt. */
export async function seedWatches(context: SceneContext, claimCount = 3): Promise<void> {
  const { backend, userId } = context;
  const { database, clock } = backend;
  const now = clock.getNow();
  const nearbyClaims = await createPostgisGeodataStore(database, 'ON').listHeldClaims(
    expandBounds(getPointBounds(centre), 30_000),
  );

  for (const dayCount of DUE_DAY_COUNTS.slice(0, claimCount)) {
    const dueDate = addDays(TODAY, dayCount);
    const [claim] = nearbyClaims
      .filter(({ expiresAt }) => expiresAt !== null && expiresAt >= dueDate)
      .sort((a, b) => String(a.expiresAt).localeCompare(String(b.expiresAt)));
    if (claim)
      await insertClaimWatches(database, userId, { province: 'ON', tenureId: claim.tenureId }, now);
  }

  const cellKeys = findUnheldBlock(new Set(nearbyClaims.flatMap((claim) => claim.cellKeys)));
  const blockBounds = mergeBounds(cellKeys.map((cellKey) => getCellBounds(grid, cellKey)));
  const boundsByName = {
    'North Belt': expandBounds(blockBounds, 5000),
    'Creek Road': expandBounds(getPointBounds({ ...centre, lon: centre.lon + 0.3 }), 3000),
  };
  for (const [name, bounds] of Object.entries(boundsByName))
    await saveAreaWatch(
      database,
      { userId, id: randomUUID() },
      { province: 'ON', name, tenureRights: ['mineral'], points: listCorners(bounds) },
      now,
    );

  await recordReminders(backend);
  await storeLapse(context, cellKeys);
  await database
    .transaction()
    .execute((transaction) =>
      recordTenureAlerts(transaction, { province: 'ON', importDate: TODAY, now }),
    );
}
