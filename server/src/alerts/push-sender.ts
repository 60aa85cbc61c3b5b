import type { AlertText } from '@mining-claims/core/alerts/describe-alert';
import type { PushData, PushPlatform, PushToken } from '@mining-claims/core/alerts/push';

export interface PushMessage extends AlertText {
  /** Equal for every attempt at one alert, so that a repeat replaces the earlier notification. */
  collapseId: string;
  data: PushData;
}

/** `unregistered` means that the token will never work again. */
export type PushOutcome = 'sent' | 'unregistered';

/** Sends through one push service. Rejects when a later attempt may succeed. */
export type PushTransport = (token: string, message: PushMessage) => Promise<PushOutcome>;

export interface PushSender {
  /** False when the server has no credentials for the push service of `platform`. */
  isConfigured(platform: PushPlatform): boolean;
  /** Rejects when a later attempt may succeed. */
  sendPush(recipient: PushToken, message: PushMessage): Promise<PushOutcome>;
}

/** How long APNs and FCM keep a push for a phone that has no signal: FCM's maximum of 28 days. */
export const PUSH_LIFETIME_SECONDS = 28 * 86_400;
export const PUSH_TIMEOUT_MS = 10_000;
