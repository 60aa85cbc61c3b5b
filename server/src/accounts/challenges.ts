import { randomInt, randomUUID } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  type ChallengePurpose,
  type Credentials,
} from '@mining-claims/core/accounts/credentials';
import type { Session } from '@mining-claims/core/accounts/user';
import { ApiError } from '@mining-claims/core/api/api-error';
import type { Dependencies } from '../dependencies';
import type { AccessDependencies } from './access';
import { buildCodeMail, buildExistingAccountMail, buildMissingAccountMail } from './challenge-mail';
import { createUser } from './create-user';
import {
  consumeChallenge,
  insertChallenge,
  recordChallengeAttempt,
  type ChallengeRow,
} from './credential-repository';
import type { Mail } from './mailer';
import { hashPassword, verifyPassword } from './passwords';
import { enforcePasswordRateLimits, enforceRateLimit } from './rate-limits';
import { createSession } from './sessions';
import { hashWithSecret } from './tokens';
import { findUserByEmail, replacePassword, type UserRow } from './user-repository';

type ChallengeDependencies = AccessDependencies & Pick<Dependencies, 'mailer' | 'logger'>;

const MAX_CODE_ATTEMPT_COUNT = 5;

async function sendMail({ mailer, logger }: ChallengeDependencies, mail: Mail): Promise<void> {
  try {
    await mailer.sendMail(mail);
  } catch (error) {
    logger.error(error, 'The SMTP server did not accept a message');
    throw new ApiError(503, 'mail_unavailable', 'The e-mail could not be sent');
  }
}

/** Returns the message to send in place of a code, or null when `purpose` can proceed. */
function buildRefusalMail(
  purpose: ChallengePurpose,
  email: string,
  hasAccount: boolean,
): Mail | null {
  if (purpose === 'sign-up' && hasAccount) return buildExistingAccountMail(email);
  if (purpose === 'password-reset' && !hasAccount) return buildMissingAccountMail(email);
  return null;
}

/**
 * E-mails a code and returns the challenge ID. A sign-up or reset hashes one password, stores one
 * row and sends one message whether or not `email` has an account, so that neither the response,
 * its duration nor an SMTP failure reveals which.
 */
export async function startChallenge(
  dependencies: ChallengeDependencies,
  purpose: ChallengePurpose,
  { email, password }: Credentials,
  ipAddress: string,
): Promise<string> {
  const { database, clock } = dependencies;
  const user = await findUserByEmail(database, email);
  if (purpose === 'sign-in') {
    await enforcePasswordRateLimits(dependencies, email, ipAddress);
    if (!(await verifyPassword(user?.passwordHash, password)))
      throw new ApiError(401, 'invalid_credentials', 'email and password match no account');
  }
  await enforceRateLimit(dependencies, 'mailByEmail', purpose, email);
  await enforceRateLimit(dependencies, 'dailyMailByEmail', purpose, email);

  const id = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const refusalMail = buildRefusalMail(purpose, email, user !== undefined);
  await insertChallenge(database, {
    id,
    purpose,
    email,
    passwordHash: purpose === 'sign-in' ? null : await hashPassword(password),
    codeHash: refusalMail ? null : hashWithSecret(dependencies, [id, code]),
    expiresAt: new Date(clock.getNow().getTime() + CODE_LIFETIME_MINUTES * 60_000),
  });
  await sendMail(dependencies, refusalMail ?? buildCodeMail(email, purpose, code));
  return id;
}

function applyChallenge(
  dependencies: AccessDependencies,
  { purpose, email, passwordHash }: ChallengeRow,
): Promise<UserRow | undefined> {
  const { database } = dependencies;
  if (passwordHash === null) return findUserByEmail(database, email);
  return purpose === 'sign-up'
    ? createUser(dependencies, email, passwordHash)
    : replacePassword(database, email, passwordHash);
}

function createExpiredCodeError(challengeId: string): ApiError {
  const message = `Challenge ${challengeId} is expired, used or past its attempt limit`;
  return new ApiError(400, 'code_expired', message);
}

/** Checks `code`, completes the challenge's purpose and signs the user in. */
export async function confirmChallenge(
  dependencies: AccessDependencies,
  challengeId: string,
  code: string,
): Promise<Session> {
  const { database, clock } = dependencies;
  // Counted outside the transaction below, so that a wrong code is not rolled back.
  const challenge = await recordChallengeAttempt(database, challengeId, clock.getNow());
  if (!challenge || challenge.attemptCount > MAX_CODE_ATTEMPT_COUNT)
    throw createExpiredCodeError(challengeId);
  if (challenge.codeHash !== hashWithSecret(dependencies, [challenge.id, code]))
    throw new ApiError(400, 'invalid_code', `code does not match challenge ${challengeId}`);

  return database.transaction().execute(async (transaction) => {
    const isConsumed = await consumeChallenge(transaction, challenge);
    const transactionDependencies = { ...dependencies, database: transaction };
    const user = isConsumed && (await applyChallenge(transactionDependencies, challenge));
    if (!user) throw createExpiredCodeError(challengeId);
    return createSession(transactionDependencies, user.id);
  });
}
