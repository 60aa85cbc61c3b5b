import { z } from 'zod';
import { latLonSchema } from '../geometry/types';
import type { ProvinceCode } from '../provinces/province-config';
import type { Candidate } from './candidate';
import { matchTypo, matchWords } from './match-text';
import { splitQuery } from './normalize-text';
import { compareCandidates, rankCandidates } from './rank-candidates';
import { PLACE_NAMES_LAYER_ID } from './search-layers';
import { createSearchScope } from './search-scope';
import type { SearchStore } from './search-store';

export const placeSchema = latLonSchema.extend({ id: z.string(), name: z.string() });
export type Place = z.infer<typeof placeSchema>;

type PlaceCandidate = Candidate & { province: ProvinceCode };

/** `Timmins, ON`, or `Mud Lake (Lake, Cochrane, 12 km north of Timmins), ON` for a repeated name. */
function formatPlaceName({ result, province }: PlaceCandidate, all: PlaceCandidate[]): string {
  const isRepeated = all.some(
    (other) =>
      other.result !== result && other.province === province && other.result.name === result.name,
  );
  const detail = isRepeated && result.detail ? ` (${result.detail.replaceAll(' · ', ', ')})` : '';
  return `${result.name}${detail}, ${province}`;
}

/** Searches the gazetteers of every store. A province code at the end of `text` selects one. */
export async function searchPlaces(
  stores: SearchStore[],
  text: string,
  limit: number,
): Promise<Place[]> {
  const allWords = splitQuery(text);
  const namedStore =
    allWords.length > 1 &&
    stores.find(({ province }) => province.toLowerCase() === allWords.at(-1));
  const words = namedStore ? allWords.slice(0, -1) : allWords;
  if (words.length === 0) return [];

  async function findPlaces(match: typeof matchWords): Promise<PlaceCandidate[]> {
    const request = { text, limit, layerId: PLACE_NAMES_LAYER_ID, includesProLayers: false };
    const lists = await Promise.all(
      (namedStore ? [namedStore] : stores).map(async (store) => {
        const { province } = store;
        const candidates = await match(store, createSearchScope(province, request), words);
        return rankCandidates(province, candidates).map((candidate) => ({
          ...candidate,
          province,
        }));
      }),
    );
    return lists.flat().sort(compareCandidates);
  }

  const matches = await findPlaces(matchWords);
  const candidates = matches.length > 0 ? matches : await findPlaces(matchTypo);
  return candidates.slice(0, limit).map((candidate) => {
    const { id, lat, lon } = candidate.result;
    return { id, name: formatPlaceName(candidate, candidates), lat, lon };
  });
}
