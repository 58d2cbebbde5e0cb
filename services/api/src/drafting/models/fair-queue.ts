import { ModelError, type Listening } from './language-model';

type Ticket = Pick<Listening, 'asker' | 'signal' | 'onQueued'>;
type Waiting = Ticket & { start: () => void };

const MAX_WAITING = 20;
const MAX_WAITING_EACH = 3;

/** One task at a time. Companies take turns, and so do the members of each, so nobody's backlog starves another. */
export class FairQueue {
  private waiting: Waiting[] = [];
  private busy = false;
  /** When each company and member was last served, as a count of turns. */
  private readonly served = new Map<string, number>();
  private turns = 0;

  get isIdle(): boolean {
    return !this.busy;
  }

  async run(ticket: Ticket, work: () => Promise<void>): Promise<void> {
    ticket.signal.throwIfAborted();
    if (this.busy) await this.wait(ticket);
    this.busy = true;
    this.served.set(ticket.asker.companyId, ++this.turns).set(ticket.asker.id, this.turns);
    this.announce();
    try {
      await work();
    } finally {
      const next = this.waiting.shift();
      this.busy = Boolean(next);
      if (next) next.start();
      else this.served.clear();
    }
  }

  private wait(ticket: Ticket): Promise<void> {
    const own = this.waiting.filter(({ asker }) => asker.id === ticket.asker.id);
    if (this.waiting.length >= MAX_WAITING || own.length >= MAX_WAITING_EACH) throw new ModelError('busy');
    return new Promise((resolve, reject) => {
      const leave = (): void => {
        this.waiting = this.waiting.filter((other) => other !== entry);
        this.announce();
        reject(ticket.signal.reason as Error);
      };
      const start = (): void => {
        ticket.signal.removeEventListener('abort', leave);
        ticket.onQueued(0);
        resolve();
      };
      const entry = { ...ticket, start };
      ticket.signal.addEventListener('abort', leave, { once: true });
      this.waiting.push(entry);
      this.announce();
    });
  }

  private announce(): void {
    const last = (key: string): number => this.served.get(key) ?? 0;
    this.waiting.sort(
      ({ asker: a }, { asker: b }) => last(a.companyId) - last(b.companyId) || last(a.id) - last(b.id),
    );
    this.waiting.forEach(({ onQueued }, index) => onQueued(index + 1));
  }
}
