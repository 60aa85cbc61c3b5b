import type { ChallengePurpose } from '@mining-claims/core/accounts/credentials';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { Generated } from 'kysely';

export interface UserTable {
  id: Generated<string>;
  email: string;
  passwordHash: string;
  /** Access and tile tokens carry this number. A password reset increments it, which revokes them. */
  tokenVersion: Generated<number>;
  /** Set by `grant-pro`. */
  proGrantedUntil: Date | null;
  /** The user is Pro while this is in the future: the latest of the grant and the subscriptions. */
  proExpiresAt: Date | null;
  currentProvince: ProvinceCode | null;
  createdAt: Date;
}

/** All that remains of an account that its user deleted. */
interface DeletedUserTable {
  /** No later account gets this ID. */
  id: string;
  /** The phones of these sessions are told to delete their copy of the account's data. */
  sessionIds: string[];
}

/** One signed-in phone. */
export interface SessionTable {
  id: Generated<string>;
  userId: string;
  /** The number of times that the refresh token was rotated. */
  generation: Generated<number>;
  expiresAt: Date;
}

/** A sign-in, sign-up or password reset that awaits its e-mailed code. */
export interface ChallengeTable {
  id: string;
  purpose: ChallengePurpose;
  email: string;
  /** The password that confirmation sets. Null for a sign-in. */
  passwordHash: string | null;
  /** Null when no code was sent. Such a row only hides whether `email` has an account. */
  codeHash: string | null;
  attemptCount: Generated<number>;
  expiresAt: Date;
}

interface RateLimitCounterTable {
  key: string;
  requestCount: number;
  expiresAt: Date;
}

export interface AccountTables {
  users: UserTable;
  deletedUsers: DeletedUserTable;
  sessions: SessionTable;
  challenges: ChallengeTable;
  rateLimitCounters: RateLimitCounterTable;
}
