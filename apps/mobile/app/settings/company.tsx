import { companyApi, companySettingsSchema } from '@hiring/shared/accounts';
import { formatDay } from '@hiring/shared/format';
import type { ReactElement } from 'react';
import {
  Card,
  ChoiceField,
  CurrencyField,
  FormPage,
  LocaleField,
  TextField,
  TimeZoneField,
} from '@/components/ui';
import { useSchemaForm } from '@/lib/form';
import { useMe } from '@/lib/me';
import { useAction } from '@/lib/queries';

const MONTHS = Array.from({ length: 12 }, (_, index) => ({
  value: index + 1,
  label: formatDay(`2000-${`${index + 1}`.padStart(2, '0')}-01`, 'MMMM'),
}));

export default function CompanyRoute(): ReactElement {
  const form = useSchemaForm(companySettingsSchema, useMe().company);
  const update = useAction(companyApi.update, { done: 'Company saved' });
  return (
    <FormPage needs="administer" title="Company" form={form} onSave={(body) => update.run({ body })}>
      <Card>
        <TextField label="Name" kind="name" {...form.bind('name')} />
        <TimeZoneField label="Time zone" {...form.bind('timeZone')} />
        <CurrencyField label="Currency" hint="New requests start with it." {...form.bind('currency')} />
        <LocaleField label="Number format" {...form.bind('locale')} />
        <ChoiceField
          label="Plan year starts in"
          options={MONTHS}
          hint="Hires count against the budget of their plan year."
          {...form.bind('planYearStartMonth')}
        />
      </Card>
    </FormPage>
  );
}
