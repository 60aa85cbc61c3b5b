import { measureCourse } from '../geometry/geodesy';
import type { LatLon } from '../geometry/types';
import { splitWords } from '../search/normalize-text';
import type { PlacedItem } from './saved-item';

/** Items are immutable, so each is normalised once and not at every keystroke. */
const searchTexts = new WeakMap<PlacedItem, string>();

function getSearchText(item: PlacedItem): string {
  let text = searchTexts.get(item);
  if (text === undefined) {
    const texts = item.kind === 'note' ? [item.title, item.body, item.record?.label] : [item.label];
    // Without separators, so that `obrien` finds `O'Brien`.
    text = splitWords([...texts, item.record?.featureId].join(' ')).join('');
    searchTexts.set(item, text);
  }
  return text;
}

/** Keeps the items that contain every word of `query`, whatever its case, accents and apostrophes. */
export function filterItems(items: PlacedItem[], query: string): PlacedItem[] {
  const words = splitWords(query);
  return items.filter((item) => words.every((word) => getSearchText(item).includes(word)));
}

/** Newest first. */
export function sortByDate(items: PlacedItem[]): PlacedItem[] {
  return [...items].sort(
    (a, b) => Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt),
  );
}

/** Nearest to `origin` first. */
export function sortByDistance(items: PlacedItem[], origin: LatLon): PlacedItem[] {
  return items
    .map((item) => ({ item, distanceMetres: measureCourse(origin, item.point).distanceMetres }))
    .sort((a, b) => a.distanceMetres - b.distanceMetres)
    .map(({ item }) => item);
}
