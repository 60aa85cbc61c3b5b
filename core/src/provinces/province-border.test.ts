import { expect, test } from 'vitest';
import { isClearlyInProvince } from './province-border';

test.each([
  ['Timmins', 'ON', 48.48, -81.33, true],
  ['Val-d’Or, Québec', 'ON', 48.1, -77.78, false],
  ['the Québec border east of Virginiatown', 'ON', 48.15, -79.53, false],
  ['Duluth, Minnesota', 'ON', 46.8, -92.15, false],
  ['Barkerville', 'BC', 53.07, -121.52, true],
  ['Jasper, Alberta', 'BC', 52.87, -118.08, false],
  ['Juneau, Alaska', 'BC', 58.35, -134.4, false],
  ['Goldboro, on the coast', 'NS', 45.18, -61.65, true],
  ['Moncton, New Brunswick', 'NS', 46.09, -64.78, false],
  ['Timmins', 'NS', 48.48, -81.33, false],
])('classifies %s against %s', (_name, province, lat, lon, expected) => {
  expect(isClearlyInProvince(province, { lat, lon })).toBe(expected);
});
