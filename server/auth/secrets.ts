import { hash, randomBytes, randomInt } from 'node:crypto';

export function createSessionToken(): string {
  return randomBytes(32).toString('base64url');
}

export function createSixDigitCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function calculateHash(content: string | Buffer): string {
  return hash('sha256', content, 'base64url');
}
