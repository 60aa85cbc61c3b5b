import {
  CODE_LIFETIME_MINUTES,
  type ChallengePurpose,
} from '@mining-claims/core/accounts/credentials';
import type { Mail } from './mailer';

const ACTIONS: Record<ChallengePurpose, string> = {
  'sign-in': 'sign in',
  'sign-up': 'create your account',
  'password-reset': 'set your new password',
};

const IGNORE_ADVICE = 'If you didn’t ask for this, you can ignore this email.';
const PASSWORD_ADVICE = 'If this wasn’t you, someone has your password. Reset it in the app.';

export function buildCodeMail(to: string, purpose: ChallengePurpose, code: string): Mail {
  return {
    to,
    subject: `${code} is your Mining Claims Map code`,
    text: [
      `Enter this code in Mining Claims Map to ${ACTIONS[purpose]}:`,
      code,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone.`,
      purpose === 'sign-in' ? PASSWORD_ADVICE : IGNORE_ADVICE,
    ].join('\n\n'),
  };
}

export function buildExistingAccountMail(to: string): Mail {
  return {
    to,
    subject: 'You already have a Mining Claims Map account',
    text: `This address already has an account. Choose “Sign in” in the app, or “Forgot password?” to set a new password.\n\n${IGNORE_ADVICE}`,
  };
}

export function buildMissingAccountMail(to: string): Mail {
  return {
    to,
    subject: 'This address has no Mining Claims Map account',
    text: `There is no password to reset for this address. Try another address of yours, or choose “Create account” in the app.\n\n${IGNORE_ADVICE}`,
  };
}
