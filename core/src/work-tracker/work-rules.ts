import type { Worksheet } from './worksheets/worksheet';

export interface WorkCategory {
  /** Entries store it, so it never changes. */
  id: string;
  label: string;
  /** The heading that it is listed under. */
  group: string;
  /** The units that the province's form takes, the usual one first. Empty when it takes no quantity. */
  units: string[];
  isOverhead: boolean;
}

/** Every province has this category. A new entry starts with it. */
export const DEFAULT_CATEGORY_ID = 'prospecting';

/** Everything in the work tracker that differs between provinces. */
export interface WorkRules {
  /** What the registry calls a title, capitalised. */
  titleLabel: string;
  clientNumberLabel: string;
  /** In the order of the province's form. */
  categories: WorkCategory[];
  /** The member of `categories` that counts an entry whose category this version does not know. */
  otherCategory: WorkCategory;
  /** The most overhead that is credited, as a percentage of the other work. */
  overheadCapPercent: number;
  worksheets: Worksheet[];
}

export type CategoryDefinition = [id: string, label: string, ...units: string[]];

export function defineCategory(group: string, definition: CategoryDefinition): WorkCategory {
  const [id, label, ...units] = definition;
  return { id, label, group, units, isOverhead: false };
}

export function defineCategories(group: string, definitions: CategoryDefinition[]): WorkCategory[] {
  return definitions.map((definition) => defineCategory(group, definition));
}

export function getCategory(rules: WorkRules, categoryId: string): WorkCategory {
  return rules.categories.find(({ id }) => id === categoryId) ?? rules.otherCategory;
}

export function listGroups(categories: WorkCategory[]): string[] {
  return [...new Set(categories.map(({ group }) => group))];
}
