import { useCallback } from 'react';
import useSWR, { useSWRConfig, type SWRResponse } from 'swr';
import type { z } from 'zod';
import { useUser } from '../account/session';
import { useApi } from '../api/use-api';

const KEY_PREFIX = 'alerts';

/** Requests `path` as the signed-in user. Makes no request when `path` is null or nobody is signed in. */
export function useAlertQuery<Data>(
  path: string | null,
  schema: z.ZodType<Data>,
  fallbackData?: Data,
): SWRResponse<Data> {
  const api = useApi();
  const user = useUser();
  return useSWR<Data>(
    user && path !== null ? [KEY_PREFIX, user.id, path] : null,
    ([, , requestPath]: [string, string, string]) => api.request(requestPath, schema),
    { fallbackData },
  );
}

/** Returns a function that reloads every mounted `useAlertQuery`. */
export function useRefreshAlertQueries(): () => Promise<unknown> {
  const { mutate } = useSWRConfig();
  return useCallback(() => mutate((key) => Array.isArray(key) && key[0] === KEY_PREFIX), [mutate]);
}
