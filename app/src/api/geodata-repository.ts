import {
  createHttpProspectingQueries,
  type ProspectingQueries,
} from '../prospecting/prospecting-queries';
import { createHttpSearchQueries, type SearchQueries } from '../search/search-queries';
import type { ApiClient } from './api-client';
import { createHttpMapQueries, type MapQueries } from './map-queries';

/**
 * Every read of map data. The server or an offline pack answers, and screens do not know which.
 * Each method is asynchronous and takes the province code as its first parameter.
 */
export type GeodataRepository = MapQueries & SearchQueries & ProspectingQueries;

export function createHttpGeodataRepository(api: ApiClient): GeodataRepository {
  return {
    ...createHttpMapQueries(api),
    ...createHttpSearchQueries(api),
    ...createHttpProspectingQueries(api),
  };
}
