import type { Dependencies } from './dependencies';

/** A slow download or a long build step is cut off after this. Both resume after a restart. */
const SHUTDOWN_TIMEOUT_MS = 30_000;

/** On SIGINT or SIGTERM, lets `stop` finish the work in progress, closes the database and exits. */
export function shutDownOnSignal(
  { database, logger }: Pick<Dependencies, 'database' | 'logger'>,
  stop: () => Promise<unknown>,
): void {
  let isShuttingDown = false;
  async function shutDown(signal: NodeJS.Signals): Promise<void> {
    if (isShuttingDown) return;
    isShuttingDown = true;
    logger.info({ signal }, 'Shutting down');
    setTimeout(() => {
      logger.warn({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Exiting with work in progress');
      process.exit(0);
    }, SHUTDOWN_TIMEOUT_MS);
    await stop();
    await database.destroy();
    process.exit(0);
  }
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
}
