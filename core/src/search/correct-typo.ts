import type { SearchStore } from './search-store';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const MIN_TERM_LENGTH = 4;
/** The typo is sought among this many characters, ending with the first that matches no term. */
const MAX_POSITION_COUNT = 6;
const MAX_CORRECTION_COUNT = 6;

/**
 * Returns the texts one edit away from `term` at `index`, the likeliest edit first. Digits are
 * never changed: a number that differs by one digit is another claim.
 */
function listEdits(term: string, index: number): string[] {
  const head = term.slice(0, index);
  const [current = '', next = ''] = term.slice(index);
  const tail = term.slice(index + 1);
  const insertions = LETTERS.map((letter) => head + letter + current + tail);
  if (!LETTERS.includes(current)) return insertions;
  return [
    ...(LETTERS.includes(next) ? [head + next + current + tail.slice(1)] : []),
    ...insertions,
    head + tail,
    // Deleting the last letter already matches every replacement of it.
    ...(tail === '' ? [] : LETTERS.map((letter) => head + letter + tail)),
  ];
}

async function filterKnownPrefixes(
  store: SearchStore,
  prefixes: string[],
  layerIds: string[],
): Promise<string[]> {
  const counts = await store.countTerms(prefixes, layerIds, 1);
  return prefixes.filter((_prefix, index) => counts[index]);
}

/** Returns the prefixes in the index that are one letter away from `term`, which matches nothing. */
export async function listCorrections(
  store: SearchStore,
  term: string,
  layerIds: string[],
): Promise<string[]> {
  if (term.replace(/\d/g, '').length < MIN_TERM_LENGTH) return [];
  const prefixes = [...term].map((_character, index) => term.slice(0, index + 1));
  const knownLength = (await filterKnownPrefixes(store, prefixes, layerIds)).length;
  if (knownLength === term.length) return [];
  const edits = new Set<string>();
  for (let index = knownLength; index >= 0 && index > knownLength - MAX_POSITION_COUNT; index--)
    for (const edit of listEdits(term, index)) edits.add(edit);
  return (await filterKnownPrefixes(store, [...edits], layerIds)).slice(0, MAX_CORRECTION_COUNT);
}
