import { isRefusal } from '@hiring/shared/api';
import { MAX_SKILLS, SCORED_FACTS, type NewCandidate } from '@hiring/shared/candidates';
import { documentApi, type CvFacts } from '@hiring/shared/documents';
import { useRef, useState } from 'react';
import { pickDocument, type PickedDocument } from '../documents/pick-document';
import type { Form } from '../form';
import { useAction } from '../queries';
import { messageOf } from '../toast';

interface CvChoice {
  picked?: PickedDocument;
  problem?: string;
}

interface CvPrefill extends CvChoice {
  reading: boolean;
  choose: () => Promise<void>;
  /** Leaves out the facts that are still the CV's. Sent as the member's own, they would outrank every later CV. */
  typedOnly: (values: NewCandidate) => NewCandidate;
}

/** A chosen CV fills the form's empty fields, and those that an earlier choice filled. What was typed stays. */
export function useCvPrefill(form: Form<NewCandidate, NewCandidate>): CvPrefill {
  const { run, busy } = useAction(documentApi.readCv, { refresh: false });
  const [choice, setChoice] = useState<CvChoice>({});
  const filled = useRef<Partial<Record<keyof CvFacts, string>>>({});

  function fill(facts: CvFacts): void {
    const values = {
      ...facts,
      name: facts.name ?? '',
      email: facts.email ?? '',
      skills: facts.skills.slice(0, MAX_SKILLS),
    };
    for (const name of Object.keys(values) as (keyof CvFacts)[]) {
      const now = String(form.getValues(name) ?? '');
      if (now !== '' && now !== filled.current[name]) continue;
      form.setValue(name, values[name], { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
      filled.current[name] = String(values[name] ?? '');
    }
  }

  async function choose(): Promise<void> {
    let picked: PickedDocument | null = null;
    try {
      picked = await pickDocument();
      if (!picked) return;
      fill(await run({ body: {}, file: picked.file }));
      setChoice({ picked });
    } catch (error) {
      // A scan or a locked file is still worth keeping on the record.
      if (picked && isRefusal(error, 'unreadable'))
        setChoice({ picked, problem: `${error.message} It will still be attached.` });
      else setChoice({ ...choice, problem: messageOf(error) });
    }
  }

  function typedOnly(values: NewCandidate): NewCandidate {
    const untouched = SCORED_FACTS.filter((name) => String(values[name] ?? '') === filled.current[name]);
    return { ...values, ...Object.fromEntries(untouched.map((name) => [name, undefined])) };
  }
  return { ...choice, reading: busy, choose, typedOnly };
}
