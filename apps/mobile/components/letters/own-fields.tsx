import { dotted } from '@hiring/shared/format';
import {
  FIELD_TYPE_LABELS,
  MAX_TEMPLATE_FIELDS,
  newFieldKey,
  templateFieldSchema,
  usesField,
} from '@hiring/shared/letters';
import type { FieldType, TemplateField } from '@hiring/shared/letters';
import { useState, type ReactElement } from 'react';
import {
  Button,
  ChipField,
  Column,
  FormSheet,
  ListRow,
  Notice,
  optionsOf,
  Prompt,
  RowsCard,
  TextField,
  Toggle,
  Txt,
  type IconName,
} from '@/components/ui';
import { useSchemaForm, type Bound } from '@/lib/form';

const ICONS: Record<FieldType, IconName> = {
  text: 'text-outline',
  money: 'cash-outline',
  number: 'calculator-outline',
  date: 'calendar-outline',
  yes_no: 'toggle-outline',
};

const detailsSchema = templateFieldSchema.omit({ key: true });
type Details = Omit<TemplateField, 'key'>;

interface FieldSheetProps {
  field?: TemplateField;
  isUsed: boolean;
  onKeep: (details: Details) => void;
  onRemove: () => void;
  onClose: () => void;
}

function FieldSheet({ field, isUsed, onKeep, onRemove, onClose }: FieldSheetProps): ReactElement {
  const form = useSchemaForm(detailsSchema, field ?? { label: '', type: 'text', inTerms: true });
  return (
    <FormSheet
      title={field ? 'Edit field' : 'New field'}
      action={{
        label: 'Done',
        writes: false,
        onPress: form.submit((details) => Promise.resolve(onKeep(details))),
      }}
      other={field && { label: 'Remove', look: 'danger', writes: false, disabled: isUsed, onPress: onRemove }}
      {...{ form, onClose }}
    >
      <TextField label="Label" placeholder="Signing bonus" {...form.bind('label')} />
      <ChipField label="Type" options={optionsOf(FIELD_TYPE_LABELS)} {...form.bind('type')} />
      <Column gap={0}>
        <Toggle label="Required" hint="An offer cannot be sent without it." {...form.bind('required')} />
        <Toggle
          label="Needs approval"
          hint="An offer that sets it must be approved."
          {...form.bind('needsApproval')}
        />
        <Toggle label="In the table of terms" {...form.bind('inTerms')} />
      </Column>
      {isUsed && (
        <Txt kind="quiet">The text uses this field. To remove it, take it out of the text first.</Txt>
      )}
    </FormSheet>
  );
}

/** The fields that a template adds to the standard ones. */
export function OwnFields({
  value: fields,
  onChange,
  error,
  bodyHtml,
}: Bound<TemplateField[]> & { bodyHtml: string }): ReactElement {
  const [open, setOpen] = useState<{ field?: TemplateField }>();
  const edited = open?.field;
  const add = { label: 'Add a field', icon: 'add', onPress: () => setOpen({}) } as const;

  function change(next: TemplateField[]): void {
    setOpen(undefined);
    onChange(next);
  }
  const keep = (details: Details): void =>
    change(
      edited
        ? fields.map((field) => (field.key === edited.key ? { key: field.key, ...details } : field))
        : [...fields, { key: newFieldKey(details.label, fields), ...details }],
    );

  return (
    <>
      {error && <Notice tone="bad" message={error} />}
      {fields.length === 0 ? (
        <Prompt
          icon="pricetags-outline"
          title="No fields of its own"
          message="Add one for each term that differs between offers, such as a bonus or probation."
          action={add}
        />
      ) : (
        <>
          <Txt kind="quiet">
            The offer form asks for these. Put them in the text with the Field and Clause buttons.
          </Txt>
          <RowsCard>
            {fields.map((field) => (
              <ListRow
                key={field.key}
                icon={ICONS[field.type]}
                title={field.label}
                detail={dotted(
                  FIELD_TYPE_LABELS[field.type],
                  field.required ? 'required' : 'optional',
                  field.needsApproval && 'needs approval',
                )}
                onPress={() => setOpen({ field })}
              />
            ))}
          </RowsCard>
          <Button {...add} look="plain" disabled={fields.length >= MAX_TEMPLATE_FIELDS} />
        </>
      )}
      {open && (
        <FieldSheet
          field={edited}
          isUsed={Boolean(edited && usesField(bodyHtml, edited.key))}
          onKeep={keep}
          onRemove={() => change(fields.filter(({ key }) => key !== edited?.key))}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
