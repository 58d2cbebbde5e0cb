import { templateApi, type OfferTemplate, type TemplateContent } from '@hiring/shared/letters';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, Notice, Page, pageStyles, TabStrip } from '@/components/ui';
import { useTemplateForm } from '@/lib/letters/use-template-form';
import { useAction } from '@/lib/queries';
import { space } from '@/lib/theme';
import { LetterEditor } from './letter-editor';
import { OwnFields } from './own-fields';
import { LocalCheckAdvice } from './template-list';
import { TemplateMenu } from './template-menu';
import { TemplateOptions } from './template-options';
import { TemplatePreview } from './template-preview';

const TABS = { text: 'Text', fields: 'Fields', options: 'Options', preview: 'Preview' };
type Tab = keyof typeof TABS;

const TAB_OF: Partial<Record<keyof TemplateContent, Tab>> = { bodyHtml: 'text', fields: 'fields' };

export function TemplateEditor({ template }: { template?: OfferTemplate }): ReactElement {
  const { form, save, load, revision } = useTemplateForm(template);
  const { values, formState } = form;
  const text = form.bind('bodyHtml');
  const fields = form.bind('fields');
  const [tab, setTab] = useState<Tab>(template ? 'text' : 'options');

  // A refused save brings up the tab that holds the reason.
  const [seenSaves, setSeenSaves] = useState(0);
  if (formState.submitCount !== seenSaves) {
    setSeenSaves(formState.submitCount);
    const [wrong] = Object.keys(formState.errors) as (keyof TemplateContent)[];
    if (wrong) setTab(TAB_OF[wrong] ?? 'options');
  }

  return (
    <Page
      title={template?.name ?? 'New template'}
      scroll={false}
      actions={template && <TemplateMenu template={template} unsaved={form.unsaved} onLoad={load} />}
      footer={
        <Button
          label={template ? 'Save as a new version' : 'Add template'}
          grow
          writes
          busy={form.busy}
          disabled={template && !formState.isDirty}
          onPress={save}
        />
      }
    >
      <View style={{ paddingHorizontal: space.md }}>
        <TabStrip tabs={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'text' && (
        <>
          {(text.error ?? (template?.standard && !formState.isDirty)) && (
            <View style={{ padding: space.sm }}>
              {text.error ? <Notice tone="bad" message={text.error} /> : <LocalCheckAdvice />}
            </View>
          )}
          <LetterEditor key={revision} value={text.value} onChange={text.onChange} fields={values.fields} />
        </>
      )}
      {(tab === 'fields' || tab === 'options') && (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={pageStyles.content}>
          {tab === 'fields' ? (
            <OwnFields {...fields} bodyHtml={values.bodyHtml} />
          ) : (
            <TemplateOptions form={form} />
          )}
        </ScrollView>
      )}
      {tab === 'preview' && <TemplatePreview content={values} />}
    </Page>
  );
}

export function ArchivedTemplate({ template }: { template: OfferTemplate }): ReactElement {
  const restore = useAction(templateApi.restore, { done: 'Template restored' });
  return (
    <Page
      title={template.name}
      scroll={false}
      actions={<TemplateMenu template={template} />}
      footer={
        <Button
          label="Restore"
          grow
          writes
          busy={restore.busy}
          onPress={() => restore.press({ params: { id: template.id } })}
        />
      }
    >
      <View style={{ padding: space.sm }}>
        <Notice tone="waiting" message="This template is archived. Restore it to use or edit it." />
      </View>
      <TemplatePreview content={template} />
    </Page>
  );
}
