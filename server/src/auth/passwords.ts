import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';

// 16 MB and five passes: slow to guess, yet several sign-ins at once fit a small server.
const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;
/** No 0, 1, I, L, O or U, which are misread when copied by hand. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

export const hashPassword = (password: string, salt = randomBytes(16).toString('hex')): Promise<string> =>
  new Promise((resolve, reject) => {
    scrypt(password.normalize('NFKC'), salt, KEY_BYTES, COST, (error, key) =>
      error ? reject(error) : resolve(`scrypt:${salt}:${key.toString('hex')}`),
    );
  });

/** Takes as long with no stored hash as with one. */
export async function verifyPassword(password: string, stored = ''): Promise<boolean> {
  const attempt = await hashPassword(password, stored.split(':')[1]);
  return attempt.length === stored.length && timingSafeEqual(Buffer.from(attempt), Buffer.from(stored));
}

/** Five groups of four characters: 98 bits. */
export function newRecoveryCode(): string {
  const group = (): string =>
    Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
  return Array.from({ length: 5 }, group).join('-');
}
