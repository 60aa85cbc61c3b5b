import { hash, verify } from '@node-rs/argon2';

/** The library's defaults are Argon2id with 19 MiB, two passes and a random salt. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes as long without a `passwordHash`, so that the duration does not reveal an unknown address. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
