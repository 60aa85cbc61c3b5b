import {
  provinceCodeSchema,
  type ProvinceCode,
} from '@mining-claims/core/provinces/province-config';
import { normalizeText } from '@mining-claims/core/search/normalize-text';
import { useAtom } from 'jotai';
import { z } from 'zod';
import { createPersistedAtom } from '../state/persisted-atom';

const MAX_RECENT_SEARCH_COUNT = 8;

const recentSearchesAtom = createPersistedAtom<Partial<Record<ProvinceCode, string[]>>>(
  'recent-searches',
  z.partialRecord(provinceCodeSchema, z.array(z.string())),
  {},
);

export interface RecentSearches {
  /** The latest first. */
  texts: string[];
  addText(text: string): void;
  clearTexts(): void;
}

export function useRecentSearches(province: ProvinceCode): RecentSearches {
  const [textsByProvince, setTextsByProvince] = useAtom(recentSearchesAtom);
  const texts = textsByProvince[province] ?? [];
  const setTexts = (newTexts: string[]): void =>
    void setTextsByProvince({ ...textsByProvince, [province]: newTexts });
  return {
    texts,
    addText(text) {
      const term = normalizeText(text);
      if (term === '') return;
      const otherTexts = texts.filter((other) => normalizeText(other) !== term);
      setTexts([text.trim(), ...otherTexts].slice(0, MAX_RECENT_SEARCH_COUNT));
    },
    clearTexts: () => setTexts([]),
  };
}
