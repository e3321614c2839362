import { createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

import { CODE_ALPHABET, CODE_LENGTH } from '../src/domain/relay/pairCode';

type Role = 'boat' | 'watcher';

/** A valid secret or watch token. `boatId` distinguishes two boats that were given the same code. */
export interface VerifiedCredential {
  role: Role;
  boatId: string;
  /** The verified secret or token itself. */
  credential: string;
}

export const generatePairingCode = (): string =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );

/** Credentials are signed, not stored, so any relay with the same key accepts them at any time. */
export function createCredentials(key: string) {
  function sign(code: string, role: string, boatId: string): string {
    const claim = `${role}.${boatId}`;
    return `${claim}.${createHmac('sha256', key).update(`${code}.${claim}`).digest('base64url')}`;
  }

  return {
    createSecret: (code: string) => sign(code, 'boat', randomBytes(12).toString('base64url')),
    createWatchToken: (code: string, boatId: string) => sign(code, 'watcher', boatId),

    verify(code: string, credential: string): VerifiedCredential | null {
      const [role, boatId] = credential.split('.');
      if ((role !== 'boat' && role !== 'watcher') || !boatId) return null;
      const given = Buffer.from(credential);
      const signed = Buffer.from(sign(code, role, boatId));
      const isValid = given.length === signed.length && timingSafeEqual(given, signed);
      return isValid ? { role, boatId, credential } : null;
    },
  };
}

export type Credentials = ReturnType<typeof createCredentials>;
