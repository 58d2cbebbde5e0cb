import bcrypt from 'bcrypt';

const COST = 11;

/** Compared against where there is no password, so that an unknown address takes as long as a known one. */
const DECOY = `${bcrypt.genSaltSync(COST)}${'.'.repeat(31)}`;

export function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(password.normalize(), COST);
}

export function isPassword(password: string, hash: string | null | undefined): Promise<boolean> {
  return bcrypt.compare(password.normalize(), hash ?? DECOY);
}
