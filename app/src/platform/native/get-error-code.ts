/** Returns the `code` that a native module gives its errors, or undefined. */
export function getErrorCode(error: unknown): unknown {
  return error instanceof Object && 'code' in error ? error.code : undefined;
}
