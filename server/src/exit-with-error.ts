import { isConnectionError } from './database/is-connection-error';
import { getErrorMessage } from './sources/source-error';

/** Prints why a process cannot start or a command failed, and exits with code 1. */
export function exitWithError(error: unknown): never {
  const context = isConnectionError(error) ? 'The database of DATABASE_URL does not answer: ' : '';
  console.error(`error: ${context}${getErrorMessage(error)}`);
  process.exit(1);
}
