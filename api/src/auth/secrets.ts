import { hash as digest, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** Argon2id, the library's default variant, at OWASP's recommended cost. It runs on the thread pool. */
const ARGON2_COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they encode the same accented letter.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), ARGON2_COST);
}

/** With no hash to compare, it takes as long, so that timing does not tell whether a user exists. */
export async function isPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function newCode(length: number): string {
  return String(randomInt(10 ** length)).padStart(length, '0');
}

export function fingerprint(secret: string): string {
  return digest('sha256', secret, 'base64url');
}
