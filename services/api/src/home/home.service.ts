import { TODO_KINDS, type homeSchema } from '@hiring/shared/home';
import { Injectable } from '@nestjs/common';
import type { z } from 'zod';
import { Database } from '../database/database';
import type { Db } from '../database/scope';
import type { Caller } from '../http/caller';

type Home = z.input<typeof homeSchema>;

/** One feature's share of Home. Counts of the same name add up. */
export type HomePart = Partial<Omit<Home, 'counts'>> & { counts?: Partial<Home['counts']> };

type Source = (db: Db, caller: Caller) => Promise<HomePart>;

@Injectable()
export class HomeService {
  private readonly sources: Source[] = [];

  constructor(private readonly database: Database) {}

  include(source: Source): void {
    this.sources.push(source);
  }

  async read(caller: Caller): Promise<Home> {
    const db = this.database.of(caller);
    const parts = await Promise.all(this.sources.map((source) => source(db, caller)));
    const total = (name: keyof Home['counts']): number =>
      parts.reduce((sum, { counts }) => sum + (counts?.[name] ?? 0), 0);
    return {
      counts: {
        approvals: total('approvals'),
        interviewsToday: total('interviewsToday'),
        openRequisitions: total('openRequisitions'),
        newApplicants: total('newApplicants'),
        unread: total('unread'),
      },
      todos: parts
        .flatMap(({ todos = [] }) => todos)
        .sort((a, b) => TODO_KINDS.indexOf(a.kind) - TODO_KINDS.indexOf(b.kind)),
      today: parts.flatMap(({ today = [] }) => today),
    };
  }
}
