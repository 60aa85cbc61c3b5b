import { getNovaScotiaCellLabel } from '@mining-claims/core/grids/nova-scotia-grid';
import type { Cell } from '@mining-claims/core/grids/staking-grid';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { locateNovaScotiaGeoscience, locateOntarioArchiveMember } from './service-locations';
import type { SourceLocation, SourceRow } from './source-definition';
import { readClaimNumber } from './tenure/ontario';

export type ClaimNumberReader = (row: SourceRow) => string | null;

/** A registry's own cell labels. Only `check-sources` reads them. */
export interface GridSource {
  id: string;
  location: SourceLocation;
  needsPermission: boolean;
  /** Returns our label for the part of the grid that a row at `cell` describes. */
  formatLabel(cell: Cell): string;
  /** Set for a table without geometry, whose rows are located by the claim with the same number. */
  readClaimNumber?: ClaimNumberReader;
}

const NOVA_SCOTIA_INDEX_SERVICE = 'index/Grids_and_Map_Sheet_Index';

const GRID_SOURCES: Record<ProvinceCode, GridSource[]> = {
  NS: [
    {
      id: 'ns-grid-tracts',
      location: locateNovaScotiaGeoscience(NOVA_SCOTIA_INDEX_SERVICE, 3),
      needsPermission: false,
      formatLabel: (cell) => String(getNovaScotiaCellLabel(cell).tract),
    },
    {
      id: 'ns-grid-claims',
      location: locateNovaScotiaGeoscience(NOVA_SCOTIA_INDEX_SERVICE, 4),
      needsPermission: false,
      formatLabel: (cell) => getNovaScotiaCellLabel(cell).claimLetter,
    },
  ],
  ON: [
    {
      id: 'on-grid',
      location: locateOntarioArchiveMember(/Operational_Cell_Claims_GRID_ID_\d+\.csv$/i),
      needsPermission: true,
      readClaimNumber,
      formatLabel: PROVINCES.ON.grid.formatCellId,
    },
  ],
  BC: [
    {
      id: 'bc-grid',
      // The province publishes its grid only as a file geodatabase, of which the operator exports a part.
      location: { protocol: 'operator' },
      needsPermission: false,
      formatLabel: PROVINCES.BC.grid.formatCellId,
    },
  ],
};

export function listGridSources(province: ProvinceCode): readonly GridSource[] {
  return GRID_SOURCES[province];
}
