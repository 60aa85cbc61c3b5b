import { useAtomValue } from 'jotai';
import { sessionAtom } from './session';

/** Returns the bearer token for Pro tiles, or null when the user has none. */
export function useTileToken(): string | null {
  return useAtomValue(sessionAtom)?.accessToken ?? null;
}
