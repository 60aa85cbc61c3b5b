import type { Clock } from '@mining-claims/core/time/clock';
import type { Logger } from 'pino';
import type { Mailer } from './accounts/mailer';
import type { PushSender } from './alerts/push-sender';
import type { StoreVerifiers } from './billing/store-verifier';
import type { Database } from './database/database';
import type { Settings } from './settings';
import type { SourceAccess } from './sources/source-access';

/** What an entry point passes to the API, the worker and the CLI. Features `Pick` what they use. */
export interface Dependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  settings: Settings;
  mailer: Mailer;
  pushSender: PushSender;
  storeVerifiers: StoreVerifiers;
  sourceAccess: SourceAccess;
}
