import { EMPLOYMENT_LABELS, WORKPLACE_LABELS } from '@hiring/shared/terms';
import type { ReactElement } from 'react';
import { Card, ChipField, DateField, MoneyField, optionsOf, Row, Section, TextField } from '@/components/ui';
import type { TermsForm } from '@/lib/requisitions/use-draft';
import { PayUnitFields } from './pay-unit-fields';

export function ContractFields({ form }: { form: TermsForm }): ReactElement {
  const { currency } = form.values;
  return (
    <Section title="Place and pay">
      <Card>
        <TextField label="Location" kind="name" {...form.bind('location')} />
        <ChipField label="Workplace" options={optionsOf(WORKPLACE_LABELS)} {...form.bind('workplace')} />
        <ChipField
          label="Employment type"
          options={optionsOf(EMPLOYMENT_LABELS)}
          {...form.bind('employmentType')}
        />
        <Row top gap="gap">
          <MoneyField label="Pay from" grow currency={currency} {...form.bind('salaryMin')} />
          <MoneyField label="Pay to" grow currency={currency} {...form.bind('salaryMax')} />
        </Row>
        <PayUnitFields currency={form.bind('currency')} payPeriod={form.bind('payPeriod')} />
        <DateField label="Target start date" {...form.bind('targetStartDate')} />
      </Card>
    </Section>
  );
}
