import { PROVINCE_CODES, type ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { addDays, type CalendarDate } from '@mining-claims/core/time/calendar-date';
import { listFeatureSources } from '@mining-claims/server/sources/layers/feature-sources';
import {
  listTenureSources,
  listTitleHistorySources,
} from '@mining-claims/server/sources/tenure/tenure-sources';
import { startFakeRegistries, type FakeRegistries } from '../registries/fake-registries';
import { generateLayerRows } from './layers/generate-layer-rows';
import { advanceNight } from './tenure/advance-night';
import { generateTenure } from './tenure/generate-tenure';
import { toTenureRows } from './tenure/tenure-rows';
import { generateWaterRows } from './water/water-rows';

export interface SampleOptions {
  /** Due dates are relative to it. Keep it the same from night to night. */
  startDate: CalendarDate;
  /** How many nights of changes have passed since `startDate`. */
  nightIndex?: number;
  provinces?: readonly ProvinceCode[];
}

/** Publishes, or replaces, the tenure and title history as they are after `nightIndex` nights. */
export function publishSampleTenure(
  registries: FakeRegistries,
  { startDate, nightIndex = 0, provinces = PROVINCE_CODES }: SampleOptions,
): void {
  for (const province of provinces) {
    let tenure = generateTenure(province, startDate);
    for (let night = 1; night <= nightIndex; night++)
      tenure = advanceNight(province, tenure, addDays(startDate, night));
    const rowsBySourceId = toTenureRows(province, tenure);
    for (const source of [...listTenureSources(province), ...listTitleHistorySources(province)])
      registries.publish(source, rowsBySourceId[source.id] ?? []);
  }
}

function publishSampleLayers(registries: FakeRegistries, province: ProvinceCode): void {
  const waterRows = generateWaterRows(province);
  for (const source of listFeatureSources(province)) {
    const rows = waterRows[source.id] ?? generateLayerRows(source, province);
    if (rows) registries.publish(source, rows);
  }
}

/** Starts the fake registries with generated data in every source. */
export async function startSampleRegistries(options: SampleOptions): Promise<FakeRegistries> {
  const registries = await startFakeRegistries();
  publishSampleTenure(registries, options);
  for (const province of options.provinces ?? PROVINCE_CODES)
    publishSampleLayers(registries, province);
  return registries;
}
