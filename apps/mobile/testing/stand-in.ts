import { can, type Role } from '@hiring/shared/access';
import {
  authApi,
  LOCKOUT_MESSAGES,
  memberApi,
  serverApi,
  type Company,
  type Lockout,
  type Member,
} from '@hiring/shared/accounts';
import { forbidden, notFound, Refusal, UNREACHABLE, validated } from '@hiring/shared/api';
import type { AnyInput, Api, Endpoint, Page, ParsedInputOf } from '@hiring/shared/api';
import type { Connection } from '@hiring/shared/client';
import { randomUUID } from 'expo-crypto';
import type { z } from 'zod';

export const PASSWORD = 'a long test password';

type Handler<E extends Endpoint> = (
  call: ParsedInputOf<E> & { caller: Member },
) => E extends { reply: infer Reply extends z.ZodType } ? z.input<Reply> : unknown;

export const onePage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

const lockedOut = (reason: Lockout): Refusal =>
  new Refusal(403, reason, LOCKOUT_MESSAGES[reason], { reason });

/**
 * The server, in memory. It checks roles, requests and replies against the shared endpoints as the real one does.
 * It knows accounts; each feature's tests add that feature's handlers.
 */
export class StandIn {
  reachable = true;
  readonly calls: { endpoint: Endpoint; input: AnyInput }[] = [];
  readonly members: Member[] = [];
  readonly company: Company = {
    id: randomUUID(),
    name: 'Example Works',
    slug: 'example-works',
    status: 'active',
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
    locale: 'en-GB',
    planYearStartMonth: 1,
    createdAt: new Date().toISOString(),
  };
  readonly admin = this.addMember('Ada Admin', 'admin');
  readonly recruiter = this.addMember('Rita Recruiter', 'recruiter');
  readonly manager = this.addMember('Max Manager', 'hiring_manager');
  private readonly handlers = new Map<Endpoint, (call: never) => unknown>();

  constructor() {
    const { company } = this;
    this.on(serverApi.health, () => ({ status: 'ok' as const }));
    this.on(serverApi.about, () => ({ needsSetup: false, mailIsSetUp: true, demo: false }));
    this.on(authApi.me, ({ caller }) => ({ member: caller, company }));
    this.on(authApi.logout, () => undefined);
    this.on(memberApi.list, () => onePage(this.members));
    this.on(authApi.login, ({ body }) => {
      const member = this.members.find(({ email }) => email === body.email);
      if (!member || body.password !== PASSWORD)
        throw new Refusal(401, 'wrong_credentials', 'That email or password is wrong.');
      return { token: member.id, member: this.callerFor(member.id), company };
    });
  }

  addMember(name: string, role: Role): Member {
    const email = `${name.toLowerCase().replace(/\W+/g, '.')}@example.com`;
    const { id: companyId, createdAt: joinedAt } = this.company;
    const member = {
      id: randomUUID(),
      companyId,
      userId: randomUUID(),
      name,
      email,
      role,
      active: true,
      timeZone: null,
      locale: null,
      joinedAt,
    };
    this.members.push(member);
    return member;
  }

  on<E extends Endpoint>(endpoint: E, handler: Handler<E>): this {
    this.handlers.set(endpoint, handler);
    return this;
  }

  /** The inputs of every call to an endpoint so far. */
  callsTo(endpoint: Endpoint): AnyInput[] {
    return this.calls.flatMap((call) => (call.endpoint === endpoint ? call.input : []));
  }

  /** A member's token is their id. */
  connect = ({ token }: Connection): Api =>
    ({
      call: async (endpoint: Endpoint, input: AnyInput = {}) => this.answer(endpoint, input, token),
    }) as Api;

  private answer(endpoint: Endpoint, input: AnyInput, token: Connection['token']): unknown {
    if (!this.reachable)
      throw new Refusal(
        UNREACHABLE,
        'unreachable',
        'The server cannot be reached. Check your connection and try again.',
      );
    this.calls.push({ endpoint, input });
    const caller = endpoint.public ? undefined : this.callerFor(token);
    if (caller && endpoint.needs && !can(caller, endpoint.needs)) throw forbidden();
    const handler = this.handlers.get(endpoint);
    if (!handler) throw notFound(`handler for ${endpoint.method} ${endpoint.path}`);
    const sent = Object.fromEntries(
      Object.entries(input.query ?? {}).filter(([, value]) => (value ?? '') !== ''),
    );
    const query = endpoint.query && validated(endpoint.query, sent);
    const body = endpoint.body && validated(endpoint.body, JSON.parse(JSON.stringify(input.body ?? {})));
    const reply = handler({ params: input.params, query, body, caller } as never);
    return endpoint.reply?.parse(reply);
  }

  private callerFor(token: Connection['token']): Member {
    const member = this.members.find(({ id }) => id === token);
    if (!member) throw new Refusal(401, 'signed_out', 'Sign in to continue.');
    if (!member.active) throw lockedOut('no_active_membership');
    if (this.company.status !== 'active') throw lockedOut('company_suspended');
    return member;
  }
}
