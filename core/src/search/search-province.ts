import { parseCoordinate } from '../coordinates/parse-coordinate';
import type { Candidate } from './candidate';
import { matchCell, toCoordinateCandidate } from './match-location';
import { matchPrefix, matchTypo, matchWords } from './match-text';
import { splitQuery } from './normalize-text';
import { rankCandidates } from './rank-candidates';
import { keepWithinRadius, listNearestCandidates, listRecordCandidates } from './search-nearby';
import type { SearchRequest, SearchResponse } from './search-request';
import { createSearchScope, type SearchScope } from './search-scope';
import type { SearchStore } from './search-store';

/** Without text, results rank by tier alone, so no tier is read after a page is full. */
async function listNamedCandidates(
  store: SearchStore,
  scope: SearchScope,
  resultLimit: number,
): Promise<Candidate[]> {
  const candidates: Candidate[] = [];
  for (const tier of scope.tiers) {
    candidates.push(...(await matchPrefix(store, { ...scope, tiers: [tier] }, '')));
    if (rankCandidates(store.province, candidates).length > resultLimit) break;
  }
  return candidates;
}

/** Lists what the filters select when there is no text. */
async function listFilteredCandidates(
  store: SearchStore,
  scope: SearchScope,
  { layerId, commodity, near, limit }: SearchRequest,
): Promise<Candidate[]> {
  if (near) return listNearestCandidates(store, scope, near, near.radiusKm * 1000, limit);
  if (layerId === undefined && commodity === undefined) return [];
  const namedCandidates =
    scope.tenureLayerIds.length > 0 ? [] : await listNamedCandidates(store, scope, limit);
  return namedCandidates.length > 0 ? namedCandidates : listRecordCandidates(store, scope);
}

/** Searches one province. The server and the offline pack differ only in `store`. */
export async function searchProvince(
  store: SearchStore,
  request: SearchRequest,
): Promise<SearchResponse> {
  const { province } = store;
  const { text, near, limit } = request;
  const scope = createSearchScope(province, request);
  const words = splitQuery(text);
  const coordinate = parseCoordinate(text);
  // A typed location is shown whatever the filters.
  const locations =
    coordinate?.kind === 'point'
      ? [toCoordinateCandidate(province, coordinate.point)]
      : await matchCell(store, scope, text);

  let matches: Candidate[] = [];
  let isTypoMatch = false;
  if (words.length > 0) {
    matches = await matchWords(store, scope, words);
    if (matches.length === 0 && locations.length === 0) {
      matches = await matchTypo(store, scope, words);
      isTypoMatch = true;
    }
    if (near) matches = await keepWithinRadius(store, matches, near, near.radiusKm * 1000);
  } else if (text.trim() === '') {
    matches = await listFilteredCandidates(store, scope, request);
  }

  const candidates = rankCandidates(province, [...locations, ...matches]);
  return {
    results: candidates.slice(0, limit).map(({ result }) => result),
    hasMore: candidates.length > limit,
    isTypoMatch: isTypoMatch && candidates.length > 0,
    coordinateProblem: coordinate?.kind === 'invalid' ? coordinate.message : null,
  };
}
