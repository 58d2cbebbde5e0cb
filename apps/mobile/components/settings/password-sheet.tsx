import { authApi, passwordChangeSchema } from '@hiring/shared/accounts';
import type { ReactElement } from 'react';
import { PASSWORD_HINT } from '@/components/auth/new-password';
import { FormSheet, PasswordField } from '@/components/ui';
import { useSchemaForm } from '@/lib/form';
import { useAction } from '@/lib/queries';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useSchemaForm(passwordChangeSchema, { current: '', password: '' });
  const change = useAction(authApi.changePassword, { done: 'Password changed', refresh: false });
  const save = form.submit((body) => change.run({ body }).then(onClose));
  return (
    <FormSheet
      title="Change password"
      lead="Your other devices will be signed out."
      form={form}
      action={{ label: 'Save', onPress: save }}
      onClose={onClose}
    >
      <PasswordField label="Current password" {...form.bind('current')} />
      <PasswordField label="New password" isNew hint={PASSWORD_HINT} {...form.bind('password')} />
    </FormSheet>
  );
}
