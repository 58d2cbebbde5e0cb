import { emailApi, emailSchema } from '@hiring/shared/correspondence';
import { DELIVERY_LABELS } from '@hiring/shared/mail';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { Card, FormPage, Headline, TextField } from '@/components/ui';
import { useSchemaForm } from '@/lib/form';
import { goBack } from '@/lib/navigation';
import { useAction } from '@/lib/queries';
import { showDone, showFailure } from '@/lib/toast';

interface EmailFormProps {
  candidate: { id: string; name: string; email: string };
  applicationId: string | null;
}

export function EmailForm({ candidate, applicationId }: EmailFormProps): ReactElement {
  const form = useSchemaForm(emailSchema, {
    subject: '',
    body: `Hello ${candidate.name},\n\n`,
    applicationId,
  });
  const email = useAction(emailApi.send);
  async function send(body: z.output<typeof emailSchema>): Promise<void> {
    const { delivery } = await email.run({ params: { id: candidate.id }, body });
    if (delivery === 'not_set_up') showFailure(DELIVERY_LABELS[delivery]);
    else showDone('Your email is on its way');
    goBack();
  }
  return (
    <FormPage needs="recruit" title="New email" form={form} saveLabel="Send email" onSave={send}>
      <Headline title={candidate.name} detail={candidate.email} />
      <Card>
        <TextField label="Subject" {...form.bind('subject')} />
        <TextField
          label="Message"
          multiline
          style={{ minHeight: 220 }}
          hint={
            applicationId
              ? 'It joins the timeline, where the hiring team can read it.'
              : 'It joins the timeline.'
          }
          {...form.bind('body')}
        />
      </Card>
    </FormPage>
  );
}
