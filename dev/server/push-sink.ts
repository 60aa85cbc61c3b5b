import type { PushToken } from '@mining-claims/core/alerts/push';
import type { PushMessage, PushSender } from '@mining-claims/server/alerts/push-sender';

export type SentPush = PushMessage & PushToken;

/** Stands in for APNs and FCM. */
export interface PushSink extends PushSender {
  sentPushes: SentPush[];
  /** A push to one of these is answered as it is after the app was uninstalled. */
  unregisteredTokens: Set<string>;
  /** A push to one of these fails, as in an outage. */
  failingTokens: Set<string>;
}

export function formatPush({ platform, token, title, body }: SentPush): string {
  return `Push to ${platform} ${token.slice(0, 8)}: ${title}\n  ${body}`;
}

/** `print` receives the text of each push that is sent. */
export function createPushSink(print?: (text: string) => void): PushSink {
  const sink: PushSink = {
    sentPushes: [],
    unregisteredTokens: new Set(),
    failingTokens: new Set(),
    isConfigured: () => true,
    async sendPush(recipient, message) {
      if (sink.failingTokens.has(recipient.token)) throw new Error('The push service answered 503');
      if (sink.unregisteredTokens.has(recipient.token)) return 'unregistered';
      const push = { ...recipient, ...message };
      sink.sentPushes.push(push);
      print?.(formatPush(push));
      return 'sent';
    },
  };
  return sink;
}
