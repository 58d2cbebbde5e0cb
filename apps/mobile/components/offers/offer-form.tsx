import { dayIn, dotted } from '@hiring/shared/format';
import { fillLetter, letterPage, type OfferTemplate } from '@hiring/shared/letters';
import {
  approvalReasons,
  offerTermsSchema,
  type Offer,
  type OfferBasis,
  type OfferTerms,
} from '@hiring/shared/offers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { LetterPreview } from '@/components/letters/letter-preview';
import { LetterTextField } from '@/components/letters/letter-text-field';
import { TemplateFieldInputs } from '@/components/letters/template-field-inputs';
import {
  Button,
  Card,
  ChoiceField,
  DateField,
  FormPage,
  InstantField,
  Notice,
  Section,
  Txt,
} from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { useSchemaForm } from '@/lib/form';
import { useLetterhead } from '@/lib/letters/queries';
import { useMe } from '@/lib/me';
import { startingTerms, valuesFor } from '@/lib/offers/form-values';
import { printPage } from '@/lib/offers/print-page';
import { showFailure } from '@/lib/toast';
import { PayFields } from './pay-fields';

interface OfferFormProps {
  basis: OfferBasis;
  templates: OfferTemplate[];
  /** The offer that is edited or revised. */
  offer?: Offer;
  /** What saving will undo. */
  warning?: string | false;
  onSave: (terms: OfferTerms) => Promise<unknown>;
}

export function OfferForm({ basis, templates, offer, warning, onSave }: OfferFormProps): ReactElement {
  const { facts, range } = basis;
  const { locale, timeZone, company, can } = useMe();
  const form = useSchemaForm(offerTermsSchema, startingTerms(basis, templates, timeZone, offer));
  const letterhead = useLetterhead().data;
  const { salary, currency = range.currency, payPeriod = range.payPeriod, bodyHtml = null } = form.values;
  const template = templates.find(({ id }) => id === form.values.templateId);
  const fieldValues = template ? valuesFor(template, form.values.fieldValues) : {};
  const filled = { salary, currency, payPeriod, fieldValues, bodyHtml };
  const reasons = template && salary > 0 ? approvalReasons(filled, range, template, locale) : [];
  const [templateField, text] = [form.bind('templateId'), form.bind('bodyHtml')];
  const { startDate, expiresAt } = form.values;

  async function changeTemplate(id: string): Promise<void> {
    if (id === template?.id) return;
    const question = {
      title: 'Lose the adjusted text?',
      message: 'The other template has its own.',
      yes: 'Change',
    };
    if (bodyHtml !== null && !(await confirm(question))) return;
    text.onChange(null);
    templateField.onChange(id);
  }

  const zone = company.timeZone;
  const dates = { startDate, expiresAt, timeZone: zone, date: dayIn(new Date(), zone) };
  const isValid = offerTermsSchema.safeParse(form.values).success;
  const letter =
    template && letterhead && isValid && fillLetter(template, letterhead, { ...facts, ...filled, ...dates });

  return (
    <FormPage
      title={`Offer for ${facts.candidateName}`}
      form={form}
      saveLabel="Save and preview"
      onSave={(terms) => onSave({ ...terms, fieldValues })}
      before={
        <Button
          label="Print"
          icon="print-outline"
          look="plain"
          disabled={!letter}
          onPress={() => letter && printPage(letterPage(letter)).catch(showFailure)}
        />
      }
    >
      <Txt kind="quiet">{dotted(facts.jobTitle, facts.department, facts.location)}</Txt>
      {basis.obstacle && <Notice tone="bad" message={basis.obstacle} />}
      {!basis.obstacle && !basis.hasSeat && (
        <Notice
          tone="waiting"
          message="Every seat is filled or held by another offer. You can draft this one, and send it once a seat is free."
        />
      )}
      {warning && <Notice tone="waiting" message={warning} />}
      <Card>
        <ChoiceField
          label="Template"
          options={templates.map(({ id, name }) => ({ value: id, label: name }))}
          {...templateField}
          onChange={(id) => void changeTemplate(id)}
        />
        <PayFields form={form} pay={filled} range={range} />
        <DateField label="Start date" {...form.bind('startDate')} />
        <InstantField
          label="Expires"
          hint={
            expiresAt && dayIn(expiresAt, timeZone) > startDate ? 'This is after the start date.' : undefined
          }
          {...form.bind('expiresAt')}
        />
      </Card>
      {template && (
        <Section title="Other terms">
          <Card>
            <TemplateFieldInputs
              fields={template.fields}
              currency={currency}
              values={fieldValues}
              errors={Object.fromEntries(
                template.fields.map(({ key }) => [key, form.bind(`fieldValues.${key}`).error]),
              )}
              onChange={(values) =>
                form.bind('fieldValues').onChange({ ...form.values.fieldValues, ...values })
              }
            />
            <LetterTextField key={template.id} template={template} {...text} />
          </Card>
        </Section>
      )}
      {reasons.length > 0 && (
        <Notice tone="waiting" message={`Needs approval before sending: ${reasons.join('; ')}.`} />
      )}
      {letterhead && (
        <Section
          title="Preview"
          aside={
            can('administer') && (
              <Button
                label="Edit letterhead"
                look="link"
                onPress={() => router.push('/settings/letterhead')}
              />
            )
          }
        >
          {letter ? (
            <LetterPreview letter={letter} />
          ) : (
            <Txt color="quiet">The letter shows here once the terms above are complete.</Txt>
          )}
        </Section>
      )}
    </FormPage>
  );
}
