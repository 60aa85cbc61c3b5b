import type { Dependencies } from './dependencies';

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
    await stop();
    await database.destroy();
    process.exit(0);
  }
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
}
