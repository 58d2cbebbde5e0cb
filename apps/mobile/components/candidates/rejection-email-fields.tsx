import { REJECTION_MARKS, STANDARD_REJECTION, type RejectionEmail } from '@hiring/shared/candidates';
import type { ReactElement } from 'react';
import { TextField, Toggle } from '@/components/ui';
import type { Bound } from '@/lib/form';

/** Any form with an optional `email`. */
interface RejectingForm {
  values: { email?: RejectionEmail };
  bind: (name: `email.${keyof RejectionEmail}`) => Bound<string | undefined>;
  setValue: (name: 'email', email: RejectionEmail | undefined) => void;
}

export function RejectionEmailFields({ form }: { form: RejectingForm }): ReactElement {
  const { email } = form.values;
  return (
    <>
      <Toggle
        label="Send an email"
        hint={email ? undefined : 'Otherwise they hear nothing.'}
        value={Boolean(email)}
        onChange={(on) => form.setValue('email', on ? { ...STANDARD_REJECTION } : undefined)}
      />
      {email && (
        <>
          <TextField label="Subject" {...form.bind('email.subject')} />
          <TextField
            label="Message"
            hint={`${REJECTION_MARKS.name} and ${REJECTION_MARKS.job} are filled in for each person.`}
            multiline
            {...form.bind('email.body')}
          />
        </>
      )}
    </>
  );
}
