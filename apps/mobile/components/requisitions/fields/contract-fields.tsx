import { EMPLOYMENT_LABELS, PAY_PERIOD_LABELS, WORKPLACE_LABELS } from '@hiring/shared/terms';
import type { ReactElement } from 'react';
import {
  Card,
  ChipField,
  ChoiceField,
  CurrencyField,
  DateField,
  MoneyField,
  optionsOf,
  Row,
  Section,
  TextField,
} from '@/components/ui';
import type { TermsForm } from '@/lib/requisitions/use-draft';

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
        <Row top gap="gap">
          <CurrencyField label="Currency" grow {...form.bind('currency')} />
          <ChoiceField
            label="Pay period"
            grow
            options={optionsOf(PAY_PERIOD_LABELS)}
            {...form.bind('payPeriod')}
          />
        </Row>
        <DateField label="Target start date" {...form.bind('targetStartDate')} />
      </Card>
    </Section>
  );
}
