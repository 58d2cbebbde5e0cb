import { notFound, Refusal } from '@hiring/shared/api';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { addDays } from 'date-fns/addDays';
import { Database } from '../database/database';
import type { Company, Member } from '../generated/client';
import type { Caller } from '../http/caller';
import { Jobs } from '../jobs/jobs';
import { lockedOut, signedOut } from './lockout';

const SESSION_DAYS = 30;

export interface OpenedSession {
  token: string;
  member: Member;
  company: Company;
}

export interface SessionClaims {
  jti: string;
}

type CallerRow = Caller & { active: boolean; status: Company['status'] };

// Runs before every call, so it is one prepared statement.
const CALLER = {
  name: 'caller',
  text: `SELECT m.id, m."companyId", m.role, m.name, m.email, m.active, s."userId", s.id AS "sessionId", c.status,
           coalesce(m."timeZone", c."timeZone") AS "timeZone", coalesce(m.locale, c.locale) AS locale,
           json_build_object('name', c.name, 'slug', c.slug, 'timeZone', c."timeZone", 'currency', c.currency,
             'locale', c.locale, 'planYearStartMonth', c."planYearStartMonth") AS company
         FROM "Session" s JOIN "Member" m ON m.id = s."memberId" JOIN "Company" c ON c.id = m."companyId"
         WHERE s.id = $1 AND s."expiresAt" > now()`,
};

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: Database,
    private readonly jwt: JwtService,
    jobs: Jobs,
  ) {
    jobs.every('23 3 * * *', 'prune-sessions', async () => {
      const where = { expiresAt: { lt: new Date() } };
      await database.unscoped.session.deleteMany({ where });
      await database.unscoped.accountToken.deleteMany({ where });
    });
  }

  /** Opens the active membership that the user used last, or the one named. */
  async open(
    userId: string,
    only: Partial<Pick<Member, 'id' | 'companyId' | 'trustsPassword'>> = {},
    { confined = false } = {},
  ): Promise<OpenedSession> {
    const memberships = await this.memberships(userId, only);
    const chosen = memberships.find(({ company }) => company.status === 'active');
    if (!chosen) throw lockedOut(memberships.length ? 'company_suspended' : 'no_active_membership');

    const now = new Date();
    const { member: members, session: sessions } = this.database.unscoped;
    const [member, session] = await this.database.unscoped.$transaction([
      members.update({
        where: { id: chosen.id },
        data: { lastUsedAt: now, joinedAt: chosen.joinedAt ?? now },
      }),
      sessions.create({
        data: { userId, memberId: chosen.id, confined, expiresAt: addDays(now, SESSION_DAYS) },
      }),
    ]);
    return { token: this.jwt.sign({ jti: session.id }), member, company: chosen.company };
  }

  /** For someone who knows the password. That is the whole account's only if every membership trusts it. */
  async openByPassword(userId: string, only: { id?: string } = {}): Promise<OpenedSession> {
    const confined =
      (await this.database.unscoped.member.count({ where: { userId, trustsPassword: false } })) > 0;
    return this.open(userId, { ...only, trustsPassword: true }, { confined });
  }

  async requireWholeAccount(caller: Caller): Promise<void> {
    if (!(await this.isConfined(caller))) return;
    throw new Refusal(
      403,
      'session_confined',
      'Your invitation opened this company only. Sign out and sign in again. If you still see this, use “Forgot password?” there.',
    );
  }

  /** Role, membership and company status are read afresh, so a change takes effect at once. */
  async caller({ jti }: SessionClaims): Promise<Caller> {
    const [caller] = (await this.database.pool.query<CallerRow>({ ...CALLER, values: [jti] })).rows;
    if (!caller) throw signedOut();
    if (!caller.active) throw lockedOut('no_active_membership');
    if (caller.status !== 'active') throw lockedOut('company_suspended');
    return caller;
  }

  /** Works for a member who is locked out too, and is silent about a token that is no session. */
  async end(token: string): Promise<void> {
    const claims = await this.jwt.verifyAsync<SessionClaims>(token).catch(() => undefined);
    if (claims) await this.database.unscoped.session.deleteMany({ where: { id: claims.jti } });
  }

  async companies(caller: Caller): Promise<{ id: string; name: string; role: Member['role'] }[]> {
    const only = (await this.isConfined(caller)) ? { id: caller.id } : {};
    const memberships = await this.memberships(caller.userId, only);
    return memberships.flatMap(({ company, role }) =>
      company.status === 'active' ? { ...company, role } : [],
    );
  }

  async switchCompany(caller: Caller, companyId: string): Promise<OpenedSession> {
    await this.requireWholeAccount(caller);
    if (!(await this.companies(caller)).some(({ id }) => id === companyId)) throw notFound('company');
    const session = await this.open(caller.userId, { companyId });
    await this.database.unscoped.session.deleteMany({ where: { id: caller.sessionId } });
    return session;
  }

  private async isConfined({ sessionId }: Caller): Promise<boolean> {
    return (await this.database.unscoped.session.count({ where: { id: sessionId, confined: false } })) === 0;
  }

  private memberships(userId: string, only: object): Promise<(Member & { company: Company })[]> {
    return this.database.unscoped.member.findMany({
      where: { ...only, userId, active: true },
      orderBy: [{ lastUsedAt: { sort: 'desc', nulls: 'last' } }, { id: 'asc' }],
      include: { company: true },
    });
  }
}
