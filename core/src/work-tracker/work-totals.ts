import type { WorkEntry } from '../saved-items/saved-item';
import { formatNumber } from '../text/format-number';
import { getCategory, type WorkCategory, type WorkRules } from './work-rules';

export interface CategoryTotal {
  category: WorkCategory;
  entries: WorkEntry[];
  costCents: number;
}

export interface WorkTotals {
  /** The categories that have entries, in the order of the province's form. */
  categoryTotals: CategoryTotal[];
  hours: number;
  /** Every cost but overhead. */
  workCents: number;
  overheadCents: number;
  /** `overheadCents` after the cap, which is rounded down to a cent. */
  creditedOverheadCents: number;
  creditedCents: number;
}

export function sumCostCents(items: { costCents: number }[]): number {
  return items.reduce((sum, { costCents }) => sum + costCents, 0);
}

export function sumHours(entries: WorkEntry[]): number {
  return entries.reduce((sum, { hours }) => sum + hours, 0);
}

/** Leaves out conflict copies, whose costs their originals already count. */
export function computeTotals(rules: WorkRules, entries: WorkEntry[]): WorkTotals {
  const countedEntries = entries.filter(({ isConflictCopy }) => !isConflictCopy);
  const entriesByCategory = new Map(
    rules.categories.map((category) => [category, [] as WorkEntry[]]),
  );
  for (const entry of countedEntries)
    entriesByCategory.get(getCategory(rules, entry.category))?.push(entry);
  const categoryTotals = [...entriesByCategory]
    .map(([category, entries]) => ({ category, entries, costCents: sumCostCents(entries) }))
    .filter((total) => total.entries.length > 0);

  const overheadCents = sumCostCents(categoryTotals.filter(({ category }) => category.isOverhead));
  const workCents = sumCostCents(categoryTotals) - overheadCents;
  const capCents = Math.floor((workCents * rules.overheadCapPercent) / 100);
  const creditedOverheadCents = Math.min(overheadCents, capCents);
  return {
    categoryTotals,
    hours: sumHours(countedEntries),
    workCents,
    overheadCents,
    creditedOverheadCents,
    creditedCents: workCents + creditedOverheadCents,
  };
}

/** Formats `value` with up to three decimals. */
export function formatDecimal(value: number): string {
  return formatNumber(value, 3).replace(/\.?0+$/, '');
}

/** Sums the quantities of each unit apart: `120 m, 1 hole`. A unit that ends in `s` is a plural noun. */
export function formatQuantities(entries: WorkEntry[]): string {
  const sumsByUnit = new Map<string, number>();
  for (const { quantity, unit } of entries)
    if (quantity !== null) sumsByUnit.set(unit ?? '', (sumsByUnit.get(unit ?? '') ?? 0) + quantity);
  return [...sumsByUnit]
    .map(([unit, sum]) =>
      `${formatDecimal(sum)} ${sum === 1 ? unit.replace(/s$/, '') : unit}`.trim(),
    )
    .join(', ');
}

/** Returns the quantities and the hours, such as `2 days · 15.5 h`, or an empty string. */
export function formatEffort(entries: WorkEntry[]): string {
  const hours = sumHours(entries);
  return [formatQuantities(entries), hours > 0 && `${formatDecimal(hours)} h`]
    .filter(Boolean)
    .join(' · ');
}
