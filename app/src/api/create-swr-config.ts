import { ApiError } from '@mining-claims/core/api/api-error';
import { AppState } from 'react-native';
import type { SWRConfig } from 'swr';
import { connectionAtom, type AppStore } from '../state/services';

/** Revalidates when the app returns to the foreground or the phone reconnects. */
export function createSwrConfig(store: AppStore): Parameters<typeof SWRConfig>[0]['value'] {
  return {
    provider: () => new Map(),
    shouldRetryOnError: (error) => !(error instanceof ApiError && error.statusCode < 500),
    isOnline: () => store.get(connectionAtom).isOnline,
    isVisible: () => AppState.currentState !== 'background',
    initFocus(revalidate) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') revalidate();
      });
      return () => subscription.remove();
    },
    initReconnect: (revalidate) =>
      store.sub(connectionAtom, () => {
        if (store.get(connectionAtom).isOnline) revalidate();
      }),
  };
}
