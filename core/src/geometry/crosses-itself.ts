import { kinks } from '@turf/kinks';
import type { AreaGeometry } from './types';

/** Compares every pair of edges, so it suits hand-drawn shapes only. */
export function crossesItself(geometry: AreaGeometry): boolean {
  return kinks(geometry).features.length > 0;
}
