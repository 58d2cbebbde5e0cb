import { authApi, signInCode } from '@hiring/shared/accounts';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button, Notice, TextField } from '@/components/ui';
import { api } from '@/lib/api';
import { useSchemaForm } from '@/lib/form';
import { signInWith } from '@/lib/sign-in';
import { AuthFrame } from './auth-frame';

const schema = z.object({ code: signInCode });

interface EmailSentProps {
  kind: 'link' | 'reset';
  email: string;
  mailIsSetUp?: boolean;
  onBack: () => void;
}

export function EmailSent({ kind, email, mailIsSetUp, onBack }: EmailSentProps): ReactElement {
  const form = useSchemaForm(schema, { code: '' });
  const signIn = form.submit(({ code }) =>
    signInWith(api.call(authApi.magicLink, { body: { email, code } })),
  );
  const contents = kind === 'link' ? 'a link and a six-digit code' : 'a link to choose a new password';
  return (
    <AuthFrame title="Check your email" lead={`If ${email} has an account, ${contents} will arrive there.`}>
      {mailIsSetUp === false && (
        <Notice
          tone="waiting"
          message="Not delivered: email is not set up. Ask the person who runs this server for your link."
        />
      )}
      {kind === 'link' && (
        <>
          <TextField
            label="Code"
            inputMode="numeric"
            autoComplete="one-time-code"
            onSubmitEditing={signIn}
            {...form.bind('code')}
          />
          <Button label="Sign in" busy={form.busy} onPress={signIn} />
        </>
      )}
      <Button look="plain" label="Back to sign in" onPress={onBack} />
    </AuthFrame>
  );
}
