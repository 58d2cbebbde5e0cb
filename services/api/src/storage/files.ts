import { randomUUID } from 'node:crypto';
import { API_PREFIX, found, gone } from '@hiring/shared/api';
import { Injectable } from '@nestjs/common';
import { Config } from '../config/config';
import { Database, type InCompany } from '../database/database';
import type { Db } from '../database/scope';
import { defineJob, enqueue } from '../jobs/job';
import { Jobs } from '../jobs/jobs';
import { OutsideService } from '../jobs/outside-service';
import { Vault } from '../secrets/vault';
import { openFileStore, type FileStore } from './file-store';

const LINK_MS = 5 * 60_000;
const UNCLAIMED_MS = 60 * 60_000;

const removeFiles = defineJob<{ keys: string[] }>('remove-files');

export interface Download {
  key: string;
  name: string;
  mime: string;
}

/**
 * Private files. A file is written before the transaction that refers to it, and claimed inside it,
 * so no record points to a missing file, and a file whose record was never saved is swept away.
 */
@Injectable()
export class Files {
  readonly store: FileStore;
  readonly service = new OutsideService('storage_unavailable', 'file store');

  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly vault: Vault,
    jobs: Jobs,
  ) {
    this.store = openFileStore(config.settings);
    jobs.handle(removeFiles, ({ keys }) => this.removeNow(keys));
    jobs.every('17 * * * *', 'sweep-unclaimed-files', () => this.sweep());
  }

  /** Writes the bytes and returns their key. Call it outside a transaction, and `claim` the key inside. */
  async put({ companyId }: InCompany, bytes: Uint8Array): Promise<string> {
    const key = `${companyId}/${randomUUID()}`;
    await this.database.of({ companyId }).storedFile.createMany({ data: { companyId, key } });
    await this.service.call(() => this.store.write(key, bytes));
    return key;
  }

  async claim(db: Db, ...keys: string[]): Promise<void> {
    await db.storedFile.updateMany({ where: { key: { in: keys } }, data: { claimed: true } });
  }

  async read(key: string): Promise<Buffer> {
    return found(await this.service.call(() => this.store.read(key)), 'file');
  }

  /** Removes the files once the transaction is saved. */
  async remove(db: Db, ...keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await db.storedFile.updateMany({ where: { key: { in: keys } }, data: { claimed: false } });
    await enqueue(db, removeFiles, { keys });
  }

  /** An address that gives the file to whoever holds it, for five minutes. */
  link(download: Download): { url: string } {
    const ticket = this.vault.encrypt('download', { ...download, until: Date.now() + LINK_MS });
    return { url: this.config.publicLink(`${API_PREFIX}/public/files/${ticket.toString('base64url')}`) };
  }

  readTicket(ticket: string): Download {
    try {
      const download = this.vault.decrypt<Download & { until: number }>(
        'download',
        Buffer.from(ticket, 'base64url'),
      );
      if (download.until > Date.now()) return download;
    } catch {
      // A forged ticket gets the answer of an old one.
    }
    throw gone('link_expired', 'This download link has expired. Open the file again.');
  }

  private async sweep(): Promise<void> {
    const unclaimed = await this.database.unscoped.storedFile.findMany({
      where: { claimed: false, createdAt: { lt: new Date(Date.now() - UNCLAIMED_MS) } },
      take: 5000,
    });
    // One that cannot go must not keep the others. The next sweep meets it again.
    for (const { key } of unclaimed) await this.forget(key, this.store.remove(key)).catch(() => undefined);
  }

  private async removeNow(keys: string[]): Promise<void> {
    for (const key of keys)
      await this.forget(
        key,
        this.service.call(() => this.store.remove(key)),
      );
  }

  private async forget(key: string, removal: Promise<void>): Promise<void> {
    await removal;
    await this.database.unscoped.storedFile.deleteMany({ where: { key } });
  }
}
