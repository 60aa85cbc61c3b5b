import type { CellKey } from '../grids/staking-grid';
import type { CellCondition, TitleSummary } from '../ground/cell-conditions';
import { formatReopening } from '../ground/reopening';
import type { Restriction } from '../ground/restrictions';
import { formatCount } from '../text/format-number';
import { formatDate, type CalendarDate } from '../time/calendar-date';

/** One sentence: `headline`, then `detail`. */
export interface StakingWarning {
  headline: string;
  detail: string;
  cellKeys: CellKey[];
}

/** Completes "1 cell is …" or "2 cells are …". */
interface Obstacle {
  state: string;
  detail: string;
}

function describeTitle(title: TitleSummary, today: CalendarDate): Obstacle {
  const { kind, tenureId, expiresAt, isLegacy } = title;
  const name = `${isLegacy ? 'legacy ' : ''}${kind} ${tenureId}`;
  if (kind === 'application') return { state: 'already applied for', detail: `in ${name}.` };
  const state = isLegacy ? 'held in whole or in part' : 'already held';
  if (kind !== 'claim' || expiresAt === null) return { state, detail: `by ${name}.` };
  return {
    state,
    detail:
      expiresAt < today
        ? `by ${name}, which is past its date but still listed.`
        : `by ${name}, due ${formatDate(expiresAt)}.`,
  };
}

function describeRestriction({ effect, label, name }: Restriction): Obstacle {
  const area = name === null || name === label ? label : `${name} (${label})`;
  return effect === 'closed'
    ? { state: 'closed in whole or in part', detail: `by ${area}.` }
    : { state: 'subject to conditions', detail: `in ${area}.` };
}

function describeLapse({ recentLapse }: CellCondition, today: CalendarDate): Obstacle[] {
  if (!recentLapse) return [];
  const { tenureId, removedAt, reopening } = recentLapse;
  if (reopening === null) {
    const detail = `since claim ${tenureId} left the registry on ${formatDate(removedAt)}.`;
    return [{ state: 'perhaps not reopened', detail }];
  }
  if (reopening.date < today) return [];
  const detail = `until ${formatReopening(reopening)}, after claim ${tenureId} lapsed.`;
  return [{ state: 'not open', detail }];
}

const OUTSIDE_DESIGNATED_AREA: Obstacle = {
  state: 'outside the designated placer areas,',
  detail: 'where placer claims are not allowed.',
};

const NEAR_BORDER: Obstacle = {
  state: 'near or beyond the provincial border,',
  detail: 'where this map cannot tell whether ground is open.',
};

/**
 * Returns one warning for each title, restriction or lapse, with the cells that it affects, held
 * ground first. `borderCellKeys` are the cells that are not clearly in the province.
 */
export function listStakingWarnings(
  conditions: CellCondition[],
  borderCellKeys: CellKey[],
  today: CalendarDate,
): StakingWarning[] {
  const obstacleListers: ((condition: CellCondition) => Obstacle[])[] = [
    ({ heldBy }) => heldBy.map((title) => describeTitle(title, today)),
    ({ restrictions }) => restrictions.map(describeRestriction),
    ({ isOutsideDesignatedArea }) => (isOutsideDesignatedArea ? [OUTSIDE_DESIGNATED_AREA] : []),
    (condition) => describeLapse(condition, today),
  ];
  const entries = new Map<string, { obstacle: Obstacle; cellKeys: Set<CellKey> }>();
  function addObstacle(obstacle: Obstacle, cellKey: CellKey): void {
    const key = `${obstacle.state} ${obstacle.detail}`;
    const cellKeys = entries.get(key)?.cellKeys ?? new Set<CellKey>();
    entries.set(key, { obstacle, cellKeys: cellKeys.add(cellKey) });
  }
  for (const listObstacles of obstacleListers)
    for (const condition of conditions)
      for (const obstacle of listObstacles(condition)) addObstacle(obstacle, condition.cellKey);
  for (const cellKey of borderCellKeys) addObstacle(NEAR_BORDER, cellKey);

  return [...entries.values()].map(({ obstacle, cellKeys }) => ({
    headline: `${formatCount(cellKeys.size, 'cell is', 'cells are')} ${obstacle.state}`,
    detail: obstacle.detail,
    cellKeys: [...cellKeys],
  }));
}
