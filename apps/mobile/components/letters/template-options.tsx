import { EMPLOYMENT_LABELS } from '@hiring/shared/terms';
import type { ReactElement } from 'react';
import { Card, ChipField, optionsOf, RowsCard, Section, TextField, Toggle } from '@/components/ui';
import type { TemplateForm } from '@/lib/letters/use-template-form';

export function TemplateOptions({ form }: { form: TemplateForm }): ReactElement {
  return (
    <>
      <Card>
        <TextField label="Name" hint="Only your team sees it." {...form.bind('name')} />
        <TextField label="Heading of the letter" {...form.bind('title')} />
        <ChipField
          label="Suggest it for"
          options={[{ value: null, label: 'Any job' }, ...optionsOf(EMPLOYMENT_LABELS)]}
          {...form.bind('employmentType')}
        />
      </Card>
      <Section title="Safeguards">
        <RowsCard>
          <Toggle
            label="Text may be edited without approval"
            hint="Otherwise an offer with adjusted text must be approved."
            {...form.bind('allowsEdits')}
          />
          <Toggle
            label="Company countersignature"
            hint="An admin signs in the app before the offer is sent."
            {...form.bind('requiresCountersignature')}
          />
          <Toggle
            label="Emailed code"
            hint="The candidate confirms a code before signing."
            {...form.bind('requiresCode')}
          />
        </RowsCard>
      </Section>
    </>
  );
}
