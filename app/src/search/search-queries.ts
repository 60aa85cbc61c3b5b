import type { ApiClient } from '../api/api-client';

export type SearchQueries = object;
export const createHttpSearchQueries: (api: ApiClient) => SearchQueries = () => ({});
