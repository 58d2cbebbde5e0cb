import { memberApi, profileSchema } from '@hiring/shared/accounts';
import { useState, type ReactElement } from 'react';
import { PasswordSheet } from '@/components/settings/password-sheet';
import { Card, FormPage, ListRow, LocaleField, RowsCard, TextField, TimeZoneField } from '@/components/ui';
import { useSchemaForm } from '@/lib/form';
import { useAction } from '@/lib/queries';
import { useSession } from '@/lib/session';

const AS_COMPANY = 'Same as the company';

export default function ProfileRoute(): ReactElement {
  const member = useSession(({ identity }) => identity?.member);
  const form = useSchemaForm(profileSchema, {
    name: member?.name,
    timeZone: member?.timeZone,
    locale: member?.locale,
  });
  const update = useAction(memberApi.updateProfile, { done: 'Profile saved' });
  const [changingPassword, setChangingPassword] = useState(false);
  return (
    <FormPage title="Profile" form={form} onSave={(body) => update.run({ body })}>
      <Card>
        <TextField label="Name" kind="name" {...form.bind('name')} />
        <TimeZoneField label="Time zone" none={AS_COMPANY} {...form.bind('timeZone')} />
        <LocaleField
          label="Number format"
          none={AS_COMPANY}
          hint="How amounts are shown, and read when you type them."
          {...form.bind('locale')}
        />
      </Card>
      <RowsCard>
        <ListRow
          icon="key"
          title="Change password"
          detail={member?.email}
          onPress={() => setChangingPassword(true)}
        />
      </RowsCard>
      {changingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </FormPage>
  );
}
