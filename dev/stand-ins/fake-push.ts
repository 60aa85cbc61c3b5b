import type { PushService } from '@mining-claims/app/src/platform/push';

export type FakePush = PushService;
export const createFakePush: () => FakePush = () => ({});
