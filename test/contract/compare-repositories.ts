import { createApiClient } from '@mining-claims/app/src/api/api-client';
import { createHttpGeodataRepository } from '@mining-claims/app/src/api/geodata-repository';
import { createPackQueries } from '@mining-claims/app/src/offline/pack-queries';
import { expect } from 'vitest';
import { extractServerPack, openPackInDirectory } from '../../dev/node/open-server-pack';
import { createUserSession } from '../../dev/server/create-user-session';

/** The server measures from unrounded coordinates and sums in another order. */
function roundNumbers(value) {
  return JSON.parse(
    JSON.stringify(value, (_key, item) => (typeof item === 'number' ? +item.toFixed(6) : item)),
  );
}

/** Opens the province's current pack beside the API of `backend`, which must be listening. */
export async function openRepositories(backend, province) {
  const { accessToken } = await createUserSession(backend, { isPro: true });
  const api = createApiClient(
    { apiUrl: backend.settings.publicUrl, fetch },
    { getAccessToken: () => accessToken, refreshAccessToken: async () => null },
  );
  const pack = await openPackInDirectory(await extractServerPack(backend, province));
  return {
    pack,
    online: createHttpGeodataRepository(api),
    offline: createPackQueries(pack, backend.clock),
  };
}

/** Calls `method` of both repositories with each of `parameterLists`, after the province. */
export async function expectSameAnswers({ pack, online, offline }, method, parameterLists) {
  expect(parameterLists).not.toEqual([]);
  for (const parameters of parameterLists) {
    const expected = await online[method](pack.province, ...parameters);
    const actual = await offline[method](pack.province, ...parameters);
    expect(roundNumbers(actual), JSON.stringify(parameters)).toEqual(roundNumbers(expected));
  }
}

export function expectSameSearches(repositories, requests) {
  const defaults = { text: '', limit: 20, includesProLayers: true };
  return expectSameAnswers(
    repositories,
    'searchProvince',
    requests.map((request) => [{ ...defaults, ...request }]),
  );
}
