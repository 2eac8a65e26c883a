import { invalid } from '@family-care/domain';
import { dictionary } from '@zxcvbn-ts/language-common';
import bcrypt from 'bcrypt';
import { createHmac } from 'node:crypto';

const COST = 10;
const common = new Set(dictionary['passwords-common']);

/** Checked when there is no hash, so that the answer takes as long. */
const NO_PASSWORD = `${bcrypt.genSaltSync(COST)}${'.'.repeat(31)}`;

/**
 * bcrypt reads only 72 bytes, so it is given a digest of them all. Keyboards
 * differ in how they encode an accent, hence the normal form.
 */
function digest(password: string): string {
  return createHmac('sha256', 'family-care password')
    .update(password.normalize('NFKC'))
    .digest('base64');
}

function isCommon(password: string): boolean {
  return (
    common.has(password.trim().toLowerCase()) ||
    /^(.{1,3})\1+$/su.test(password)
  );
}

/** Hashes a password that someone chose, or refuses a common one under `field`. */
export async function hashNewPassword({
  password,
  field,
}: {
  password: string;
  field: string;
}): Promise<string> {
  if (isCommon(password)) {
    throw invalid(field, 'commonPassword', {
      en: 'This password is too easy to guess. Try a few unrelated words.',
      es: 'Esta contraseña es muy fácil de adivinar. Prueba con varias palabras sin relación.',
    });
  }
  return bcrypt.hash(digest(password), COST);
}

export function matchesPassword({
  password,
  hash,
}: {
  password: string;
  hash?: string | null;
}): Promise<boolean> {
  return bcrypt.compare(digest(password), hash ?? NO_PASSWORD);
}
