import proj4, { type Converter } from 'proj4';
import { toLatLon, toPosition, type LatLon } from '../geometry/types';

/** NAD83 Universal Transverse Mercator, in metres and not rounded. */
export interface UtmCoordinate {
  zone: number;
  /** The latitude band, from `C` to `X`. Bands before `N` are in the southern hemisphere. */
  band: string;
  easting: number;
  northing: number;
}

const UTM_BANDS = 'CDEFGHJKLMNPQRSTUVWX';
export const UTM_ZONE_COUNT = 60;

const SOUTHERN_LIMIT_DEGREES = -80;
const BAND_HEIGHT_DEGREES = 8;
const ZONE_WIDTH_DEGREES = 6;

const convertersByDefinition = new Map<string, Converter>();

/** Converters are cached, because creating one costs far more than a conversion. */
function getConverter(zone: number, band: string): Converter {
  const definition = `+proj=utm +zone=${zone}${band < 'N' ? ' +south' : ''} +datum=NAD83 +units=m`;
  const converter = convertersByDefinition.get(definition) ?? proj4(definition);
  convertersByDefinition.set(definition, converter);
  return converter;
}

/** Latitudes beyond 80°S and 84°N take the outermost band. */
function getUtmBand(lat: number): string {
  const bandIndex = Math.floor((lat - SOUTHERN_LIMIT_DEGREES) / BAND_HEIGHT_DEGREES);
  return UTM_BANDS.charAt(Math.min(UTM_BANDS.length - 1, Math.max(0, bandIndex)));
}

export function toUtm(point: LatLon): UtmCoordinate {
  const zone = Math.min(UTM_ZONE_COUNT, Math.floor((point.lon + 180) / ZONE_WIDTH_DEGREES) + 1);
  const band = getUtmBand(point.lat);
  const [easting, northing] = getConverter(zone, band).forward(toPosition(point));
  return { zone, band, easting, northing };
}

export function fromUtm({ zone, band, easting, northing }: UtmCoordinate): LatLon {
  return toLatLon(getConverter(zone, band).inverse([easting, northing]));
}
