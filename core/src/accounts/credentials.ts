import { z } from 'zod';

// The forms and the server share these schemas, so their messages are user text.

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address.')
  .max(254, 'That address is too long.')
  .regex(z.regexes.email, 'Enter an address like name@example.com.');

/** NFKC, because keyboards encode one accented letter in different ways. */
const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`)
  .normalize('NFKC');

export const currentPasswordSchema = z.object({
  password: passwordSchema.min(1, 'Enter your password.'),
});

const newCredentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(
    MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  ),
});
export type Credentials = z.infer<typeof newCredentialsSchema>;

/** Each purpose starts with `POST /auth/<purpose>` and ends with the e-mailed code. */
export const CHALLENGE_PURPOSES = ['sign-in', 'sign-up', 'password-reset'] as const;
export type ChallengePurpose = (typeof CHALLENGE_PURPOSES)[number];

export const CREDENTIALS_SCHEMAS: Record<ChallengePurpose, typeof newCredentialsSchema> = {
  'sign-in': currentPasswordSchema.extend({ email: emailSchema }),
  'sign-up': newCredentialsSchema,
  'password-reset': newCredentialsSchema,
};

export const challengeSchema = z.object({ challengeId: z.uuid() });

export const codeSchema = z
  .string()
  .max(100)
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits from the email.`);
