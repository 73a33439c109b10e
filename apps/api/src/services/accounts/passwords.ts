import { hash, verify } from '@node-rs/argon2';

// Phones compose accented letters in different ways.
const normalised = (password: string): string => password.normalize('NFKC');

/** Argon2id, at the library's default cost of 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(normalised(password));

/** With no stored hash it does the same work, so that the time taken does not say who has an account. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalised(password));
  await hashPassword(password);
  return false;
}
