import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Config } from '../config/config';

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Everything that depends on SECRET_KEY. Each purpose gets a key of its own. */
@Injectable()
export class Vault {
  constructor(private readonly config: Config) {}

  key(purpose: string): Buffer {
    return createHmac('sha256', this.config.settings.SECRET_KEY).update(purpose).digest();
  }

  /** A keyed hash, for values too guessable for a plain one, such as six-digit codes and addresses. */
  digest(purpose: string, value: string): string {
    return createHmac('sha256', this.key(purpose)).update(value).digest('base64url');
  }

  /** Tells this key from any other, without giving it away. */
  get keyName(): string {
    return this.digest('seal', 'name');
  }

  encrypt(purpose: string, value: unknown): Buffer<ArrayBuffer> {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv('aes-256-gcm', this.key(purpose), iv);
    return Buffer.concat([iv, cipher.update(JSON.stringify(value)), cipher.final(), cipher.getAuthTag()]);
  }

  /** Throws if the bytes were changed, or were encrypted for another purpose or under another key. */
  decrypt<Value>(purpose: string, sealed: Uint8Array): Value {
    const iv = sealed.subarray(0, IV_BYTES);
    const decipher = createDecipheriv('aes-256-gcm', this.key(purpose), iv, { authTagLength: TAG_BYTES });
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    const plain = Buffer.concat([decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]);
    return JSON.parse(plain.toString()) as Value;
  }
}
