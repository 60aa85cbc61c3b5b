import type { TenureRight } from '@mining-claims/core/claims/claim';
import { getCellCentre, type CellKey } from '@mining-claims/core/grids/staking-grid';
import { isClearlyInProvince } from '@mining-claims/core/provinces/province-border';
import {
  listStakingWarnings,
  type StakingWarning,
} from '@mining-claims/core/staking/staking-warnings';
import { useMemo } from 'react';
import useSWR from 'swr';
import { useGeodata } from '../../api/use-api';
import { useDebouncedValue } from '../../search/use-debounced-value';
import { useProvince } from '../../state/province';
import { useToday } from '../../state/use-today';

const TAP_DELAY_MS = 250;

export interface GroundCheck {
  /** Only with `checked` do `warnings` cover every selected cell. */
  status: 'checking' | 'checked' | 'failed';
  warnings: StakingWarning[];
  missingLayerNames: string[];
  checkedCellKeys: CellKey[];
  retry(): void;
}

/** Checks the selected cells for titles and restrictions, after a pause in the taps. Memoise `cellKeys`. */
export function useGroundCheck(cellKeys: CellKey[], tenureRight: TenureRight): GroundCheck {
  const geodata = useGeodata();
  const { code: province, grid } = useProvince();
  const today = useToday(province);
  const requestedKeys = useDebouncedValue(cellKeys, TAP_DELAY_MS);
  const { data, error, mutate } = useSWR(
    requestedKeys.length > 0 ? ['cell-conditions', province, tenureRight, requestedKeys] : null,
    async () => ({
      ...(await geodata.getCellConditions(province, requestedKeys, tenureRight)),
      tenureRight,
      // It measures to the whole border for each cell, which is too slow to repeat on every tap.
      borderCellKeys: requestedKeys.filter(
        (key) => !isClearlyInProvince(province, getCellCentre(grid, key)),
      ),
    }),
    { keepPreviousData: true },
  );

  return useMemo(() => {
    // `data` can be the result for an earlier selection or right.
    const result = data?.tenureRight === tenureRight && cellKeys.length > 0 ? data : undefined;
    const cells = result?.cells.filter(({ cellKey }) => cellKeys.includes(cellKey)) ?? [];
    const borderCellKeys = result?.borderCellKeys.filter((key) => cellKeys.includes(key)) ?? [];
    const isComplete = cells.length === cellKeys.length;
    return {
      status: error && cellKeys.length > 0 ? 'failed' : isComplete ? 'checked' : 'checking',
      warnings: listStakingWarnings(cells, borderCellKeys, today),
      missingLayerNames: result?.missingLayerNames ?? [],
      checkedCellKeys: cells.map(({ cellKey }) => cellKey),
      retry: () => void mutate(),
    };
  }, [data, error, mutate, cellKeys, tenureRight, today]);
}
