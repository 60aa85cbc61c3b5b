import { setTimeout } from 'node:timers/promises';
import type { Clock } from '@mining-claims/core/time/clock';
import { ApnsError, Errors, Notification, type ApnsClient } from 'apns2';
import { PUSH_LIFETIME_SECONDS, PUSH_TIMEOUT_MS, type PushTransport } from '../push-sender';

/** apns2 ignores its `requestTimeout` option. */
async function rejectAfterTimeout(): Promise<never> {
  await setTimeout(PUSH_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`APNs did not answer within ${PUSH_TIMEOUT_MS} ms`);
}

export function createApnsTransport(client: ApnsClient, clock: Clock): PushTransport {
  return async (token, { title, body, collapseId, data }) => {
    const notification = new Notification(token, {
      alert: { title, body },
      sound: 'default',
      collapseId,
      expiration: new Date(clock.getNow().getTime() + PUSH_LIFETIME_SECONDS * 1000),
      // expo-notifications gives the app the payload's `body` key as `content.data`.
      data: { body: data },
    });
    try {
      await Promise.race([client.send(notification), rejectAfterTimeout()]);
      return 'sent';
    } catch (error) {
      if (!(error instanceof ApnsError)) throw error;
      if (error.statusCode === 410 || error.reason === Errors.badDeviceToken) return 'unregistered';
      // The error holds the device token, which must stay out of the log.
      // eslint-disable-next-line preserve-caught-error
      throw new Error(`APNs answered ${error.statusCode} ${error.reason}`);
    }
  };
}
