/** SQLSTATE class 08, too_many_connections, and the three states of a server that stops or starts. */
const CONNECTION_SQLSTATE = /^(08...|53300|57P0[123])$/;
const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
/** pg and pg-pool give these errors no code or class. */
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** True when a query failed because the database could not be reached, so a later one may succeed. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', syscall = '', message } = error as NodeJS.ErrnoException;
  return (
    CONNECTION_SQLSTATE.test(code) ||
    SOCKET_ERROR_CODES.includes(code) ||
    ['connect', 'getaddrinfo'].includes(syscall) ||
    DRIVER_MESSAGE.test(message)
  );
}
