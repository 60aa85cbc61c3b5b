import { rejectCoordinate, type ParsedCoordinate } from './parsed-coordinate';
import { fromUtm, UTM_ZONE_COUNT } from './utm';

const ZONE = String.raw`(\d{1,2}) ?([C-HJ-NP-X])?`;
/** Metres, in which thousands may be separated, and with an optional unit. */
const EASTING = String.raw`(?:E ?)?([1-9]\d\d[ ,]?\d{3}(?:\.\d+)?)(?: ?M)?(?: ?E)?`;
const NORTHING = String.raw`(?:N ?)?([1-9][ ,]?\d{3}[ ,]?\d{3}(?:\.\d+)?)(?: ?M)?(?: ?N)?`;
const SEPARATOR = '[ ,;/]+';

const ZONE_FIRST = new RegExp(`^${ZONE}${SEPARATOR}0?${EASTING}${SEPARATOR}${NORTHING}$`);
const ZONE_LAST = new RegExp(`^0?${EASTING}${SEPARATOR}${NORTHING}(?:${SEPARATOR}${ZONE})?$`);

function toMetres(text: string): number {
  return Number(text.replace(/[ ,]/g, ''));
}

/**
 * `text` is in upper case with single spaces. The band only selects the hemisphere, so `17N` and
 * `17` read as the north, like `17U`.
 */
export function parseUtm(text: string): ParsedCoordinate | null {
  const zoneFirst = ZONE_FIRST.exec(text);
  const zoneLast = ZONE_LAST.exec(text);
  const parts =
    zoneFirst?.slice(1) ?? (zoneLast && [...zoneLast.slice(3), ...zoneLast.slice(1, 3)]);
  if (!parts) return null;
  const [zoneText, band = 'N', eastingText = '', northingText = ''] = parts;
  const [easting, northing] = [toMetres(eastingText), toMetres(northingText)];
  if (zoneText === undefined)
    return rejectCoordinate(
      `Add the UTM zone before the easting, as in 17U ${easting} ${northing}.`,
    );
  const zone = Number(zoneText);
  if (zone < 1 || zone > UTM_ZONE_COUNT)
    return rejectCoordinate(`The UTM zone must be from 1 to ${UTM_ZONE_COUNT}, not ${zone}.`);
  return { kind: 'point', point: fromUtm({ zone, band, easting, northing }) };
}
