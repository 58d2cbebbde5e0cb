// What passes between the server and its sealing thread.
import type { Drawing } from '@hiring/shared/offers';
import type { SignatureBox } from '../../letters/pdf/letter-pdf';

/** A PKCS#12 file, in base64, and its password. */
export interface SealKey {
  pkcs12: string;
  password: string;
}

export interface CertificateFacts {
  companyName: string;
  signedAt: string;
  facts: [label: string, value: string][];
  letterSha256: string;
  consent: string;
  events: { at: string; what: string; who: string | null; details: string[] }[];
}

export interface Sealing {
  letter: Uint8Array;
  box: SignatureBox;
  signerName: string;
  drawing?: Drawing;
  at: Date;
  certificate: CertificateFacts;
}
