import { readAmount } from '@hiring/shared/format';
import { useState, type ReactElement } from 'react';
import { useMe } from '@/lib/me';
import { space } from '@/lib/theme';
import type { FieldProps } from './field-frame';
import { TextField } from './text-field';
import { Txt } from './txt';

interface NumberFieldProps extends FieldProps {
  /** Null while empty, and NaN while the text is no number, which every schema refuses. */
  value: number | null | undefined;
  onChange: (value: number) => void;
  /** After the figure: a currency, or a word such as "years". */
  unit?: string;
  /** Brings up the keypad with a decimal mark. */
  decimal?: boolean;
  placeholder?: string;
}

/** A number or an amount, read as the member's locale writes it. Emptying it gives null. */
export function NumberField({
  value,
  onChange,
  unit,
  decimal,
  error,
  ...field
}: NumberFieldProps): ReactElement {
  const { locale } = useMe();
  const [typed, setTyped] = useState<{
    text: string;
    value: number | null;
    problem?: string;
    left?: boolean;
  }>();
  const current = typed && Object.is(typed.value, value ?? null) ? typed : undefined;
  const written =
    typeof value === 'number' ? value.toLocaleString(`${locale.split('-u-')[0]}-u-nu-latn`) : '';

  function read(text: string): void {
    const reading = text.trim() ? readAmount(text, locale) : { amount: null };
    const next = 'problem' in reading ? { value: NaN, problem: reading.problem } : { value: reading.amount };
    setTyped({ text, ...next });
    onChange(next.value as number);
  }

  return (
    <TextField
      {...field}
      inputMode={decimal ? 'decimal' : 'numeric'}
      value={current?.text ?? written}
      onChange={read}
      onBlur={() => setTyped(current?.problem ? { ...current, left: true } : undefined)}
      error={current?.left || error ? (current?.problem ?? error) : undefined}
      after={
        unit && (
          <Txt kind="quiet" style={{ paddingRight: space.gap }}>
            {unit}
          </Txt>
        )
      }
    />
  );
}

export function MoneyField({ currency, ...field }: NumberFieldProps & { currency: string }): ReactElement {
  return <NumberField {...field} unit={currency} decimal />;
}
