import { isRefusal, type Api } from '@hiring/shared/api';
import {
  changedTerms,
  contradictions,
  mergeEdits,
  pickTerms,
  requisitionApi,
  TERMS,
  termsSchema,
  type Overriding,
  type Requisition,
  type Term,
  type Terms,
} from '@hiring/shared/requisitions';

/** What the server last had, as far as this device knows. A new request has no id yet. */
export interface Base {
  id?: string;
  version: number;
  terms: Terms;
  /** The server's own form of those that it tidied. */
  tidied?: Partial<Terms>;
}

export interface Clash {
  names: Term[];
  mine: Terms;
  theirs: Terms;
}

export interface DraftForm {
  read: () => Terms;
  write: (terms: Partial<Terms>) => void;
  /** Resolves with the terms for which the person takes the other's value. */
  onClash: (clash: Clash) => Promise<Term[]>;
}

export type SaveExtras = Overriding & { changeNote?: string };

export function baseOf(saved: Requisition, terms: Terms = pickTerms(saved, TERMS)): Base {
  return {
    id: saved.id,
    version: saved.version,
    terms,
    tidied: pickTerms(saved, changedTerms(terms, saved)),
  };
}

/** Sends a form's edits to the server one save at a time, and joins them with other people's. */
export class DraftSaver {
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly api: Api,
    private readonly form: DraftForm,
    public base: Base,
  ) {}

  get isDirty(): boolean {
    return changedTerms(this.base.terms, this.form.read()).length > 0;
  }

  /** Resolves once the server has every valid edit. A half-typed value stays in the form only. */
  save(extras: SaveExtras = {}): Promise<Base> {
    return this.inTurn(() => this.send(extras));
  }

  /** Takes in what the server has gained since the form's terms were read. */
  catchUp(): Promise<Base> {
    return this.inTurn(() => this.join());
  }

  private inTurn(work: () => Promise<Base>): Promise<Base> {
    const turn = this.queue.then(work);
    this.queue = turn.catch(() => undefined);
    return turn;
  }

  private validEdit(): Partial<Terms> {
    const terms = this.form.read();
    const isPayValid =
      Object.keys(contradictions(terms)).length === 0 && isValid('salaryMin') && isValid('salaryMax');
    function isValid(name: Term): boolean {
      return termsSchema.shape[name].safeParse(terms[name]).success;
    }
    const names = changedTerms(this.base.terms, terms);
    return pickTerms(
      terms,
      names.filter((name) => (name.startsWith('salary') ? isPayValid : isValid(name))),
    );
  }

  private async send(extras: SaveExtras): Promise<Base> {
    const edit = this.validEdit();
    const { id, version, terms } = this.base;
    if (Object.keys(edit).length === 0 || (!id && !edit.title)) return this.base;
    try {
      const saved = await (id
        ? this.api.call(requisitionApi.update, { params: { id }, body: { ...edit, ...extras, version } })
        : this.api.call(requisitionApi.create, { body: { ...terms, ...edit } }));
      // The server tidies text. Keeping it as typed leaves the cursor alone, and the form clean.
      this.base = baseOf(saved, { ...terms, ...edit });
      return this.base;
    } catch (error) {
      if (!isRefusal(error, 'stale_version')) throw error;
      await this.join();
      return this.send(extras);
    }
  }

  private async join(): Promise<Base> {
    const { id, version, terms, tidied } = this.base;
    const latest = id && (await this.api.call(requisitionApi.read, { params: { id } }));
    if (!latest || latest.version === version) return this.base;
    const mine = this.form.read();
    const theirEdit = pickTerms(latest, changedTerms({ ...terms, ...tidied }, latest));
    const theirs = baseOf(latest, { ...terms, ...theirEdit });
    const { merged, clashes } = mergeEdits(terms, mine, theirs.terms);
    const yielded =
      clashes.length > 0 ? await this.form.onClash({ names: clashes, mine, theirs: theirs.terms }) : [];
    const joined = { ...merged, ...pickTerms(theirs.terms, yielded) };
    this.base = theirs;
    this.form.write(pickTerms(joined, changedTerms(mine, joined)));
    return theirs;
  }
}
