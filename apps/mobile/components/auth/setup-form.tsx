import { authApi, newCompanySchema } from '@hiring/shared/accounts';
import { getCalendars, getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import {
  Button,
  CurrencyField,
  Divider,
  Notice,
  PasswordField,
  TextField,
  TimeZoneField,
} from '@/components/ui';
import { useSchemaForm } from '@/lib/form';
import { useEntry } from '@/lib/sign-in';
import { PASSWORD_HINT } from './new-password';

export function SetupForm({ token }: { token: string }): ReactElement {
  const entry = useEntry(authApi.setUp);
  const [device] = getLocales();
  const form = useSchemaForm(newCompanySchema, {
    name: '',
    timeZone: getCalendars()[0]?.timeZone ?? 'UTC',
    currency: device?.currencyCode ?? 'EUR',
    locale: newCompanySchema.shape.locale.safeParse(device?.languageTag).data,
    adminName: '',
    adminEmail: '',
    password: '',
  });
  const create = form.submit((details) => entry.enter({ body: { ...details, token } }));
  return (
    <>
      <TextField label="Company name" kind="name" {...form.bind('name')} />
      <TimeZoneField label="Time zone" {...form.bind('timeZone')} />
      <CurrencyField label="Currency" {...form.bind('currency')} />
      <Divider />
      <TextField label="Your name" kind="name" {...form.bind('adminName')} />
      <TextField label="Your email" kind="email" {...form.bind('adminEmail')} />
      <PasswordField
        label="Password"
        isNew
        hint={PASSWORD_HINT}
        onSubmitEditing={create}
        {...form.bind('password')}
      />
      {entry.failure && <Notice tone="bad" message={entry.failure} />}
      <Button label="Create company" busy={form.busy} onPress={create} />
    </>
  );
}
