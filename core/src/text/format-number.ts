/** Formats `value` with thousands separators and exactly `decimalCount` decimals. */
export function formatNumber(value: number, decimalCount = 0): string {
  const [integerPart = '', fraction] = value.toFixed(decimalCount).split('.');
  const grouped = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction === undefined ? grouped : `${grouped}.${fraction}`;
}

/** `formatCount(2, 'cell')` is `2 cells`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats Canadian dollars; whole amounts have no decimals. */
export function formatMoney(amountCents: number): string {
  return `$${formatNumber(amountCents / 100, amountCents % 100 === 0 ? 0 : 2)}`;
}
