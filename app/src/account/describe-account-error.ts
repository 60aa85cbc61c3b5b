import { describeError } from '../api/describe-error';

const MESSAGES_BY_CODE = {
  invalid_credentials: 'That email and password don’t match. Check both and try again.',
  invalid_code: 'That code isn’t right. Use the one in the newest email.',
  code_expired: 'That code has expired or was tried too often. Send a new one.',
  mail_unavailable: 'We couldn’t send the email. Check the address, or try again in a few minutes.',
  rate_limited: 'Too many tries. For your security, wait 15 minutes or more and try again.',
  wrong_password: 'That password isn’t right.',
};

export function describeAccountError(error: unknown): string {
  return describeError(error, MESSAGES_BY_CODE);
}
