import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { addYears } from 'date-fns/addYears';
import { subDays } from 'date-fns/subDays';
import forge from 'node-forge';
import type { SealKey } from './sealing';

const YEARS = 30;

/** A self-signed certificate for sealing documents, named after the server. */
export function newSealKey(host: string): SealKey {
  const pair = generateKeyPairSync('rsa', { modulusLength: 3072 });
  const privateKey = forge.pki.privateKeyFromPem(
    pair.privateKey.export({ type: 'pkcs1', format: 'pem' }).toString(),
  );
  const name = [{ name: 'commonName', value: `Hiring seal for ${host}`.slice(0, 64) }];
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.setRsaPublicKey(privateKey.n, privateKey.e);
  // The leading byte keeps the number positive.
  certificate.serialNumber = `01${randomBytes(15).toString('hex')}`;
  certificate.validity.notBefore = subDays(new Date(), 1);
  certificate.validity.notAfter = addYears(new Date(), YEARS);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([
    { name: 'basicConstraints', cA: false },
    { name: 'keyUsage', critical: true, digitalSignature: true, nonRepudiation: true },
    { name: 'subjectKeyIdentifier' },
  ]);
  certificate.sign(privateKey, forge.md.sha256.create());

  const password = randomBytes(24).toString('hex');
  const file = forge.pkcs12.toPkcs12Asn1(privateKey, certificate, password, { algorithm: 'aes256' });
  return { pkcs12: forge.util.encode64(forge.asn1.toDer(file).getBytes()), password };
}
