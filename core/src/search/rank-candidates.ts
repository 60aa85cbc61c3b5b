import { removeCopiedOriginals } from '../features/remove-copied-originals';
import { expandBounds, intersectsBounds } from '../geometry/bounds';
import type { ProvinceCode } from '../provinces/province-config';
import type { Candidate } from './candidate';
import { normalizeText } from './normalize-text';
import { PLACE_NAMES_LAYER_ID } from './search-layers';
import type { SearchResult } from './search-request';

/** The two gazetteers place a large municipality up to this far apart. */
const SAME_SETTLEMENT_METRES = 30_000;
const SAME_WATER_METRES = 1000;

/** Compares by code point, which unlike `localeCompare` is the same on every device. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

function getResultKey({ kind, layerId, id }: SearchResult): string {
  return `${kind}/${layerId}/${id}`;
}

export function compareCandidates(a: Candidate, b: Candidate): number {
  return (
    (a.result.course?.distanceMetres ?? 0) - (b.result.course?.distanceMetres ?? 0) ||
    a.match.quality - b.match.quality ||
    a.match.tier - b.match.tier ||
    b.weight - a.weight ||
    a.result.name.length - b.result.name.length ||
    compareText(a.result.name, b.result.name) ||
    compareText(getResultKey(a.result), getResultKey(b.result))
  );
}

/** Drops a bundled settlement or a water feature that the imported gazetteer also names. */
function removeRepeatedPlaces(candidates: Candidate[]): Candidate[] {
  const places = candidates
    .filter(({ result }) => result.layerId === PLACE_NAMES_LAYER_ID)
    .map(({ result }) => ({ term: normalizeText(result.name), bounds: result.bounds }));
  return candidates.filter(({ result }) => {
    if (result.kind !== 'settlement' && result.layerId !== 'water') return true;
    const term = normalizeText(result.name);
    const marginMetres = result.kind === 'settlement' ? SAME_SETTLEMENT_METRES : SAME_WATER_METRES;
    const bounds = expandBounds(result.bounds, marginMetres);
    return !places.some((place) => place.term === term && intersectsBounds(place.bounds, bounds));
  });
}

/** Orders `candidates`, nearest first if they have been measured, and keeps each thing once. */
export function rankCandidates(province: ProvinceCode, candidates: Candidate[]): Candidate[] {
  const candidatesByKey = new Map<string, Candidate>();
  for (const candidate of [...candidates].sort(compareCandidates)) {
    const key = getResultKey(candidate.result);
    if (!candidatesByKey.has(key)) candidatesByKey.set(key, candidate);
  }
  const keyedCandidates = [...candidatesByKey.values()].map((candidate) => ({
    province,
    layerId: candidate.result.layerId ?? '',
    id: candidate.result.id,
    candidate,
  }));
  return removeRepeatedPlaces(
    removeCopiedOriginals(keyedCandidates).map(({ candidate }) => candidate),
  );
}
