import {
  createHash,
  createHmac,
  createSecretKey,
  type KeyObject,
  timingSafeEqual,
} from 'node:crypto';

export interface Signer {
  /** Each purpose has its own signatures, so that one kind of token never passes as another. */
  sign(purpose: string, subject: string): string;
  verify(purpose: string, subject: string, signature: string): boolean;
  sessionKey: KeyObject;
}

const SIGNATURE_LENGTH = 32;

export function createSigner(signingKey: string): Signer {
  const key = createSecretKey(signingKey, 'utf8');
  const sign = (purpose: string, subject: string): string =>
    createHmac('sha256', key)
      .update(`${purpose}\n${subject}`)
      .digest('base64url')
      .slice(0, SIGNATURE_LENGTH);
  return {
    sign,
    verify(purpose: string, subject: string, signature: string): boolean {
      const given = Buffer.from(signature);
      return (
        given.length === SIGNATURE_LENGTH &&
        timingSafeEqual(given, Buffer.from(sign(purpose, subject)))
      );
    },
    sessionKey: createSecretKey(createHmac('sha256', key).update('sessions').digest()),
  };
}

export function digest(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('base64url');
}
