import { rejectCoordinate, type ParsedCoordinate } from './parsed-coordinate';
import { parseAngles } from './parse-angles';
import { parseUtm } from './parse-utm';

/** Replaces the marks that keyboards and word processors substitute with `°`, `'`, `"` and `-`. */
function normalizeMarks(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/[‐-―−]/g, '-')
    .toUpperCase()
    .replace(/\b(?:NAD[ -]?(?:83|27)|WGS[ -]?84|UTM|ZONE)\b|[()[\]]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Reads decimal degrees, degrees and minutes, degrees, minutes and seconds, or UTM. Returns null
 * for text that is not meant as a coordinate, such as a name or a tenure number.
 */
export function parseCoordinate(text: string): ParsedCoordinate | null {
  const normalizedText = normalizeMarks(text);
  const coordinate = parseUtm(normalizedText) ?? parseAngles(normalizedText);
  return coordinate && /\bNAD[ -]?27\b/i.test(text)
    ? rejectCoordinate(
        'NAD27 can be over 200 m from this map’s NAD83. Convert the coordinates first.',
      )
    : coordinate;
}
