import type { Logger } from 'pino';
import type { PushSender } from './push-sender';

export const createPushSender: (
  environment: NodeJS.ProcessEnv,
  logger: Logger,
) => PushSender = () => ({});
