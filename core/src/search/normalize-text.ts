/** Lower-case letters that Unicode does not decompose, from French and Indigenous names. */
const TRANSLITERATIONS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  θ: 'th',
  ł: 'l',
  ɬ: 'l',
  ƚ: 'l',
  ƛ: 'tl',
  ŧ: 't',
  ⱦ: 't',
  ⱥ: 'a',
  ȼ: 'c',
  ə: 'e',
  ɛ: 'e',
  ɨ: 'i',
  ŋ: 'n',
  χ: 'x',
};

/** Combining accents, the glottal stop, and the apostrophe of a possessive. */
const SILENT_MARKS = /[\u0300-\u036f]|ʔ|['’ʼ`](?=s\b)/g;

/** Returns the words of `text` in `a-z` and `0-9`, without case, accents or punctuation. */
export function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(SILENT_MARKS, '')
      .replace(/[^ -~]/g, (character) => TRANSLITERATIONS[character] ?? ' ')
      .match(/[a-z0-9]+/g) ?? []
  );
}

const MAX_TERM_LENGTH = 48;

/** Joins `words` without separators, so that `O'Brien`, `O Brien` and `obrien` are one term. */
export function joinWords(words: string[]): string {
  return words.join('').slice(0, MAX_TERM_LENGTH);
}

export function normalizeText(text: string): string {
  return joinWords(splitWords(text));
}

/** Splits a query at spaces and commas only, so that a code such as `DDH-87-12` stays one word. */
export function splitQuery(text: string): string[] {
  return text
    .split(/[\s,]+/)
    .map(normalizeText)
    .filter((word) => word !== '');
}
