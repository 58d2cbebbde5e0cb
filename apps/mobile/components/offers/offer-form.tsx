import { dayIn, dotted } from '@hiring/shared/format';
import { fillLetter, letterheadApi, letterPage, type OfferTemplate } from '@hiring/shared/letters';
import {
  approvalReasons,
  offerTermsSchema,
  type Offer,
  type OfferBasis,
  type OfferTerms,
} from '@hiring/shared/offers';
import { PAY_PERIOD_LABELS } from '@hiring/shared/terms';
import { useState, type ReactElement } from 'react';
import { LetterTextField } from '@/components/letters/letter-text-field';
import { TemplateFieldInputs } from '@/components/letters/template-field-inputs';
import { Button, ChoiceField, CurrencyField, DateField, InstantField, MoneyField } from '@/components/ui';
import { Notice, optionsOf, Page, Row, Section, Txt } from '@/components/ui';
import { api } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { useSchemaForm } from '@/lib/form';
import { useMe } from '@/lib/me';
import { useLeaveGuard } from '@/lib/navigation';
import { startingTerms, valuesFor } from '@/lib/offers/form-values';
import { printPage } from '@/lib/offers/print-page';
import { showFailure } from '@/lib/toast';
import { RangePosition } from './range-position';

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
  const { locale, timeZone, company } = useMe();
  const form = useSchemaForm(offerTermsSchema, startingTerms(basis, templates, timeZone, offer));
  useLeaveGuard(form.unsaved);
  const { salary, currency = range.currency, payPeriod = range.payPeriod, bodyHtml = null } = form.values;
  const [showsUnits, setShowsUnits] = useState(currency !== range.currency || payPeriod !== range.payPeriod);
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

  async function quickPreview(): Promise<void> {
    if (!(await form.trigger()) || !template) return showFailure('Check the marked fields.');
    const zone = company.timeZone;
    const all = { ...facts, ...filled, startDate, expiresAt, timeZone: zone, date: dayIn(new Date(), zone) };
    await printPage(letterPage(fillLetter(template, await api.call(letterheadApi.read), all)));
  }

  const save = form.submit((terms) => onSave({ ...terms, fieldValues }));
  return (
    <Page
      title={`Offer for ${facts.candidateName}`}
      footer={
        <>
          <Button
            label="Print"
            icon="print-outline"
            look="plain"
            onPress={() => quickPreview().catch(showFailure)}
          />
          <Button label="Save and preview" grow writes busy={form.busy} onPress={save} />
        </>
      }
    >
      <Txt kind="quiet">{dotted(facts.jobTitle, facts.department, facts.location)}</Txt>
      {basis.obstacle && <Notice tone="bad" message={basis.obstacle} />}
      {warning && <Notice tone="waiting" message={warning} />}
      <ChoiceField
        label="Template"
        options={templates.map(({ id, name }) => ({ value: id, label: name }))}
        {...templateField}
        onChange={(id) => void changeTemplate(id)}
      />
      <Row top gap="gap">
        <MoneyField
          label={`Salary ${PAY_PERIOD_LABELS[payPeriod]}`}
          grow
          currency={currency}
          {...form.bind('salary')}
        />
        <DateField label="Start date" grow {...form.bind('startDate')} />
      </Row>
      {salary > 0 && <RangePosition pay={filled} range={range} />}
      {showsUnits ? (
        <Row top gap="gap">
          <CurrencyField label="Currency" grow {...form.bind('currency')} />
          <ChoiceField
            label="Paid as an amount"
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
      <InstantField
        label="Expires"
        hint={
          expiresAt && dayIn(expiresAt, timeZone) > startDate ? 'This is after the start date.' : undefined
        }
        {...form.bind('expiresAt')}
      />
      {template && template.fields.length > 0 && (
        <Section title="Other terms">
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
        </Section>
      )}
      {template && <LetterTextField key={template.id} template={template} {...text} />}
      {reasons.length > 0 && (
        <Notice tone="waiting" message={`Needs approval before sending: ${reasons.join('; ')}.`} />
      )}
    </Page>
  );
}
