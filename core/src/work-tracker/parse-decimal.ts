/** `problem` is in the user's words. */
export type ParsedDecimal = { value: number } | { problem: string };

const CURRENCY_PREFIX = /^(?:CAD\s*\$?|CA?\$|\$)\s*/i;
const CURRENCY_SUFFIX = /\s*(?:\$\s*CAD?|CAD|\$)$/i;
/** Plain digits, or groups of three with one separator throughout. */
const INTEGER_PATTERN = /^(?:\d*|[1-9]\d{0,2}([ ,.])\d{3}(?:\1\d{3})*)$/;
/** One separator before three digits: a thousands separator or a decimal mark. */
const AMBIGUOUS_PATTERN = /^([1-9]\d{0,2})([,.])(\d{3})$/;

/** Returns the text before and after the decimal mark, which is the last `.` or `,` unless it repeats. */
function splitAtDecimalMark(text: string): [integerPart: string, fractionPart: string] {
  const markIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const hasMark = markIndex >= 0 && text.indexOf(text.charAt(markIndex)) === markIndex;
  return hasMark ? [text.slice(0, markIndex), text.slice(markIndex + 1)] : [text, ''];
}

/**
 * Reads a number in English or French notation: `1,234.5`, `1 234,5` or `1.234,5`.
 * `1,234` is a thousand, and `1.234` a fraction, only where `maxDecimalCount` excludes the
 * other Canadian reading.
 */
export function parseDecimal(input: string, maxDecimalCount: 2 | 3): ParsedDecimal {
  const text = input.trim().replace(/\s+/g, ' ');
  if (/^[-−–(]/.test(text)) return { problem: 'This can’t be negative.' };
  if (!/^[\d ,.]+$/.test(text) || !/\d/.test(text))
    return { problem: 'Use digits only, with a point or a comma for decimals.' };

  const [, leadingDigits, separator, trailingDigits] = AMBIGUOUS_PATTERN.exec(text) ?? [];
  const ungroupedText = `${leadingDigits}${trailingDigits}`;
  if (separator === ',' && maxDecimalCount === 2) return { value: Number(ungroupedText) };
  if (separator === ',')
    return {
      problem: `The comma could mark thousands or decimals. Type ${ungroupedText} or ${leadingDigits}.${trailingDigits}.`,
    };
  if (separator === '.' && maxDecimalCount === 2)
    return {
      problem: `The point has three digits after it. Type ${ungroupedText}, or use 2 decimals.`,
    };

  const [integerPart, fractionPart] = splitAtDecimalMark(text);
  if (!INTEGER_PATTERN.test(integerPart) || !/^\d*$/.test(fractionPart))
    return { problem: 'Check the commas, points and spaces: thousands come in groups of three.' };
  if (/[1-9]/.test(fractionPart.slice(maxDecimalCount)))
    return { problem: `Use at most ${maxDecimalCount} decimals.` };
  return { value: Number(`0${integerPart.replace(/\D/g, '')}.${fractionPart}`) };
}

/** Reads an amount of dollars, with or without its currency sign. The value is in whole cents. */
export function parseCents(input: string): ParsedDecimal {
  const dollars = parseDecimal(
    input.trim().replace(CURRENCY_PREFIX, '').replace(CURRENCY_SUFFIX, ''),
    2,
  );
  return 'value' in dollars ? { value: Math.round(dollars.value * 100) } : dollars;
}
