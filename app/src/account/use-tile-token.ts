import { atom, useAtomValue } from 'jotai';
import { sessionAtom } from './session';

const tileTokenAtom = atom((get) => get(sessionAtom)?.tileToken ?? null);

/** Returns the bearer token for Pro tiles, or null when the user has none. No other route accepts it. */
export function useTileToken(): string | null {
  return useAtomValue(tileTokenAtom);
}
