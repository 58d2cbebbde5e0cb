import type { OfferTerms, Pay, PayRange } from '@hiring/shared/offers';
import { PAY_PERIOD_LABELS } from '@hiring/shared/terms';
import { useState, type ReactElement } from 'react';
import { PayUnitFields } from '@/components/requisitions/fields/pay-unit-fields';
import { Button, Column, MoneyField, Row } from '@/components/ui';
import type { Form } from '@/lib/form';
import { RangePosition } from './range-position';

interface PayFieldsProps {
  form: Pick<Form<OfferTerms, OfferTerms>, 'bind'>;
  pay: Pay;
  range: PayRange;
}

export function PayFields({ form, pay, range }: PayFieldsProps): ReactElement {
  const { salary, currency, payPeriod } = pay;
  const [showsUnits, setShowsUnits] = useState(currency !== range.currency || payPeriod !== range.payPeriod);
  return (
    <Column gap="sm">
      <MoneyField
        label={`Salary ${PAY_PERIOD_LABELS[payPeriod]}`}
        currency={currency}
        {...form.bind('salary')}
      />
      {salary > 0 && <RangePosition pay={pay} range={range} />}
      {showsUnits ? (
        <PayUnitFields currency={form.bind('currency')} payPeriod={form.bind('payPeriod')} />
      ) : (
        <Row>
          <Button label="Another currency or pay period" look="link" onPress={() => setShowsUnits(true)} />
        </Row>
      )}
    </Column>
  );
}
