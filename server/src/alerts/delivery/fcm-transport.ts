import { getAlertChannelId } from '@mining-claims/core/alerts/push';
import type { AuthClient } from 'google-auth-library';
import { z } from 'zod';
import { PUSH_LIFETIME_SECONDS, PUSH_TIMEOUT_MS, type PushTransport } from '../push-sender';

const errorBodySchema = z.object({
  error: z.object({
    message: z.string().optional(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

/** `sendUrl` is the project's `messages:send` method of FCM HTTP v1. */
export function createFcmTransport(authClient: AuthClient, sendUrl: string): PushTransport {
  return async (token, { title, body, collapseId, data }) => {
    const response = await authClient.request({
      url: sendUrl,
      method: 'POST',
      timeout: PUSH_TIMEOUT_MS,
      validateStatus: () => true,
      data: {
        message: {
          token,
          android: { priority: 'HIGH', ttl: `${PUSH_LIFETIME_SECONDS}s` },
          // FCM keeps only the last notification message for a phone without a signal, but up to
          // 100 data messages. expo-notifications displays one with these keys, and `tag` is the
          // notification's ID.
          data: {
            title,
            message: body,
            body: JSON.stringify(data),
            channelId: getAlertChannelId(data.userId),
            tag: collapseId,
          },
        },
      },
    });
    if (response.status === 200) return 'sent';
    const error = errorBodySchema.safeParse(response.data).data?.error;
    if (error?.details.some(({ errorCode }) => errorCode === 'UNREGISTERED')) return 'unregistered';
    throw new Error(`FCM answered ${response.status} ${error?.message ?? response.statusText}`);
  };
}
