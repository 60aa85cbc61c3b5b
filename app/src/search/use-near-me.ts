import type { LatLon } from '@mining-claims/core/geometry/types';
import { useState } from 'react';
import useSWR from 'swr';
import { useIsPro } from '../account/entitlement';
import { useProGate } from '../account/use-pro-gate';
import type { LocationService } from '../platform/location';
import { useServices } from '../state/services';

export type NearMeState =
  { status: 'off' | 'locating' | 'denied' | 'no-fix' } | { status: 'located'; position: LatLon };

export interface NearMe {
  state: NearMeState;
  toggle(): void;
  locateAgain(): Promise<unknown>;
}

/** About a metre, which is finer than a phone's fix. */
const POSITION_DECIMAL_COUNT = 5;

async function locateUser(location: LocationService): Promise<NearMeState> {
  if ((await location.getPermission()) !== 'granted') return { status: 'denied' };
  try {
    const { lat, lon } = await location.getCurrentPosition();
    const roundDegrees = (degrees: number): number =>
      Number(degrees.toFixed(POSITION_DECIMAL_COUNT));
    return { status: 'located', position: { lat: roundDegrees(lat), lon: roundDegrees(lon) } };
  } catch {
    return { status: 'no-fix' };
  }
}

/** Asks for permission only when it is turned on, and looks again when the app returns from Settings. */
export function useNearMe(): NearMe {
  const { location, clock } = useServices();
  const isPro = useIsPro();
  const runWithPro = useProGate();
  // Part of the cache key, so that a position from an earlier use is never shown.
  const [startedAt, setStartedAt] = useState<number | null>(null);
  const isOn = isPro && startedAt !== null;
  const query = useSWR(isOn ? ['near-me', startedAt] : null, () => locateUser(location), {
    dedupingInterval: 0,
    focusThrottleInterval: 0,
  });

  async function startLocating(): Promise<void> {
    // A request that fails leaves the permission as it was, which `locateUser` then reports.
    await location.requestPermission().catch(() => null);
    setStartedAt(clock.getNow().getTime());
  }

  return {
    state: isOn ? (query.data ?? { status: 'locating' }) : { status: 'off' },
    toggle: () => (isOn ? setStartedAt(null) : runWithPro('near-me', () => void startLocating())),
    locateAgain: () => query.mutate(),
  };
}
