import type { Target, TargetPage } from '@mining-claims/core/targets/target';
import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import useSWRInfinite from 'swr/infinite';
import { useGeodata } from '../../api/use-api';
import { useProvince } from '../../state/province';
import { useToday } from '../../state/use-today';
import { useVisibleBounds } from './use-visible-bounds';

export interface TargetFilter {
  commodity?: string;
  isOpenGroundOnly: boolean;
  isInViewOnly: boolean;
}

export const NO_TARGET_FILTER: TargetFilter = { isOpenGroundOnly: false, isInViewOnly: false };

export const targetFilterAtom = atom<TargetFilter>({ ...NO_TARGET_FILTER, isInViewOnly: true });

export interface TargetQuery {
  /** Undefined until the first page arrives. */
  firstPage: TargetPage | undefined;
  targets: Target[];
  hasNextPage: boolean;
  error: unknown;
  loadNextPage(): void;
  retry(): void;
}

/** While the map moves it keeps the previous targets, so remount its component when the filter changes. */
export function useTargets(): TargetQuery {
  const geodata = useGeodata();
  const province = useProvince().code;
  const today = useToday(province);
  const { commodity, isOpenGroundOnly, isInViewOnly } = useAtomValue(targetFilterAtom);
  const visibleBounds = useVisibleBounds();
  const isWaitingForMap = isInViewOnly && visibleBounds === undefined;
  const bounds = isInViewOnly ? (visibleBounds ?? undefined) : undefined;
  const { data, error, isValidating, setSize, mutate } = useSWRInfinite<TargetPage, unknown>(
    (_index, previousPage: TargetPage | null) => {
      const offset = previousPage ? previousPage.nextOffset : 0;
      if (offset === null || isWaitingForMap) return null;
      // `today` keeps the later pages from showing the ground of an earlier day.
      return {
        name: 'targets',
        today,
        province,
        request: { commodity, isOpenGroundOnly, bounds, offset },
      };
    },
    ({ request }) => geodata.listTargets(province, request),
    { revalidateOnMount: true, keepPreviousData: true },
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
