import {
  MATCH_QUALITY,
  toClaimCandidate,
  toEntryCandidate,
  toFeatureCandidate,
  type Candidate,
  type Match,
} from './candidate';
import { listCorrections } from './correct-typo';
import { joinWords } from './normalize-text';
import { isStartTier, type TermRow } from './search-entry';
import { EXPIRED_CLAIMS_LAYER_ID } from './search-layers';
import type { SearchScope } from './search-scope';
import type { SearchStore } from './search-store';

/** Words that people put before a tenure number, as in `claim no. 612847`. */
const NUMBER_LABELS = [
  'claim',
  'tenure',
  'title',
  'licence',
  'license',
  'lease',
  'el',
  'no',
  'number',
];
/** Words in any order are not sought when each of them starts this many terms. */
const MAX_SCANNED_ROW_COUNT = 15_000;
const MAX_ANY_ORDER_WORD_COUNT = 8;

/** The index may be older than the last import, so a title is read again from its own table. */
async function toCandidates(
  store: SearchStore,
  { tenureLayerIds }: SearchScope,
  rows: TermRow[],
  getMatch: (row: TermRow) => Match,
): Promise<Candidate[]> {
  const titleRows = rows.filter((row) => tenureLayerIds.includes(row.layerId));
  const ids = titleRows.map((row) => row.id);
  const claims =
    ids.length > 0
      ? await store.listClaims({ layerIds: tenureLayerIds, ids, limit: ids.length })
      : [];
  const claimsById = new Map(claims.map((claim) => [claim.tenureId, claim]));
  return rows.flatMap((row) => {
    if (!tenureLayerIds.includes(row.layerId))
      return toEntryCandidate(store.province, row, getMatch(row));
    const claim = claimsById.get(row.id);
    return claim ? toClaimCandidate(claim, getMatch(row)) : [];
  });
}

function listTermRows(
  store: SearchStore,
  { indexLayerIds, commodity, area, candidateLimit, tiers }: SearchScope,
  prefix: string,
  requiredPrefixes: string[] = [],
): Promise<TermRow[]> {
  const selection = { layerIds: indexLayerIds, commodity, area, tiers, limit: candidateLimit };
  return store.listTermRows({ ...selection, prefix, requiredPrefixes });
}

/** Finds the names in which consecutive words start with `term`. */
export async function matchPrefix(
  store: SearchStore,
  scope: SearchScope,
  term: string,
): Promise<Candidate[]> {
  return toCandidates(store, scope, await listTermRows(store, scope, term), (row) => ({
    quality:
      row.term === term && isStartTier(row.tier) ? MATCH_QUALITY.exact : MATCH_QUALITY.prefix,
    tier: row.tier,
  }));
}

/** Finds the entries in which each of `words` starts a word. The scan starts from the rarest. */
async function matchAnyOrder(
  store: SearchStore,
  scope: SearchScope,
  words: string[],
): Promise<Candidate[]> {
  const counts = await store.countTerms(words, scope.indexLayerIds, MAX_SCANNED_ROW_COUNT);
  const startWords = words
    .map((word, index) => ({ word, index, count: counts[index] ?? 0 }))
    .filter(({ count }) => count > 0 && count < MAX_SCANNED_ROW_COUNT)
    .sort((a, b) => a.count - b.count || a.index - b.index)
    // The rarest word may be a district, which starts no row of its places. The first is a name's.
    .filter(({ index }, rank) => rank === 0 || index === 0);
  for (const { word } of startWords) {
    const rows = await listTermRows(store, scope, word, words);
    if (rows.length > 0)
      return toCandidates(store, scope, rows, () => ({ quality: MATCH_QUALITY.anyOrder, tier: 0 }));
  }
  return [];
}

async function matchTenureNumber(
  store: SearchStore,
  { tenureLayerIds, includesExpiredClaims, area, candidateLimit: limit }: SearchScope,
  words: string[],
): Promise<Candidate[]> {
  const idPrefix = joinWords(words.filter((word) => !NUMBER_LABELS.includes(word))).toUpperCase();
  if (!/^\d/.test(idPrefix)) return [];
  const [claims, expiredClaims] = await Promise.all([
    tenureLayerIds.length > 0
      ? store.listClaims({ layerIds: tenureLayerIds, idPrefix, area, limit })
      : [],
    includesExpiredClaims
      ? store.listFeatures({ layerIds: [EXPIRED_CLAIMS_LAYER_ID], idPrefix, area, limit })
      : [],
  ]);
  const getMatch = (id: string): Match => ({
    quality: id === idPrefix ? MATCH_QUALITY.exact : MATCH_QUALITY.prefix,
    tier: 0,
  });
  return [
    ...claims.map((claim) => toClaimCandidate(claim, getMatch(claim.tenureId))),
    ...expiredClaims.map((feature) => toFeatureCandidate(feature, getMatch(feature.id))),
  ];
}

/** Finds what matches `words` as typed. `words` is not empty. */
export async function matchWords(
  store: SearchStore,
  scope: SearchScope,
  words: string[],
): Promise<Candidate[]> {
  const candidates = (
    await Promise.all([
      matchPrefix(store, scope, joinWords(words)),
      matchTenureNumber(store, scope, words),
    ])
  ).flat();
  const triesAnyOrder =
    words.length > 1 &&
    words.length <= MAX_ANY_ORDER_WORD_COUNT &&
    candidates.length < scope.candidateLimit &&
    !candidates.some(({ match }) => match.quality === MATCH_QUALITY.exact);
  return triesAnyOrder
    ? [...candidates, ...(await matchAnyOrder(store, scope, words))]
    : candidates;
}

/** Finds what matches `words` after one letter is added, dropped, replaced or swapped. */
export async function matchTypo(
  store: SearchStore,
  scope: SearchScope,
  words: string[],
): Promise<Candidate[]> {
  const corrections = await listCorrections(store, joinWords(words), scope.indexLayerIds);
  return (await Promise.all(corrections.map((term) => matchPrefix(store, scope, term)))).flat();
}
