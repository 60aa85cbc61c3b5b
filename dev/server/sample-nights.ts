import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getProvinceDate } from '@mining-claims/core/provinces/provinces';
import type { SourceAccess } from '@mining-claims/server/sources/source-access';
import { publishSampleTenure, startSampleRegistries } from '../sample-data/sample-registries';

const MILLISECONDS_PER_DAY = 86_400_000;

/** The sample registries, and the nights that `npm run dev:night` has added. Both survive a restart. */
export interface SampleNights {
  sourceAccess: SourceAccess;
  getClockOffsetMs(): number;
  advanceNight(): Promise<void>;
  close(): Promise<void>;
}

export async function startSampleNights(
  dataDirectory: string,
  isNewDatabase: boolean,
): Promise<SampleNights> {
  const statePath = path.join(dataDirectory, 'sample-nights.json');
  const state: { startDate: string; nightIndex: number } =
    !isNewDatabase && existsSync(statePath)
      ? JSON.parse(await readFile(statePath, 'utf8'))
      : { startDate: getProvinceDate('ON', new Date()), nightIndex: 0 };
  await writeFile(statePath, JSON.stringify(state));
  const registries = await startSampleRegistries(state);
  return {
    sourceAccess: registries.sourceAccess,
    getClockOffsetMs: () => state.nightIndex * MILLISECONDS_PER_DAY,
    async advanceNight() {
      state.nightIndex += 1;
      await writeFile(statePath, JSON.stringify(state));
      publishSampleTenure(registries, state);
    },
    close: () => registries.close(),
  };
}
