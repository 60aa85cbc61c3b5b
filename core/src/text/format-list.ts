/** Returns text such as `a, b and c`. Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}
