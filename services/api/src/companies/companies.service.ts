import { randomBytes } from 'node:crypto';
import type { NewCompany } from '@hiring/shared/accounts';
import { gone } from '@hiring/shared/api';
import { fold } from '@hiring/shared/format';
import { Injectable } from '@nestjs/common';
import { v7 as uuid } from 'uuid';
import { hashPassword } from '../auth/passwords';
import { Config } from '../config/config';
import { Database, type UnscopedDb } from '../database/database';
import { Events } from '../events/events';
import type { Company } from '../generated/client';
import { hashToken } from '../secrets/tokens';
import { Vault } from '../secrets/vault';

export interface CreatedCompany {
  company: Company;
  userId: string;
  /** The admin already had a password, which was kept. */
  keptPassword: boolean;
}

const setupIsOver = (): Error => gone('link_expired', 'This set-up link is wrong or was already used.');

function slugOf(name: string): string {
  return (fold(name).match(/[a-z0-9]+/g) ?? ['company']).join('-').slice(0, 48).replace(/-$/, '');
}

@Injectable()
export class CompaniesService {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly events: Events,
    private readonly vault: Vault,
  ) {}

  async needsSetup(): Promise<boolean> {
    return !(await this.database.unscoped.company.findFirst({ select: { id: true } }));
  }

  /** It works only while there is no company, which makes it one-time. */
  get setupLink(): string {
    return this.config.appLink(`/setup/${this.setupToken}`);
  }

  async setUp(token: string, details: NewCompany): Promise<CreatedCompany> {
    if (hashToken(token) !== hashToken(this.setupToken)) throw setupIsOver();
    return this.create(details, { onlyIfFirst: true });
  }

  async create(details: NewCompany, { onlyIfFirst = false } = {}): Promise<CreatedCompany> {
    const { adminName, adminEmail: email, password, name, timeZone, currency, locale } = details;
    const passwordHash = await hashPassword(password);
    const companyId = uuid();
    return this.database.transaction({ companyId }, async (db) => {
      // Creations take turns, so the checks below see every earlier one.
      await (db as unknown as UnscopedDb).$executeRaw`SELECT pg_advisory_xact_lock(hashtext('new company'))`;
      const others = this.database.unscoped.company;
      if (onlyIfFirst && (await others.count()) > 0) throw setupIsOver();

      const taken = await others.findUnique({ where: { slug: slugOf(name) } });
      const slug = taken ? `${taken.slug}-${randomBytes(3).toString('hex')}` : slugOf(name);
      const company = await db.company.create({ data: { name, slug, timeZone, currency, locale } });
      const user = await db.user.upsert({ where: { email }, create: { email }, update: {} });
      if (!user.passwordHash) await db.user.update({ where: { email }, data: { passwordHash } });
      const admin = await db.member.create({
        data: { companyId, userId: user.id, name: adminName, email, role: 'admin' },
      });
      await this.events.emit(db, 'companyCreated', { adminId: admin.id });
      return { company, userId: user.id, keptPassword: Boolean(user.passwordHash) };
    });
  }

  private get setupToken(): string {
    return this.vault.digest('setup', 'first company');
  }
}
