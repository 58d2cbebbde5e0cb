import type { OfferTerms, Pay, PayRange } from '@hiring/shared/offers';
import { PAY_PERIOD_LABELS } from '@hiring/shared/terms';
import { useState, type ReactElement } from 'react';
import { Button, ChoiceField, Column, CurrencyField, MoneyField, optionsOf, Row } from '@/components/ui';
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
        <Row top gap="gap">
          <CurrencyField label="Currency" grow {...form.bind('currency')} />
          <ChoiceField
            label="Pay period"
            grow
            options={optionsOf(PAY_PERIOD_LABELS)}
            {...form.bind('payPeriod')}
          />
        </Row>
      ) : (
        <Row>
          <Button label="Another currency or pay period" look="link" onPress={() => setShowsUnits(true)} />
        </Row>
      )}
    </Column>
  );
}
