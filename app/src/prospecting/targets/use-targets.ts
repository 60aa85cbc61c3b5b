import type { Target, TargetPage } from '@mining-claims/core/targets/target';
import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import useSWRInfinite from 'swr/infinite';
import { useGeodata } from '../../api/use-api';
import { viewportAtom } from '../../map/map-camera';
import { useProvince } from '../../state/province';
import { useDebouncedValue } from '../use-debounced-value';

export interface TargetFilter {
  commodity?: string;
  isOpenGroundOnly: boolean;
  isInViewOnly: boolean;
}

export const NO_TARGET_FILTER: TargetFilter = { isOpenGroundOnly: false, isInViewOnly: false };

export const targetFilterAtom = atom(NO_TARGET_FILTER);

const filterBoundsAtom = atom((get) =>
  get(targetFilterAtom).isInViewOnly ? get(viewportAtom)?.bounds : undefined,
);

export interface TargetQuery {
  /** Undefined until the first page arrives. */
  firstPage: TargetPage | undefined;
  targets: Target[];
  hasNextPage: boolean;
  error: unknown;
  loadNextPage(): void;
  retry(): void;
}

export function useTargets(): TargetQuery {
  const geodata = useGeodata();
  const province = useProvince().code;
  const { commodity, isOpenGroundOnly } = useAtomValue(targetFilterAtom);
  const bounds = useDebouncedValue(useAtomValue(filterBoundsAtom));
  const { data, error, isValidating, setSize, mutate } = useSWRInfinite<TargetPage, unknown>(
    (_index, previousPage: TargetPage | null) => {
      const offset = previousPage ? previousPage.nextOffset : 0;
      if (offset === null) return null;
      return {
        name: 'targets',
        province,
        request: { commodity, isOpenGroundOnly, bounds, offset },
      };
    },
    ({ request }) => geodata.listTargets(province, request),
    // Without `revalidateAll`, later pages would keep the ground status of an earlier day.
    { revalidateOnMount: true, revalidateAll: true },
  );
  const hasNextPage = data?.at(-1)?.nextOffset !== null;
  return {
    firstPage: data?.[0],
    targets: useMemo(() => data?.flatMap((page) => page.targets) ?? [], [data]),
    hasNextPage,
    error,
    loadNextPage() {
      if (data && hasNextPage && !isValidating) void setSize(data.length + 1);
    },
    retry: () => void mutate(),
  };
}
