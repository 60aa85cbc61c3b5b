import type { TenureRow } from '../source-definition';

type Holders = Pick<TenureRow, 'holder' | 'holderNames'>;

/** Names contain commas and parentheses, so only a number in parentheses separates two holders. */
const NUMBER_PREFIX = /(?:^|, )\((\d+(?:\.\d+)?)\) /;
const PERCENT_SUFFIX = /\s*\(\d+(?:\.\d+)?%\)$/;

function splitHolders(text: string): { number: string; name: string }[] {
  const [unnumberedName, ...parts] = text.split(NUMBER_PREFIX);
  if (unnumberedName) return [{ number: '', name: text }];
  const holders = [];
  for (let index = 0; index < parts.length; index += 2)
    holders.push({ number: parts[index] ?? '', name: parts[index + 1]?.trim() ?? '' });
  return holders;
}

/** Reads `(49) A CORP., (51) B, INC.`, where each number is a share in percent. */
export function parseCurrentHolders(text: string | null): Holders {
  if (text === null) return { holder: null, holderNames: [] };
  const holders = splitHolders(text);
  const labels = holders.map(({ number, name }) =>
    holders.length > 1 ? `${name} (${number}%)` : name,
  );
  return { holder: labels.join(', '), holderNames: holders.map(({ name }) => name) };
}

/** Reads `(10001) A CORP. (100%)`, where the leading number is a client ID. Returns display text. */
export function parseFormerHolders(text: string | null): string | null {
  if (text === null) return null;
  const labels = splitHolders(text).map(({ name }) => name);
  return labels.length > 1 ? labels.join(', ') : labels.join().replace(PERCENT_SUFFIX, '');
}
