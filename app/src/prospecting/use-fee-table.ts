import {
  provinceCodeSchema,
  type ProvinceCode,
} from '@mining-claims/core/provinces/province-config';
import { feeTableSchema, type FeeTable } from '@mining-claims/core/staking/fee-table';
import { useAtom } from 'jotai';
import useSWR from 'swr';
import { z } from 'zod';
import { useGeodata } from '../api/use-api';
import { createPersistedAtom } from '../state/persisted-atom';

const storedFeeTablesAtom = createPersistedAtom(
  'fee-tables',
  z.partialRecord(provinceCodeSchema, feeTableSchema),
  {},
);

export interface FeeTableQuery {
  /** The last table that was read, also offline. Undefined until the first one arrives. */
  feeTable: FeeTable | undefined;
  /** The failure of the last request, whether or not a table is stored. */
  error: unknown;
  retry(): void;
}

export function useFeeTable(province: ProvinceCode): FeeTableQuery {
  const geodata = useGeodata();
  const [storedFeeTables, setStoredFeeTables] = useAtom(storedFeeTablesAtom);
  const { error, mutate } = useSWR<FeeTable, unknown>(['fee-table', province], async () => {
    const feeTable = await geodata.getFeeTable(province);
    await setStoredFeeTables((feeTables) => ({ ...feeTables, [province]: feeTable }));
    return feeTable;
  });
  return { feeTable: storedFeeTables[province], error, retry: () => void mutate() };
}
