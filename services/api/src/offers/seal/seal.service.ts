import { X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { Refusal } from '@hiring/shared/api';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';
import { Config } from '../../config/config';
import { Database } from '../../database/database';
import { log } from '../../logging/log';
import { workerFile } from '../../paths';
import { Vault } from '../../secrets/vault';
import type * as Worker from './seal.worker';
import type { Sealing, SealKey } from './sealing';

const IDLE_MS = 15 * 60_000;
const TIME_LIMIT_MS = 60_000;

type Tasks = typeof Worker;

interface Identity {
  key: SealKey;
  certificate: X509Certificate;
}

function unusable(err: unknown): never {
  log.error({ err }, 'SEAL_CERTIFICATE must be a valid PKCS#12 file, and SEAL_PASSWORD its password');
  throw new Refusal(
    503,
    'seal_unavailable',
    "The server's sealing certificate cannot be used. Its operator must check SEAL_CERTIFICATE and SEAL_PASSWORD.",
  );
}

/** Puts the signature and the certificate page on a letter, and seals it, in a thread of its own. */
@Injectable()
export class SealService implements OnApplicationShutdown {
  private pool?: Piscina;
  private loaded?: Promise<Identity>;

  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly vault: Vault,
  ) {}

  async seal(sealing: Sealing): Promise<Uint8Array> {
    const { key } = await this.identity();
    return this.run('seal', { ...sealing, key });
  }

  async certificate(): Promise<string> {
    return (await this.identity()).certificate.toString();
  }

  async checkSupplied(): Promise<void> {
    if (this.config.settings.SEAL_CERTIFICATE) await this.identity();
  }

  /** Loads the thread, the key and the fonts while the candidate reads. */
  warmUp(): void {
    this.identity()
      .then(({ key }) => this.run('warmUp', key))
      // Signing meets the same failure, and reports it.
      .catch(() => undefined);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.loaded?.catch(() => undefined);
    await this.pool?.destroy();
  }

  private async identity(): Promise<Identity> {
    try {
      const identity = await (this.loaded ??= this.load());
      const { validTo } = identity.certificate;
      return new Date(validTo) > new Date() ? identity : unusable(new Error(`It expired on ${validTo}`));
    } catch (error) {
      // Forgotten, so that a mended or renewed file is read without a restart.
      this.loaded = undefined;
      throw error;
    }
  }

  private async load(): Promise<Identity> {
    const { SEAL_CERTIFICATE, SEAL_PASSWORD: password = '' } = this.config.settings;
    const open = async (key: SealKey): Promise<Identity> => ({
      key,
      certificate: new X509Certificate(await this.run('certificateOf', key)),
    });
    if (!SEAL_CERTIFICATE) return open(await this.ownKey());
    return readFile(SEAL_CERTIFICATE, 'base64')
      .then((pkcs12) => open({ pkcs12, password }))
      .catch(unusable);
  }

  /** Of servers that make one at the same time, all use the first that was stored. */
  private async ownKey(): Promise<SealKey> {
    const certificates = this.database.unscoped.sealCertificate;
    const where = { name: this.vault.keyName };
    if ((await certificates.count({ where })) === 0) {
      const key = await this.run('newSealKey', new URL(this.config.settings.PUBLIC_URL).hostname);
      await certificates.createMany({
        data: { ...where, content: this.vault.encrypt('seal', key) },
        skipDuplicates: true,
      });
    }
    return this.vault.decrypt('seal', (await certificates.findUniqueOrThrow({ where })).content);
  }

  private run<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    this.pool ??= new Piscina({
      filename: workerFile('seal'),
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: IDLE_MS,
    });
    return this.pool.run(input, { name, signal: AbortSignal.timeout(TIME_LIMIT_MS) });
  }
}
