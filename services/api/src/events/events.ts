import { Injectable } from '@nestjs/common';
import type { Db } from '../database/scope';
import type { DomainEvents } from './domain-events';

type Listener<Name extends keyof DomainEvents> = (db: Db, event: DomainEvents[Name]) => Promise<unknown>;

/** Lets features answer each other's changes without importing each other. */
@Injectable()
export class Events {
  private readonly listeners: { [Name in keyof DomainEvents]?: Listener<Name>[] } = {};

  on<Name extends keyof DomainEvents>(name: Name, listener: Listener<Name>): void {
    ((this.listeners[name] ??= []) as Listener<Name>[]).push(listener);
  }

  /** Listeners run in turn inside the caller's transaction, so one that throws undoes the whole action. */
  async emit<Name extends keyof DomainEvents>(db: Db, name: Name, event: DomainEvents[Name]): Promise<void> {
    for (const listener of this.listeners[name] ?? []) await listener(db, event);
  }
}
