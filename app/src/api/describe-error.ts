import { ApiError } from '@mining-claims/core/api/api-error';
import { NetworkError } from './api-client';

const MESSAGES_BY_STATUS: Record<number, string> = {
  401: 'Sign in to continue.',
  403: 'This needs Pro.',
  404: 'This record is no longer in the data.',
  429: 'Too many tries. Wait a minute and try again.',
};

/** Returns the cause of `error` in the user's words. `messagesByCode` covers a feature's own error codes. */
export function describeError(error: unknown, messagesByCode: Record<string, string> = {}): string {
  if (error instanceof NetworkError)
    return 'Can’t reach the server. Check your signal and try again.';
  if (error instanceof ApiError) {
    return (
      messagesByCode[error.code] ??
      MESSAGES_BY_STATUS[error.statusCode] ??
      'The server had a problem. Try again in a moment.'
    );
  }
  return 'Something went wrong on this phone. Try again.';
}
