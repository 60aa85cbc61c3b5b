import type { ApiClient } from '../api/api-client';

export type ProspectingQueries = object;
export const createHttpProspectingQueries: (api: ApiClient) => ProspectingQueries = () => ({});
