import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import type { Credentials } from '../bridge/bridge';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function deriveKey(secret: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
}

/** Keeps broker passwords unreadable to anyone who has only the database. */
export class PasswordVault {
  readonly #sealingKey: Buffer;
  readonly #hashingKey: Buffer;

  constructor(encryptionKey: string) {
    this.#sealingKey = deriveKey(encryptionKey, 'broker password');
    this.#hashingKey = deriveKey(encryptionKey, 'broker credentials hash');
  }

  /** The result opens only for the same account. */
  seal(accountId: string, password: string): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, this.#sealingKey, nonce).setAAD(Buffer.from(accountId));
    const text = Buffer.concat([cipher.update(password, 'utf8'), cipher.final()]);
    return Buffer.concat([nonce, cipher.getAuthTag(), text]).toString('base64');
  }

  /** Null when it was sealed under another key or for another account. */
  unseal(accountId: string, sealed: string): string | null {
    const bytes = Buffer.from(sealed, 'base64');
    const textStart = NONCE_BYTES + TAG_BYTES;
    try {
      const decipher = createDecipheriv(CIPHER, this.#sealingKey, bytes.subarray(0, NONCE_BYTES), {
        authTagLength: TAG_BYTES,
      });
      decipher.setAAD(Buffer.from(accountId)).setAuthTag(bytes.subarray(NONCE_BYTES, textStart));
      return Buffer.concat([decipher.update(bytes.subarray(textStart)), decipher.final()]).toString();
    } catch {
      return null;
    }
  }

  /** Of the credentials exactly as sent, since a change of spelling may be the correction. */
  fingerprint({ platform, server, login, password }: Credentials): string {
    return createHmac('sha256', this.#hashingKey)
      .update(JSON.stringify([platform, server, login, password]))
      .digest('base64');
  }
}
