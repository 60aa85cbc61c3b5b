import type { PushService } from '../push';

export const createNativePushService = (): PushService => ({});
