import type { LatLon, Position } from '@mining-claims/core/geometry/types';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';

export const KM_PER_DEGREE = 111.2;

/** A real mining district, as an ellipse on land. Its size and trend are approximate. */
export interface District {
  name: string;
  centre: LatLon;
  /** The strike of the mineralised trend, clockwise from north. */
  trendDegrees: number;
  lengthKm: number;
  widthKm: number;
  /** True for the district that screenshots show. It is the first of its province. */
  isShowcase: boolean;
}

type DistrictRow = [
  name: string,
  lat: number,
  lon: number,
  trendDegrees: number,
  lengthKm: number,
  widthKm: number,
];

function toDistricts(rows: DistrictRow[]): District[] {
  return rows.map(([name, lat, lon, trendDegrees, lengthKm, widthKm], index) => ({
    name,
    centre: { lat, lon },
    trendDegrees,
    lengthKm,
    widthKm,
    isShowcase: index === 0,
  }));
}

export const DISTRICTS: Record<ProvinceCode, District[]> = {
  NS: toDistricts([
    ['Moose River', 44.98, -62.94, 70, 44, 20],
    ['Fifteen Mile Stream', 45.15, -62.5, 72, 34, 20],
    ['Goldenville', 45.2, -62.02, 80, 36, 16],
    ['Upper Seal Harbour', 45.28, -61.6, 85, 26, 12],
    ['Mount Uniacke', 44.93, -63.72, 62, 44, 20],
    ['Molega', 44.36, -64.9, 50, 50, 28],
    ['Kemptville', 44.08, -65.7, 45, 50, 26],
    ['New Ross', 44.76, -64.5, 55, 40, 24],
    ['Cobequid Highlands', 45.54, -63.55, 92, 70, 14],
    ['Cape Breton Highlands', 46.35, -60.8, 25, 44, 18],
  ]),
  ON: toDistricts([
    ['Timmins', 48.51, -81.33, 58, 56, 32],
    ['Kirkland Lake', 48.15, -80.03, 80, 36, 14],
    ['Red Lake', 51.03, -93.8, 60, 34, 16],
    ['Sudbury', 46.62, -81.1, 58, 34, 14],
    ['Hemlo', 48.72, -85.85, 100, 24, 9],
    ['Geraldton', 49.7, -87.05, 88, 36, 10],
    ['Wawa', 48.25, -84.45, 62, 26, 11],
    ['Cobalt', 47.36, -79.76, 20, 16, 9],
    ['Pickle Lake', 51.48, -90.1, 45, 24, 10],
    ['Ring of Fire', 52.78, -86.25, 35, 30, 12],
  ]),
  BC: toDistricts([
    ['Barkerville', 53.07, -121.52, 135, 70, 36],
    ['Golden Triangle', 56.55, -130.3, 160, 100, 48],
    ['Highland Valley', 50.48, -121.02, 165, 56, 32],
    ['Toodoggone', 57.25, -126.95, 145, 76, 34],
    ['Atlin', 59.55, -133.3, 80, 42, 28],
    ['Princeton', 49.42, -120.55, 10, 50, 30],
    ['Slocan', 49.9, -117.2, 170, 50, 24],
    ['Bralorne', 50.8, -122.8, 145, 44, 24],
    ['Babine', 54.75, -126.6, 150, 64, 36],
    ['Mount Milligan', 55.15, -124.15, 150, 60, 32],
  ]),
};

export function getShowcaseDistrict(province: ProvinceCode): District {
  return DISTRICTS[province][0] as District;
}

/** Returns the position `eastKm` and `northKm` from `origin`, to 6 decimal places. */
export function offsetPosition(origin: LatLon, eastKm: number, northKm: number): Position {
  const lon = origin.lon + eastKm / (KM_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180));
  const lat = origin.lat + northKm / KM_PER_DEGREE;
  return [Math.round(lon * 1e6) / 1e6, Math.round(lat * 1e6) / 1e6];
}

/** Returns the position `alongKm` along the trend from the centre, and `acrossKm` to its right. */
export function toDistrictPosition(
  district: District,
  alongKm: number,
  acrossKm: number,
): Position {
  const trendRadians = (district.trendDegrees * Math.PI) / 180;
  const [sine, cosine] = [Math.sin(trendRadians), Math.cos(trendRadians)];
  return offsetPosition(
    district.centre,
    alongKm * sine + acrossKm * cosine,
    alongKm * cosine - acrossKm * sine,
  );
}
