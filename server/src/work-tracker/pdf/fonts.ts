import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

export const SUBSTITUTE_CHARACTER = '□';

/** Marks glottalisation in many First Nations names. Inter draws it over the next letter. */
const COMBINING_COMMA_ABOVE = /\u0313|\u0315/g;

function readFontFile(variant: string): Buffer {
  const specifier = `@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`;
  return readFileSync(createRequire(import.meta.url).resolve(specifier));
}

export const FONT_FILES = {
  regular: readFontFile('400Regular'),
  bold: readFontFile('600SemiBold'),
};

/** Both weights have the same characters. */
const CODE_POINTS = new Set((create(FONT_FILES.regular) as Font).characterSet);

function isPrintable(character: string): boolean {
  // Inter maps private-use code points to its alternate glyphs, which are not what the user typed.
  return CODE_POINTS.has(character.codePointAt(0) ?? 0) && !/[\p{Cc}\p{Co}]/u.test(character);
}

/**
 * Returns `text` with `\n` for each line break, a space for other white space, no invisible
 * characters, and `SUBSTITUTE_CHARACTER` for each character that the font lacks.
 */
export function toPrintableText(text: string): string {
  return text
    .normalize('NFC')
    .replace(COMBINING_COMMA_ABOVE, '’')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]/g, ' ')
    .replace(/[^\n -~]/gu, (character) =>
      isPrintable(character) ? character : SUBSTITUTE_CHARACTER,
    );
}
