/** A source cannot be read whole. The message names the cause for the operator. */
export class SourceError extends Error {}

/** A failure that the same request may not meet again: a timeout, an outage or a cut reply. */
export class TransientSourceError extends SourceError {
  /** The wait that the server asked for. */
  retryAfterMilliseconds: number | null = null;
}

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // fetch reports every network failure as "fetch failed", with the reason in `cause`.
  return error instanceof TypeError && error.cause ? getErrorMessage(error.cause) : error.message;
}

/** The download differs from the service's own count, so it may be truncated. */
export class RowCountMismatchError extends SourceError {
  constructor(receivedCount: number, expectedCount: number) {
    super(`Received ${receivedCount} rows, but the service counts ${expectedCount}`);
  }
}

/** The source can be read, but its fields or values are not the expected ones. */
export class SourceMismatchError extends SourceError {}
