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

/** In order of precedence. Only `unheld` says that no record prevents staking. */
const cellVerdictSchema = z.enum([
  'held',
  'closed',
  'outside-designated-area',
  'unknown',
  'recently-lapsed',
  'possibly-outside-province',
  'conditional',
  'unheld',
]);
export type CellVerdict = z.infer<typeof cellVerdictSchema>;

export const cellStatusSchema = cellConditionsSchema.shape.cells.element.extend({
  tenureRight: tenureRightSchema,
  verdict: cellVerdictSchema,
  missingLayerNames: z.array(z.string()),
});
export type CellStatus = z.infer<typeof cellStatusSchema>;

/** What is known of the point itself, as opposed to its cell. */
export interface PointEvidence {
  /** They count as holders too, since a title can cover a point and only a sliver of its cell. */
  titlesAtPoint: TitleSummary[];
  /** The registry of a neighbouring province may hold such a point. */
  isPossiblyOutsideProvince: boolean;
}

function getVerdict(
  cell: CellCondition,
  missingLayerNames: string[],
  evidence: PointEvidence,
): CellVerdict {
  if (cell.heldBy.length > 0) return 'held';
  if (cell.restrictions.some(({ effect }) => effect === 'closed')) return 'closed';
  if (cell.isOutsideDesignatedArea) return 'outside-designated-area';
  if (missingLayerNames.length > 0) return 'unknown';
  if (cell.recentLapse) return 'recently-lapsed';
  if (evidence.isPossiblyOutsideProvince) return 'possibly-outside-province';
  return cell.restrictions.length > 0 ? 'conditional' : 'unheld';
}

export async function getCellStatus(
  store: GeodataStore,
  cellKey: CellKey,
  tenureRight: TenureRight,
  evidence: PointEvidence,
  now: Date,
): Promise<CellStatus> {
  const { cells, missingLayerNames } = await getCellConditions(store, [cellKey], tenureRight, now);
  const condition = cells[0] as CellCondition;
  const pointTitles = evidence.titlesAtPoint.filter((title) => title.tenureRight === tenureRight);
  const otherTitles = condition.heldBy.filter(
    ({ tenureId }) => !pointTitles.some((title) => title.tenureId === tenureId),
  );
  const cell = { ...condition, heldBy: [...pointTitles, ...otherTitles] };
  return {
    ...cell,
    tenureRight,
    verdict: getVerdict(cell, missingLayerNames, evidence),
    missingLayerNames,
  };
}
