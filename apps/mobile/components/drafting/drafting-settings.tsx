import { companyTextSchema, draftingApi, type CompanyText } from '@hiring/shared/drafting';
import type { ReactElement } from 'react';
import { Card, FormPage, TextField, Txt } from '@/components/ui';
import { useSchemaForm } from '@/lib/form';
import { useMe } from '@/lib/me';
import { useAction } from '@/lib/queries';
import { ModelCard } from './model-card';

export function DraftingSettings({ text }: { text: CompanyText }): ReactElement {
  const canEdit = useMe().can('administer');
  const form = useSchemaForm(companyTextSchema, text);
  const save = useAction(draftingApi.saveCompanyText, { done: 'Saved' });
  const shared = { multiline: true, disabled: !canEdit };
  return (
    <FormPage title="Drafting" form={form} readOnly={!canEdit} onSave={(body) => save.run({ body })}>
      <ModelCard />
      <Card title="In every posting">
        <Txt kind="quiet">
          Drafts and outlines carry this text word for word.{canEdit ? '' : ' An admin can change it.'}
        </Txt>
        <TextField label="About the company" {...shared} {...form.bind('about')} />
        <TextField
          label="Benefits"
          hint="One to a line. The checks flag any benefit that is not here or in the notes."
          {...shared}
          {...form.bind('benefits')}
        />
        <TextField label="Equal-opportunity statement" {...shared} {...form.bind('equalOpportunity')} />
      </Card>
    </FormPage>
  );
}
