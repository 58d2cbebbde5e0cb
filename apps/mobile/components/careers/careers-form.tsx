import type { ReplyOf } from '@hiring/shared/api';
import { careersApi, careersSettingsSchema } from '@hiring/shared/careers';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { Button, Card, FormPage, Row, TextField, Txt } from '@/components/ui';
import { copyText } from '@/lib/clipboard';
import { useSchemaForm } from '@/lib/form';
import { useMe } from '@/lib/me';
import { useAction } from '@/lib/queries';

export function CareersForm({ settings }: { settings: ReplyOf<typeof careersApi.settings> }): ReactElement {
  const { url, intro, privacyNotice, standardNotice } = settings;
  const canEdit = useMe().can('administer');
  const save = useAction(careersApi.saveSettings, { done: 'Careers page saved' });
  const form = useSchemaForm(careersSettingsSchema, {
    intro,
    privacyNotice: privacyNotice || standardNotice,
  });
  // The standard notice is not stored, so that it follows the company's name.
  const submit = (texts: typeof form.values): Promise<unknown> =>
    save.run({ body: texts.privacyNotice === standardNotice ? { ...texts, privacyNotice: '' } : texts });

  return (
    <FormPage title="Careers page" form={form} readOnly={!canEdit} onSave={submit}>
      <Card title="Your page" accent>
        <Txt kind="quiet">
          Open requisitions appear here, unless they are confidential. Link to it from your own site.
        </Txt>
        <Txt kind="strong" selectable>
          {url}
        </Txt>
        <Row>
          <Button
            label="Copy link"
            look="plain"
            icon="copy-outline"
            small
            grow
            onPress={() => copyText(url, 'Link copied')}
          />
          <Button
            label="Open"
            look="plain"
            icon="open-outline"
            small
            grow
            onPress={() => openBrowserAsync(url)}
          />
        </Row>
      </Card>
      {canEdit ? (
        <Card>
          <TextField
            label="Introduction"
            hint="Stands above the list of jobs."
            multiline
            {...form.bind('intro')}
          />
          <TextField
            label="Privacy notice"
            hint="Applicants agree to this. Add your contact and how long you keep applications. Empty it to go back to the standard notice."
            multiline
            style={{ minHeight: 300 }}
            {...form.bind('privacyNotice')}
          />
        </Card>
      ) : (
        <Card title="Privacy notice">
          <Txt>{privacyNotice || standardNotice}</Txt>
        </Card>
      )}
    </FormPage>
  );
}
