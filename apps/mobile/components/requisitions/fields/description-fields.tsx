import type { JobFacts } from '@hiring/shared/drafting';
import { EDUCATION_LABELS } from '@hiring/shared/terms';
import type { ReactElement } from 'react';
import { DescriptionField } from '@/components/drafting/description-field';
import { Card, ChoiceField, NumberField, optionsOf, Section, SkillsField } from '@/components/ui';
import type { TermsForm } from '@/lib/requisitions/use-draft';

export function DescriptionFields({ form, facts }: { form: TermsForm; facts: JobFacts }): ReactElement {
  return (
    <Section title="What it takes">
      <Card>
        <SkillsField
          label="Required skills"
          hint="CVs are scored on skills, years and education."
          {...form.bind('requiredSkills')}
        />
        <NumberField label="Minimum years" {...form.bind('minYears')} />
        <ChoiceField
          label="Education"
          options={optionsOf(EDUCATION_LABELS)}
          {...form.bind('educationLevel')}
        />
      </Card>
      <Card>
        <DescriptionField
          {...form.bind('descriptionHtml')}
          facts={facts}
          onCriteria={({ requiredSkills, minYears, educationLevel }) => {
            form.bind('requiredSkills').onChange(requiredSkills);
            form.bind('minYears').onChange(minYears);
            form.bind('educationLevel').onChange(educationLevel);
          }}
        />
      </Card>
    </Section>
  );
}
