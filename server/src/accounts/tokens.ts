import { createHmac } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';

export type TokenDependencies = Pick<Dependencies, 'clock' | 'settings'>;

/** The JWT audience. A token of one scope is refused in the others. */
export type TokenScope = 'api' | 'tiles' | 'refresh';

const claimsSchema = z.object({ sub: z.uuid(), version: z.int() });

export interface TokenClaims {
  /** A user ID, or a session ID in a refresh token. */
  subject: string;
  /** `users.token_version`, or `sessions.generation` in a refresh token. */
  version: number;
}

export function signToken(
  { settings }: TokenDependencies,
  scope: TokenScope,
  { subject, version }: TokenClaims,
  expiresAt: Date,
): Promise<string> {
  return new SignJWT({ version })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(scope)
    .setSubject(subject)
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(settings.tokenSecret));
}

/** Returns null when `token` is malformed, forged, expired or outside `scopes`. */
export async function verifyToken(
  { clock, settings }: TokenDependencies,
  token: string,
  scopes: TokenScope[],
): Promise<TokenClaims | null> {
  try {
    const { payload } = await jwtVerify(token, Buffer.from(settings.tokenSecret), {
      algorithms: ['HS256'],
      audience: scopes,
      currentDate: clock.getNow(),
    });
    const { sub, version } = claimsSchema.parse(payload);
    return { subject: sub, version };
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

/** A keyed hash, so that a copy of the database cannot be searched for a code or an address. */
export function hashWithSecret({ settings }: TokenDependencies, parts: string[]): string {
  return createHmac('sha256', settings.tokenSecret).update(JSON.stringify(parts)).digest('hex');
}
