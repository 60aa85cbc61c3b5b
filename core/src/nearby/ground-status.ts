import { z } from 'zod';
import { tenureRightSchema, type TenureRight } from '../claims/claim';
import type { GeodataStore } from '../geodata/geodata-store';
import type { CellKey } from '../grids/staking-grid';
import {
  cellConditionsSchema,
  getCellConditions,
  type CellCondition,
  type TitleSummary,
} from '../ground/cell-conditions';

/** In order of precedence. Only `unheld` says that nothing on record stands in the way. */
export const groundVerdictSchema = z.enum([
  'held',
  'closed',
  'outside-designated-area',
  'unknown',
  'recently-lapsed',
  'conditional',
  'unheld',
]);
export type GroundVerdict = z.infer<typeof groundVerdictSchema>;

export const groundStatusSchema = cellConditionsSchema.shape.cells.element.extend({
  tenureRight: tenureRightSchema,
  verdict: groundVerdictSchema,
  missingLayerNames: z.array(z.string()),
});
export type GroundStatus = z.infer<typeof groundStatusSchema>;

function getVerdict(cell: CellCondition, missingLayerNames: string[]): GroundVerdict {
  if (cell.heldBy.length > 0) return 'held';
  if (cell.restrictions.some(({ effect }) => effect === 'closed')) return 'closed';
  if (cell.isOutsideDesignatedArea) return 'outside-designated-area';
  if (missingLayerNames.length > 0) return 'unknown';
  if (cell.recentLapse) return 'recently-lapsed';
  return cell.restrictions.length > 0 ? 'conditional' : 'unheld';
}

/** `titlesAtPoint` count as holders too, since a title can cover a point and only a sliver of its cell. */
export async function getGroundStatus(
  store: GeodataStore,
  cellKey: CellKey,
  tenureRight: TenureRight,
  titlesAtPoint: TitleSummary[],
  now: Date,
): Promise<GroundStatus> {
  const { cells, missingLayerNames } = await getCellConditions(store, [cellKey], tenureRight, now);
  const condition = cells[0] as CellCondition;
  const pointTitles = titlesAtPoint.filter((title) => title.tenureRight === tenureRight);
  const otherTitles = condition.heldBy.filter(
    ({ tenureId }) => !pointTitles.some((title) => title.tenureId === tenureId),
  );
  const cell = { ...condition, heldBy: [...pointTitles, ...otherTitles] };
  return { ...cell, tenureRight, verdict: getVerdict(cell, missingLayerNames), missingLayerNames };
}
