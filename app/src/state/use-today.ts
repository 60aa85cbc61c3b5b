import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { getProvinceDate } from '@mining-claims/core/provinces/provinces';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from './services';

const POLL_INTERVAL_MS = 60_000;

function subscribeToTime(onChange: () => void): () => void {
  const interval = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns the date in `province`, and renders again when it changes. */
export function useToday(province: ProvinceCode): CalendarDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTime, () => getProvinceDate(province, clock.getNow()));
}
