import type { LatLon } from '../geometry/types';

/** `message` names the wrong part in the user's words. */
export type ParsedCoordinate =
  { kind: 'point'; point: LatLon } | { kind: 'invalid'; message: string };

export function rejectCoordinate(message: string): ParsedCoordinate {
  return { kind: 'invalid', message };
}
