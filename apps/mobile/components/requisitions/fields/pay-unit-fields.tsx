import { PAY_PERIOD_LABELS, type PayPeriod } from '@hiring/shared/terms';
import type { ReactElement } from 'react';
import { ChoiceField, CurrencyField, optionsOf, Row } from '@/components/ui';
import type { Bound } from '@/lib/form';

interface PayUnitFieldsProps {
  currency: Omit<Bound<string>, 'value'> & { value: string | undefined };
  payPeriod: Omit<Bound<PayPeriod>, 'value'> & { value: PayPeriod | undefined };
}

export function PayUnitFields({ currency, payPeriod }: PayUnitFieldsProps): ReactElement {
  return (
    <Row top gap="gap">
      <CurrencyField label="Currency" grow {...currency} />
      <ChoiceField label="Pay period" grow options={optionsOf(PAY_PERIOD_LABELS)} {...payPeriod} />
    </Row>
  );
}
