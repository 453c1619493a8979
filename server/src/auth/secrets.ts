import { hash, randomBytes } from 'node:crypto';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** For random secrets, which are too long to guess. Passwords need the slow hash in passwords.ts. */
export const digest = (secret: string): string => hash('sha256', secret);
