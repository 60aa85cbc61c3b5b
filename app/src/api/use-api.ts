import { atom, useAtomValue } from 'jotai';
import type { ApiClient } from './api-client';
import type { GeodataRepository } from './geodata-repository';

// Both are set by `createAppStore` before anything renders.
export const apiAtom = atom(undefined as unknown as ApiClient);
export const geodataAtom = atom(undefined as unknown as GeodataRepository);

/** For the user's own data. Map data comes from `useGeodata`, which also works offline. */
export function useApi(): ApiClient {
  return useAtomValue(apiAtom);
}

export function useGeodata(): GeodataRepository {
  return useAtomValue(geodataAtom);
}
