/** Latin letters with their diacritics, and punctuation, by Unicode range. */
export const GLYPH_FILES: Record<string, number> = {
  '0-255': require('./0-255.pbf'),
  '256-511': require('./256-511.pbf'),
  '512-767': require('./512-767.pbf'),
  '768-1023': require('./768-1023.pbf'),
  '7680-7935': require('./7680-7935.pbf'),
  '8192-8447': require('./8192-8447.pbf'),
};
