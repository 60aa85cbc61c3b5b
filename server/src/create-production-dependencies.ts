import { pino } from 'pino';
import { createMailer } from './accounts/mailer';
import { createPushSender } from './alerts/create-push-sender';
import { createStoreVerifiers } from './billing/create-store-verifiers';
import { createDatabase } from './database/database';
import type { Dependencies } from './dependencies';
import { exitWithError } from './exit-with-error';
import { readSettings } from './settings';
import { readSourceAccess } from './sources/source-access';

/** Builds the real services. Exits with a message when `environment` is invalid. */
export function createProductionDependencies(environment: NodeJS.ProcessEnv): Dependencies {
  // Logs go to stderr, because the CLI's stdout is its result.
  const logger = pino(pino.destination(2));
  try {
    const settings = readSettings(environment);
    return {
      settings,
      logger,
      clock: { getNow: () => new Date() },
      database: createDatabase(settings.databaseUrl, logger),
      mailer: createMailer(environment),
      pushSender: createPushSender(environment, logger),
      storeVerifiers: createStoreVerifiers(environment, logger),
      sourceAccess: readSourceAccess(environment, logger),
    };
  } catch (error) {
    exitWithError(error);
  }
}
