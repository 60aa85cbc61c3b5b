import type { PushToken } from '@mining-claims/core/alerts/push';
import type { PermissionStatus } from './location';

/** Each `subscribe…` method returns a function that unsubscribes. */
export interface PushService {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if it has not been answered for good. */
  requestPermission(): Promise<PermissionStatus>;
  /**
   * Makes Android display the pushes of `userId` only, or none when it is null. It needs no network,
   * and holds while the app is closed. On iOS, `revokeToken` has that effect.
   */
  setRecipient(userId: string | null): Promise<void>;
  /** Registers with APNs or FCM. Without a network it rejects or stays pending. */
  getToken(): Promise<PushToken>;
  /** Clears the notifications on display and invalidates the token. Android needs a network for that. */
  revokeToken(): Promise<void>;
  subscribeToToken(listener: (token: PushToken) => void): () => void;
  /** Reports pushes that arrive while the app is in the foreground. */
  subscribeToArrivals(listener: () => void): () => void;
  /** Reports the custom data of each tapped push once, including the one that started the app. */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}
