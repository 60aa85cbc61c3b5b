import type { PermissionStatus } from '@mining-claims/app/src/platform/location';
import type { PushService } from '@mining-claims/app/src/platform/push';
import type { PushToken } from '@mining-claims/core/alerts/push';

export interface FakePush extends PushService {
  /** A request turns `undetermined` into `granted`. */
  permission: PermissionStatus;
  /** `revokeToken` leaves it valid, as on an Android phone without a network. */
  token: PushToken;
  /** The user whose pushes the phone displays. */
  recipientId: string | null;
  rotateToken(): void;
  /** Plays a push that arrives while the app is open. */
  receivePush(): void;
  /** Plays a tap on a push. While the app is closed, the tap is kept for its next start. */
  tapPush(data: unknown): void;
}

function generateToken(): PushToken {
  const digits = Array.from({ length: 64 }, () => Math.floor(Math.random() * 16).toString(16));
  return { platform: 'ios', token: digits.join('') };
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function createFakePush(): FakePush {
  const tokenListeners = new Set<(token: PushToken) => void>();
  const arrivalListeners = new Set<() => void>();
  const tapListeners = new Set<(data: unknown) => void>();
  const unreportedTaps: unknown[] = [];
  const push: FakePush = {
    permission: 'undetermined',
    token: generateToken(),
    recipientId: null,
    rotateToken() {
      push.token = generateToken();
      for (const listener of tokenListeners) listener(push.token);
    },
    receivePush() {
      for (const listener of arrivalListeners) listener();
    },
    tapPush(data) {
      if (tapListeners.size === 0) unreportedTaps.push(data);
      for (const listener of tapListeners) listener(data);
    },
    getPermission: async () => push.permission,
    async requestPermission() {
      if (push.permission === 'undetermined') push.permission = 'granted';
      return push.permission;
    },
    async setRecipient(userId) {
      push.recipientId = userId;
    },
    getToken: async () => push.token,
    async revokeToken() {
      unreportedTaps.length = 0;
    },
    subscribeToToken: (listener) => addListener(tokenListeners, listener),
    subscribeToArrivals: (listener) => addListener(arrivalListeners, listener),
    subscribeToTaps(listener) {
      for (const data of unreportedTaps.splice(0)) listener(data);
      return addListener(tapListeners, listener);
    },
  };
  return push;
}
