import type { LapsedGround } from '@mining-claims/core/alerts/ledger';
import type { TenureRight } from '@mining-claims/core/claims/claim';
import type { CellKey } from '@mining-claims/core/grids/staking-grid';
import type { CellCondition } from '@mining-claims/core/ground/cell-conditions';
import { formatReopening } from '@mining-claims/core/ground/reopening';
import { MAX_SELECTED_CELL_COUNT } from '@mining-claims/core/staking/group-cells';
import { formatNumber } from '@mining-claims/core/text/format-number';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';

export type CellState = 'lapsed' | 'restricted' | 'restaked';

export function getCellState(cell: CellCondition): CellState {
  if (cell.heldBy.length > 0) return 'restaked';
  return cell.restrictions.length > 0 || cell.isOutsideDesignatedArea ? 'restricted' : 'lapsed';
}

export function countCells({ lapses }: LapsedGround, state?: CellState): number {
  return lapses
    .flatMap((lapse) => lapse.cells)
    .filter((cell) => state === undefined || getCellState(cell) === state).length;
}

function describeCell(cell: CellCondition): string {
  if (cell.heldBy.length > 0)
    return `Staked again as ${cell.heldBy.map((title) => title.tenureId).join(', ')}`;
  const restrictions = cell.restrictions.map(({ label, name, effect }) => {
    const prefix = effect === 'closed' ? 'Closed' : 'Conditions apply';
    return `${prefix}: ${name ? `${name} (${label.toLowerCase()})` : label}`;
  });
  if (cell.isOutsideDesignatedArea) restrictions.push('Outside the designated staking areas');
  return [...new Set(restrictions)].join('; ') || 'No claim listed';
}

export interface CellGroup {
  state: CellState;
  description: string;
  cellIds: string[];
}

/** Groups the cells of which the same is true. */
export function groupCells(cells: CellCondition[]): CellGroup[] {
  const groups = new Map<string, CellGroup>();
  for (const cell of cells) {
    const description = describeCell(cell);
    const group = groups.get(description) ?? {
      state: getCellState(cell),
      description,
      cellIds: [],
    };
    group.cellIds.push(cell.cellId);
    groups.set(description, group);
  }
  return [...groups.values()].map((group) => ({ ...group, cellIds: group.cellIds.sort() }));
}

/** Returns a short label for the most severe condition of the cells, or null. */
export function summarizeGround(ground: LapsedGround, today: CalendarDate): string | null {
  const restakedCount = countCells(ground, 'restaked');
  const restrictedCount = countCells(ground, 'restricted');
  if (restakedCount === countCells(ground)) return 'staked again';
  if (restrictedCount > 0) return `${formatNumber(restrictedCount)} restricted`;
  if (restakedCount > 0) return `${formatNumber(restakedCount)} staked again`;
  if (ground.missingLayerNames.length > 0) return 'restrictions not checked';
  const [reopening, ...others] = new Set(
    ground.lapses.map((lapse) =>
      lapse.reopening && lapse.reopening.date >= today ? formatReopening(lapse.reopening) : null,
    ),
  );
  return reopening && others.length === 0 ? `reopens ${reopening}` : null;
}

export interface PriceAction {
  label: string;
  params: { cellKeys: CellKey[]; tenureRight: TenureRight };
}

/** Returns one action for each right that has cells which are still unheld. */
export function listPriceActions({ lapses }: LapsedGround): PriceAction[] {
  const rights = [...new Set(lapses.map((lapse) => lapse.tenureRight))];
  return rights.flatMap((tenureRight) => {
    const cellKeys = lapses
      .filter((lapse) => lapse.tenureRight === tenureRight)
      .flatMap((lapse) => lapse.cells)
      .filter((cell) => getCellState(cell) !== 'restaked')
      .map((cell) => cell.cellKey);
    if (cellKeys.length === 0) return [];
    const quantity =
      cellKeys.length > MAX_SELECTED_CELL_COUNT ? `the first ${MAX_SELECTED_CELL_COUNT}` : 'these';
    return {
      label: `Price ${quantity} ${rights.length > 1 ? `${tenureRight} ` : ''}cells`,
      params: { cellKeys: cellKeys.slice(0, MAX_SELECTED_CELL_COUNT), tenureRight },
    };
  });
}
