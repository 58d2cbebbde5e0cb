import { useState, type ReactElement } from 'react';
import { Button } from './button';
import { FieldFrame, OpenerField, type FieldProps } from './field-frame';
import { Row } from './layout';
import { OptionSheet, type Option } from './option-sheet';
import { Chip } from './pill';

export interface ChoiceProps<Value> extends FieldProps {
  /** For an optional choice, include an option whose value is null. */
  options: Option<NoInfer<Value>>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function ChoiceField<Value>({ options, value, onChange, ...field }: ChoiceProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const pick = (picked: Value): void => {
    setOpen(false);
    onChange(picked);
  };
  return (
    <>
      <OpenerField
        {...field}
        shown={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={field.label}
          options={options}
          chosen={[value]}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export interface MultiChoiceProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value[] | undefined;
  onChange: (values: Value[]) => void;
  placeholder?: string;
}

export function MultiChoiceField<Value>({
  options,
  value: chosen = [],
  onChange,
  ...field
}: MultiChoiceProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const shown = options.flatMap(({ value, label }) => (chosen.includes(value) ? label : [])).join(', ');
  return (
    <>
      <OpenerField {...field} shown={shown} onPress={() => setOpen(true)} />
      {open && (
        <OptionSheet
          title={field.label}
          options={options}
          chosen={chosen}
          onPick={(value) =>
            onChange(chosen.includes(value) ? chosen.filter((each) => each !== value) : [...chosen, value])
          }
          onClose={close}
          footer={<Button label="Done" grow onPress={close} />}
        />
      )}
    </>
  );
}

/** A choice among a few, all in view. */
export function ChipField<Value>({ options, value, onChange, ...field }: ChoiceProps<Value>): ReactElement {
  return (
    <FieldFrame {...field}>
      <Row wrap role="group" aria-label={field.label} style={{ rowGap: 0 }}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            selected={option.value === value}
            disabled={field.disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

/** A list's filter. Null means no filter, and is offered as `any`. */
export function ChoiceChip<Value>({
  label,
  any = 'Any',
  options,
  value,
  onChange,
}: Pick<ChoiceProps<Value | null>, 'label' | 'options' | 'value' | 'onChange'> & {
  any?: string;
}): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const pick = (picked: Value | null): void => {
    setOpen(false);
    onChange(picked);
  };
  return (
    <>
      <Chip
        label={chosen?.label ?? label}
        selected={Boolean(chosen)}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={label}
          options={[{ value: null, label: any }, ...options]}
          chosen={[value ?? null]}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
