import type { SearchRequest, SearchResponse } from '@mining-claims/core/search/search-request';
import useSWR, { type SWRResponse } from 'swr';
import { useGeodata } from '../api/use-api';
import { useProvince } from '../state/province';
import { useDebouncedValue } from './use-debounced-value';

const TYPING_DELAY_MS = 150;

/** Follows `request` once it has stopped changing. The last results stay while the next ones load. */
export function useSearch(request: SearchRequest): SWRResponse<SearchResponse> {
  const geodata = useGeodata();
  const { code } = useProvince();
  const settledRequest = useDebouncedValue(request, TYPING_DELAY_MS);
  return useSWR(
    ['search', code, settledRequest],
    () => geodata.searchProvince(code, settledRequest),
    {
      keepPreviousData: true,
    },
  );
}
