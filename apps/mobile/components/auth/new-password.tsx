import { MIN_PASSWORD_LENGTH, newPassword } from '@hiring/shared/accounts';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button, Notice, PasswordField } from '@/components/ui';
import { useSchemaForm } from '@/lib/form';
import { goHome } from '@/lib/navigation';

const schema = z.object({ password: newPassword });

export const PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;

interface NewPasswordProps {
  action: string;
  failure?: string;
  onSave: (password: string) => Promise<void>;
}

export function NewPassword({ action, failure, onSave }: NewPasswordProps): ReactElement {
  const form = useSchemaForm(schema, { password: '' });
  const save = form.submit(({ password }) => onSave(password));
  return (
    <>
      {failure && <Notice tone="bad" message={failure} />}
      <PasswordField
        label="New password"
        isNew
        hint={PASSWORD_HINT}
        onSubmitEditing={save}
        {...form.bind('password')}
      />
      <Button label={action} busy={form.busy} onPress={save} />
      {failure && <Button look="plain" label="Back to sign in" onPress={goHome} />}
    </>
  );
}
