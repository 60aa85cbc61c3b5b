import type { Logger } from 'pino';
import type { StoreVerifiers } from './store-verifier';

export const createStoreVerifiers: (
  environment: NodeJS.ProcessEnv,
  logger: Logger,
) => StoreVerifiers = () => ({});
