import type { Bounds } from '../geometry/types';
import { joinWords, normalizeText, splitWords } from './normalize-text';

/** Raise it when the rows that an entry produces change. Every index is then rebuilt. */
export const SEARCH_INDEX_FORMAT = 1;

/** Something that can be found by name. `(layerId, id)` is its key within a province. */
export interface SearchEntry {
  layerId: string;
  id: string;
  name: string;
  category: string;
  commodities: string[];
  /** What tells it from others of the same name, such as `Lake · 12 km north of Timmins`. */
  detail: string | null;
  /** Its prominence, from 0 to 100. */
  weight: number;
  bounds: Bounds;
}

export interface IndexedEntry extends SearchEntry {
  /** Identifiers that match like the whole name. */
  aliases: string[];
  /** Words that narrow a search, such as a district. They find nothing on their own. */
  context: string;
}

/** One row of the index. An entry has a row for each word of its name. */
export interface TermRow extends SearchEntry {
  /** The normalised name from one of its words to the end. */
  term: string;
  /** Results rank by tier, and each tier is truncated on its own. */
  tier: number;
  /** Every term of the entry and of its context, each after a space. */
  allTerms: string;
}

/** The tiers of a term that starts the name and of one that starts at a later word. */
const TIERS_BY_WEIGHT = [
  { minWeight: 65, startTier: 0, innerTier: 2 },
  { minWeight: 25, startTier: 1, innerTier: 3 },
  { minWeight: 0, startTier: 4, innerTier: 5 },
] as const;
export const TIERS = [0, 1, 2, 3, 4, 5];
/** Only drill holes and samples weigh so little. A store may skip these tiers for other layers. */
export const SAMPLE_TIERS = [4, 5];

/** Later words, as in the description that names a rock unit, start no term. */
const MAX_TERM_COUNT = 10;

export function isStartTier(tier: number): boolean {
  return TIERS_BY_WEIGHT.some(({ startTier }) => startTier === tier);
}

function isNumber(word = ''): boolean {
  return /^\d/.test(word);
}

/** A run of numbers, as in `DDH-87-12`, starts one term. */
function listSuffixTerms(text: string): string[] {
  const words = splitWords(text);
  return words
    .slice(0, MAX_TERM_COUNT)
    .flatMap((word, index) =>
      isNumber(word) && isNumber(words[index - 1]) ? [] : joinWords(words.slice(index)),
    );
}

/** The values in which the rows of one entry differ from the entry. */
export interface EntryTerms {
  terms: string[];
  /** The tier of each of `terms`. */
  tiers: number[];
  allTerms: string;
}

export function getEntryTerms({ name, weight, aliases, context }: IndexedEntry): EntryTerms {
  const { startTier, innerTier } =
    TIERS_BY_WEIGHT.find(({ minWeight }) => weight >= minWeight) ?? TIERS_BY_WEIGHT[2];
  const [nameTerm = '', ...innerTerms] = listSuffixTerms(name);
  const startTerms = [nameTerm, ...aliases.map(normalizeText)];
  const terms = [...new Set([...startTerms, ...innerTerms])].filter((term) => term !== '');
  return {
    terms,
    tiers: terms.map((term) => (startTerms.includes(term) ? startTier : innerTier)),
    allTerms: ` ${[...terms, ...listSuffixTerms(context)].join(' ')}`,
  };
}
