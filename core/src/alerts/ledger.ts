import { z } from 'zod';
import { tenureRightSchema, type TenureRight } from '../claims/claim';
import type { GeodataStore } from '../geodata/geodata-store';
import { measureCellsHectares, type CellKey } from '../grids/staking-grid';
import { cellConditionsSchema, getCellConditions } from '../ground/cell-conditions';
import { getReopening, reopeningSchema } from '../ground/reopening';
import { provinceCodeSchema } from '../provinces/province-config';
import { PROVINCES } from '../provinces/provinces';
import { calendarDateSchema, type CalendarDate } from '../time/calendar-date';
import { createPageSchema } from './page';

/** What lapsed in one area on one date. */
const ledgerEntrySchema = z.object({
  province: provinceCodeSchema,
  areaWatchId: z.uuid(),
  areaName: z.string(),
  lapsedAt: calendarDateSchema,
  cellCount: z.int(),
  claimCount: z.int(),
  areaHectares: z.number(),
  /** When a push about it reached APNs or FCM. */
  notifiedAt: z.iso.datetime().nullable(),
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export const ledgerPageSchema = createPageSchema(ledgerEntrySchema);

/** The cells that one title gave up on one date, as they were recorded. */
export interface LapseRecord {
  tenureId: string;
  tenureRight: TenureRight;
  holder: string | null;
  cellKeys: CellKey[];
  /** Null unless the title left the registry after this date had passed. */
  dueDate: CalendarDate | null;
}

const lapseSchema = z.object({
  tenureId: z.string(),
  tenureRight: tenureRightSchema,
  holder: z.string().nullable(),
  areaHectares: z.number(),
  reopening: reopeningSchema.nullable(),
  /** A cell with `heldBy` has been staked again. */
  cells: cellConditionsSchema.shape.cells,
});
export type Lapse = z.infer<typeof lapseSchema>;

export const lapsedGroundSchema = z.object({
  lapses: z.array(lapseSchema),
  missingLayerNames: cellConditionsSchema.shape.missingLayerNames,
});
export type LapsedGround = z.infer<typeof lapsedGroundSchema>;

/** Adds to the `records` of `lapsedAt` what is true of their cells at `now`. */
export async function getLapsedGround(
  store: GeodataStore,
  records: LapseRecord[],
  lapsedAt: CalendarDate,
  now: Date,
): Promise<LapsedGround> {
  const { province } = store;
  const lapses: Lapse[] = [];
  const missingLayerNames = new Set<string>();
  for (const right of new Set(records.map((record) => record.tenureRight))) {
    const recordsOfRight = records.filter((record) => record.tenureRight === right);
    const allCellKeys = recordsOfRight.flatMap((record) => record.cellKeys);
    const conditions = await getCellConditions(store, allCellKeys, right, now);
    for (const name of conditions.missingLayerNames) missingLayerNames.add(name);
    const cellsByKey = new Map(conditions.cells.map((cell) => [cell.cellKey, cell]));
    for (const { cellKeys, dueDate, ...title } of recordsOfRight)
      lapses.push({
        ...title,
        areaHectares: measureCellsHectares(PROVINCES[province].grid, cellKeys),
        reopening: getReopening({ province, expiresAt: dueDate, removedAt: lapsedAt }),
        cells: cellKeys.flatMap((cellKey) => cellsByKey.get(cellKey) ?? []),
      });
  }
  return { lapses, missingLayerNames: [...missingLayerNames] };
}
