import { conflict } from '@hiring/shared/api';
import { changedTerms, completeTermsSchema, type Term, type Terms } from '@hiring/shared/requisitions';
import { useEffect, useState } from 'react';
import { api } from '../api';
import { useSchemaForm, type Form } from '../form';
import { useMe } from '../me';
import { useOnline } from '../online';
import { refreshAll } from '../queries';
import { showDone, showFailure } from '../toast';
import { DraftSaver, type Base, type Clash, type SaveExtras } from './draft-saver';
import { keepDraft, type KeptDraft } from './kept-draft';

const PAUSE_MS = 1000;

export type TermsForm = Form<Terms, Terms>;

export interface OpenClash extends Clash {
  /** Takes the terms that the person gives up, or nothing if they put the question off. */
  answer: (yielded?: Term[]) => void;
}

export interface Draft {
  form: TermsForm;
  base: Base;
  isDirty: boolean;
  /** Why the last save in the background failed. */
  failure: unknown;
  clash: OpenClash | undefined;
  save: (extras?: SaveExtras) => Promise<Base>;
  catchUp: () => void;
}

/** A requisition's form. Every keystroke is kept on the device, and with `autosave` every pause on the server. */
export function useDraft(start: KeptDraft, autosave: boolean, latestVersion = 0): Draft {
  const memberId = useMe().id;
  const online = useOnline();
  const form = useSchemaForm(completeTermsSchema, start.terms);
  const [base, setBase] = useState(start.base);
  const [failure, setFailure] = useState<unknown>();
  const [clash, setClash] = useState<OpenClash>();

  const [{ saver, keep, save, catchUp }] = useState(() => {
    const ask = (found: Clash): Promise<Term[]> =>
      new Promise((resolve, reject) => {
        const answer: OpenClash['answer'] = (yielded) => {
          setClash(undefined);
          if (yielded) resolve(yielded);
          else reject(conflict('undecided', 'Someone else changed this too. Choose which to keep.'));
        };
        setClash({ ...found, answer });
      });
    const write = (terms: Partial<Terms>): void => {
      for (const name of Object.keys(terms) as Term[]) form.setValue(name, terms[name] as never);
      if (Object.keys(terms).length > 0) showDone('Newer changes were added to the form');
    };
    const created = new DraftSaver(api, { read: () => form.getValues(), write, onClash: ask }, start.base);
    const keepTyped = async (): Promise<void> => {
      const { id } = created.base;
      const draft = created.isDirty ? { base: created.base, terms: form.getValues() } : null;
      await keepDraft(memberId, id, draft).catch(() => showFailure('This device could not keep your draft.'));
    };
    async function saveNow(extras?: SaveExtras): Promise<Base> {
      const wasNew = !created.base.id;
      const saved = await created.save(extras);
      if (wasNew && saved.id) await keepDraft(memberId, undefined, null);
      await keepTyped();
      setBase(saved);
      setFailure(undefined);
      return saved;
    }
    const catchUpNow = (): void => void created.catchUp().then(setBase).then(keepTyped, setFailure);
    return { saver: created, keep: keepTyped, save: saveNow, catchUp: catchUpNow };
  });

  // The form may have started from a cached record.
  useEffect(() => {
    if (latestVersion > saver.base.version) catchUp();
  }, [latestVersion, saver, catchUp]);

  const typed = JSON.stringify(form.values);
  useEffect(() => {
    void keep();
    if (!autosave || !online || !saver.isDirty) return;
    const timer = setTimeout(() => void save().catch(setFailure), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, online, autosave, saver, keep, save]);

  useEffect(
    () => () => {
      // What cannot be saved on the way out is still on the device.
      if (autosave) void save().then(refreshAll, () => undefined);
    },
    [autosave, save],
  );

  return {
    form,
    base,
    failure,
    clash,
    save,
    catchUp,
    isDirty: changedTerms(base.terms, form.values).length > 0,
  };
}
