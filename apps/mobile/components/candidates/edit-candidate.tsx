import {
  candidateApi,
  newCandidateSchema,
  type Candidate,
  type NewCandidate,
} from '@hiring/shared/candidates';
import { uniqueSkills } from '@hiring/shared/skills';
import { useState, type ReactElement } from 'react';
import { FormPage, Txt } from '@/components/ui';
import { agreeToMerge } from '@/lib/candidates/duplicates';
import { useSchemaForm } from '@/lib/form';
import { goBack } from '@/lib/navigation';
import { useAction } from '@/lib/queries';
import { DetailFields } from './detail-fields';

/** Skills that matched only in a CV's text are listed too, so that a wrong match can be taken off. */
function detailsOf({
  name,
  email,
  phone,
  source,
  skills,
  yearsExperience,
  educationLevel,
  applications,
}: Candidate): NewCandidate {
  const matched = applications.flatMap(({ matchedSkills }) => matchedSkills);
  return {
    name,
    email,
    phone: phone ?? '',
    source,
    skills: uniqueSkills([...skills, ...matched]),
    yearsExperience,
    educationLevel,
  };
}

export function EditCandidateForm({ candidate }: { candidate: Candidate }): ReactElement {
  const [before] = useState(() => detailsOf(candidate));
  const form = useSchemaForm(newCandidateSchema, before);
  const update = useAction(candidateApi.update, { done: 'Details saved' });
  const merge = useAction(candidateApi.merge);

  async function save(values: NewCandidate): Promise<void> {
    // Only what was changed is sent, since a fact that staff state outranks every later CV.
    const names = Object.keys(before) as (keyof NewCandidate)[];
    const changed = names.filter((name) => String(values[name]) !== String(before[name]));
    const params = { id: candidate.id };
    const body = Object.fromEntries(changed.map((name) => [name, values[name]]));
    await update.run({ params, body }).catch(async (error: unknown) => {
      const duplicateId = await agreeToMerge(error);
      await update.run({ params, body: { ...body, email: undefined } });
      await merge.run({ params, body: { duplicateId } });
      await update.run({ params, body: { email: values.email } });
    });
    goBack();
  }
  return (
    <FormPage needs="recruit" title="Edit details" form={form} onSave={save}>
      <DetailFields form={form} />
      <Txt kind="quiet">What you correct here outranks the CV, and the scores follow at once.</Txt>
    </FormPage>
  );
}
