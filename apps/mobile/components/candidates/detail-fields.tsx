import { SOURCE_LABELS, type NewCandidate } from '@hiring/shared/candidates';
import { EDUCATION_LABELS } from '@hiring/shared/terms';
import type { ReactElement } from 'react';
import { Card, ChoiceField, NumberField, optionsOf, SkillsField, TextField } from '@/components/ui';
import type { Form } from '@/lib/form';

const LEVELS = [{ value: null, label: 'Not known' }, ...optionsOf(EDUCATION_LABELS)];

export function DetailFields({ form }: { form: Form<NewCandidate, NewCandidate> }): ReactElement {
  return (
    <>
      <Card title="Contact">
        <TextField label="Name" kind="name" {...form.bind('name')} />
        <TextField label="Email" kind="email" autoComplete="off" {...form.bind('email')} />
        <TextField label="Phone" kind="phone" placeholder="Optional" {...form.bind('phone')} />
        <ChoiceField label="Source" options={optionsOf(SOURCE_LABELS)} {...form.bind('source')} />
      </Card>
      <Card title="Background">
        <SkillsField label="Skills" {...form.bind('skills')} value={form.values.skills ?? []} />
        <NumberField label="Experience" unit="years" decimal {...form.bind('yearsExperience')} />
        <ChoiceField label="Education" options={LEVELS} {...form.bind('educationLevel')} />
      </Card>
    </>
  );
}
