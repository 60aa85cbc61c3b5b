import { formatNumber } from './format-number';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_MILE = 1609.344;
const ACRES_PER_HECTARE = 2.4710538;

export function formatDistance(distanceMetres: number, units: UnitSystem = 'metric'): string {
  if (units === 'imperial') {
    const miles = distanceMetres / METRES_PER_MILE;
    return miles < 0.5
      ? `${formatNumber(distanceMetres / METRES_PER_FOOT)} ft`
      : `${formatNumber(miles, 1)} mi`;
  }
  return distanceMetres < 999.5
    ? `${formatNumber(distanceMetres)} m`
    : `${formatNumber(distanceMetres / 1000, 1)} km`;
}

export function formatArea(areaHectares: number, units: UnitSystem = 'metric'): string {
  return units === 'imperial'
    ? `${formatNumber(areaHectares * ACRES_PER_HECTARE, 1)} ac`
    : `${formatNumber(areaHectares, 1)} ha`;
}
