import type { ConnectionState, Connectivity } from '@mining-claims/app/src/platform/connectivity';

export interface FakeConnectivity extends Connectivity {
  state: ConnectionState;
  update(change: Partial<ConnectionState>): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(state: ConnectionState) => void>();
  const connectivity: FakeConnectivity = {
    state: { isOnline: true, isMetered: false },
    update(change) {
      connectivity.state = { ...connectivity.state, ...change };
      for (const listener of listeners) listener(connectivity.state);
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(connectivity.state);
      return () => listeners.delete(listener);
    },
  };
  return connectivity;
}
