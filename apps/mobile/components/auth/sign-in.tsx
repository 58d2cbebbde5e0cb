import { authApi, credentialsSchema, serverApi } from '@hiring/shared/accounts';
import { field, isRefusal } from '@hiring/shared/api';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button, Notice, PasswordField, Row, TextField } from '@/components/ui';
import { api } from '@/lib/api';
import { useSchemaForm } from '@/lib/form';
import { useAction, useRead } from '@/lib/queries';
import { useSession } from '@/lib/session';
import { signInWith } from '@/lib/sign-in';
import { messageOf } from '@/lib/toast';
import { AuthFrame } from './auth-frame';
import { DemoRoles } from './demo-roles';
import { EmailSent } from './email-sent';
import { ServerChoice } from './server-choice';

const CHOOSES_SERVER = Platform.OS !== 'web';

function Credentials({ onChangeServer }: { onChangeServer: () => void }): ReactElement {
  const { origin, notice } = useSession();
  const { data: server } = useRead(serverApi.about, {}, { fresh: true });
  const form = useSchemaForm(credentialsSchema, { email: '', password: '' });
  const [failure, setFailure] = useState<unknown>();
  const [sent, setSent] = useState<{ kind: 'link' | 'reset'; email: string }>();
  const ask = {
    link: useAction(authApi.magicLink, { refresh: false }),
    reset: useAction(authApi.forgotPassword, { refresh: false }),
  };

  const signIn = form.submit(async (body) => {
    setFailure(undefined);
    await signInWith(api.call(authApi.login, { body })).catch(setFailure);
  });

  async function sendEmail(kind: 'link' | 'reset'): Promise<void> {
    form.clearErrors();
    if (!(await form.trigger('email'))) return;
    const email = field.email.parse(form.values.email);
    await ask[kind].run({ body: { email } }).then(() => setSent({ kind, email }), setFailure);
  }

  if (sent)
    return <EmailSent {...sent} mailIsSetUp={server?.mailIsSetUp} onBack={() => setSent(undefined)} />;
  return (
    <AuthFrame
      title="Sign in"
      isLong={server?.demo}
      lead="Use your work email."
      below={
        CHOOSES_SERVER && (
          <Button
            look="link"
            icon="server-outline"
            label={`Server: ${origin.replace('https://', '')}`}
            onPress={onChangeServer}
          />
        )
      }
    >
      {server?.demo && <DemoRoles />}
      {server?.needsSetup && (
        <Notice message="This server has no company yet. Open the set-up link that it printed when it started." />
      )}
      {failure ? (
        <Notice tone="bad" message={messageOf(failure)} />
      ) : (
        notice && <Notice tone="waiting" message={notice} />
      )}
      <TextField label="Email" kind="email" {...form.bind('email')} />
      <PasswordField label="Password" onSubmitEditing={signIn} {...form.bind('password')} />
      <Row style={{ justifyContent: 'flex-end', marginVertical: -10 }}>
        <Button
          look="link"
          label="Forgot password?"
          busy={ask.reset.busy}
          onPress={() => sendEmail('reset')}
        />
      </Row>
      <Button
        label={isRefusal(failure, 'unreachable') ? 'Try again' : 'Sign in'}
        busy={form.busy}
        onPress={signIn}
      />
      <Button
        look="plain"
        icon="mail-outline"
        label="Email me a link"
        busy={ask.link.busy}
        onPress={() => sendEmail('link')}
      />
    </AuthFrame>
  );
}

export function SignIn(): ReactElement {
  const { origin } = useSession();
  const [choosing, setChoosing] = useState(CHOOSES_SERVER && !origin);
  return choosing ? (
    <ServerChoice onDone={() => setChoosing(false)} />
  ) : (
    <Credentials onChangeServer={() => setChoosing(true)} />
  );
}
