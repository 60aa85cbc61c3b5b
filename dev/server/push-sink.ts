import type { PushSender } from '@mining-claims/server/alerts/push-sender';

export type PushSink = PushSender;
export const createPushSink = (): PushSink => ({});
