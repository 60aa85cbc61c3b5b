import { PROVINCE_CODES, type ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { addDays, type CalendarDate } from '@mining-claims/core/time/calendar-date';
import { listFeatureSources } from '@mining-claims/server/sources/layers/feature-sources';
import {
  listTenureSources,
  listTitleHistorySources,
} from '@mining-claims/server/sources/tenure/tenure-sources';
import { startFakeRegistries, type FakeRegistries } from '../registries/fake-registries';
import { cacheByKey } from './layers/cache-by-key';
import { findRowGenerator, generateLayerRows } from './layers/generate-layer-rows';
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

/** The import takes a future date for its own, so the sample data never goes stale between nights. */
const ARCHIVE_DATE = '2099-01-01';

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
      registries.publish(source, rowsBySourceId[source.id] ?? [], { archiveDate: ARCHIVE_DATE });
  }
}

const getWaterRows = cacheByKey(generateWaterRows);

/** The rows are generated on first request, so a start on imported data does not wait for them. */
function publishSampleLayers(registries: FakeRegistries, province: ProvinceCode): void {
  for (const source of listFeatureSources(province)) {
    // A layer imports only when all of its services answer, so those without rows are published empty.
    if (source.location.protocol === 'operator' && !findRowGenerator(source)) continue;
    registries.publish(
      source,
      () => getWaterRows(province)[source.id] ?? generateLayerRows(source, province),
    );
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
