import { dotted } from '@hiring/shared/format';
import type { FieldValue, FieldValues, TemplateField } from '@hiring/shared/letters';
import { useState, type ReactElement } from 'react';
import {
  Chip,
  ChipField,
  Column,
  DateField,
  MoneyField,
  NumberField,
  Row,
  TextField,
  type FieldProps,
} from '@/components/ui';

interface InputProps extends FieldProps {
  field: TemplateField;
  value: FieldValue | null;
  onChange: (value: FieldValue | null) => void;
  currency: string;
}

const YES_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

function FieldInput({ field, value, currency, ...input }: InputProps): ReactElement {
  const text = typeof value === 'string' ? value : null;
  const number = typeof value === 'number' ? value : null;
  switch (field.type) {
    case 'text':
      return <TextField {...input} value={text} maxLength={300} />;
    case 'money':
      return <MoneyField {...input} value={number} currency={currency} />;
    case 'number':
      return <NumberField {...input} value={number} decimal />;
    case 'date':
      return <DateField {...input} value={text} optional={!field.required} />;
    case 'yes_no':
      return (
        <ChipField
          {...input}
          value={value}
          options={field.required ? YES_NO : [...YES_NO, { value: null, label: 'Leave out' }]}
        />
      );
  }
}

interface TemplateFieldInputsProps {
  fields: TemplateField[];
  values: FieldValues | undefined;
  onChange: (values: FieldValues) => void;
  currency: string;
  /** By field key. */
  errors?: Record<string, string | undefined>;
}

/** The offer form's inputs for a template's own fields. An optional one is a chip until it is wanted. */
export function TemplateFieldInputs({
  fields,
  values = {},
  onChange,
  currency,
  errors = {},
}: TemplateFieldInputsProps): ReactElement | null {
  const [added, setAdded] = useState<string[]>([]);
  if (fields.length === 0) return null;
  const [given, problems] = [new Map(Object.entries(values)), new Map(Object.entries(errors))];
  const isShown = ({ key, required }: TemplateField): boolean =>
    required || given.has(key) || added.includes(key);
  const offered = fields.filter((field) => !isShown(field));
  return (
    <Column>
      {fields.filter(isShown).map((field) => (
        <FieldInput
          key={field.key}
          field={field}
          label={field.label}
          hint={dotted(
            field.required ? 'Required' : 'Optional',
            field.needsApproval && 'needs approval if set',
          )}
          error={problems.get(field.key)}
          currency={currency}
          value={given.get(field.key) ?? null}
          onChange={(value) => onChange({ ...values, [field.key]: value })}
        />
      ))}
      {offered.length > 0 && (
        <Row wrap role="group" aria-label="Add a term" style={{ rowGap: 0 }}>
          {offered.map(({ key, label }) => (
            <Chip key={key} label={label} icon="add" onPress={() => setAdded([...added, key])} />
          ))}
        </Row>
      )}
    </Column>
  );
}
