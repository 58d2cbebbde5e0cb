import { fold } from '@hiring/shared/format';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from './button';
import { FieldFrame, OpenerField, type FieldProps } from './field-frame';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { ListRow } from './list-row';
import { Chip } from './pill';
import { Sheet } from './sheet';
import { SearchField } from './text-field';
import { Txt } from './txt';

const SEARCH_FROM = 9;
const MOST_SHOWN = 60;

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

/** Options from a table of labels. */
export function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  chosen: (Value | null | undefined)[];
  onPick: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
  /** Says what to do while there are no options at all. */
  whenNone?: string;
}

/** The list behind a choice field or a filter chip. A long one can be searched. */
export function OptionSheet<Value>({
  options,
  chosen,
  onPick,
  whenNone = 'Nothing to choose from yet.',
  ...sheet
}: OptionSheetProps<Value>): ReactElement {
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label, detail }) =>
    fold(`${label} ${detail ?? ''}`).includes(fold(search.trim())),
  );
  return (
    <Sheet {...sheet}>
      {options.length >= SEARCH_FROM && (
        <SearchField value={search} onChange={setSearch} placeholder="Search" />
      )}
      <Column gap={0}>
        {matches.slice(0, MOST_SHOWN).map(({ value, label, detail }) => (
          <ListRow
            key={String(value)}
            title={label}
            detail={detail}
            aside={chosen.includes(value) ? <Icon name="checkmark-circle" color="action" size={22} /> : null}
            onPress={() => onPick(value)}
          />
        ))}
      </Column>
      {matches.length === 0 && <Txt color="quiet">{options.length > 0 ? 'Nothing matches.' : whenNone}</Txt>}
      {matches.length > MOST_SHOWN && (
        <Txt kind="quiet">Search to see the other {matches.length - MOST_SHOWN}.</Txt>
      )}
    </Sheet>
  );
}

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
