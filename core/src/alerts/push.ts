import { z } from 'zod';
import { provinceCodeSchema } from '../provinces/province-config';
import { calendarDateSchema } from '../time/calendar-date';

export const ALERT_CHANNEL_ID_PREFIX = 'alerts-';

/** Each user has an Android notification channel, so that a phone can mute one user's pushes. */
export function getAlertChannelId(userId: string): string {
  return `${ALERT_CHANNEL_ID_PREFIX}${userId}`;
}

/** A raw APNs device token or FCM registration token. */
export const pushTokenSchema = z.discriminatedUnion('platform', [
  z.object({ platform: z.literal('ios'), token: z.string().regex(/^[0-9a-f]{32,400}$/i) }),
  z.object({ platform: z.literal('android'), token: z.string().regex(/^[!-~]{32,2000}$/) }),
]);
export type PushToken = z.infer<typeof pushTokenSchema>;
export type PushPlatform = PushToken['platform'];

/** What the app opens for an alert. */
const alertTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('claim'), province: provinceCodeSchema, tenureId: z.string() }),
  z.object({ type: z.literal('claims'), province: provinceCodeSchema, alertId: z.int() }),
  z.object({
    type: z.literal('ledger'),
    province: provinceCodeSchema,
    areaWatchId: z.uuid(),
    lapsedAt: calendarDateSchema,
  }),
  z.object({ type: z.literal('watches') }),
]);
export type AlertTarget = z.infer<typeof alertTargetSchema>;

/** The custom data of a push. */
export const pushDataSchema = z.object({ userId: z.uuid(), target: alertTargetSchema });
export type PushData = z.infer<typeof pushDataSchema>;
