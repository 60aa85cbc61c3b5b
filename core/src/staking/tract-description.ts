import type { TenureRight } from '../claims/claim';
import { formatCoordinate, type CoordinateFormat } from '../coordinates/format-coordinate';
import { toLatLon } from '../geometry/types';
import type { StakingGrid } from '../grids/staking-grid';
import { outlineCells } from '../nearby/outline-cells';
import { PROSPECTING_RULES } from '../prospecting/prospecting-rules';
import type { ProvinceCode } from '../provinces/province-config';
import { PROVINCES } from '../provinces/provinces';
import { formatArea } from '../text/format-measure';
import { formatCount } from '../text/format-number';
import type { CellGroup } from './staking-quote';

/** Lists the corners in order around the outline, and then around each hole. */
function formatCorners(grid: StakingGrid, group: CellGroup, format: CoordinateFormat): string[] {
  return outlineCells(grid, group.cellKeys).coordinates.flatMap((rings) =>
    rings.flatMap((ring, ringIndex) => [
      ringIndex === 0 ? 'Corners (NAD83):' : 'Leaving out the area with these corners:',
      ...ring.slice(1).map((corner) => formatCoordinate(toLatLon(corner), format)),
    ]),
  );
}

/** Names the cells of each group as the registry does, with corner coordinates to verify them by. */
export function formatTractDescription(
  province: ProvinceCode,
  tenureRight: TenureRight,
  groups: CellGroup[],
  coordinateFormat: CoordinateFormat,
): string {
  const { name, grid, registry } = PROVINCES[province];
  const { titleNoun, formatCells } = PROSPECTING_RULES[province];
  const sections = groups.map((group, index) => {
    const number = groups.length > 1 ? ` ${index + 1} of ${groups.length}` : '';
    const size = `${formatCount(group.cellCount, 'cell')}, ${formatArea(group.areaHectares)}`;
    return [
      `${name} ${tenureRight} ${titleNoun}${number}: ${size}`,
      ...formatCells(group.cellKeys),
      ...formatCorners(grid, group, coordinateFormat),
    ].join('\n');
  });
  const caution = `The cell names are computed, not taken from the registry. Check the corners on the ${registry.name} map before you pay.`;
  return [...sections, caution].join('\n\n');
}
