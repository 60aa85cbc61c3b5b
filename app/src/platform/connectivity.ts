export interface ConnectionState {
  isOnline: boolean;
  /** True on mobile data. */
  isMetered: boolean;
}

export interface Connectivity {
  /** Calls `listener` with the current state and with every change. Returns the unsubscribe function. */
  subscribe(listener: (state: ConnectionState) => void): () => void;
}
