import { PROVINCE_CODES } from '@mining-claims/core/provinces/province-config';
import { checkSource } from '@mining-claims/server/sources/check-source';
import { listSources } from '@mining-claims/server/sources/list-sources';
import { expect, onTestFinished, test } from 'vitest';
import { startSampleRegistries } from './sample-registries';

test.each(PROVINCE_CODES)(
  'publishes every imported source of %s as it is expected',
  async (province) => {
    const registries = await startSampleRegistries({
      startDate: '2027-01-10',
      provinces: [province],
    });
    onTestFinished(() => registries.close());
    const sources = listSources(province).filter((source) => 'layerId' in source);
    const checks = await Promise.all(
      sources.map((source) => checkSource(province, source, registries.sourceAccess, '2027-01-10')),
    );
    expect(checks.filter(({ status }) => status === 'mismatch' || status === 'failed')).toEqual([]);
  },
);
