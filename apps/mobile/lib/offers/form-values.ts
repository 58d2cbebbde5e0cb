import type { FieldValues, OfferTemplate } from '@hiring/shared/letters';
import { suggestedExpiry, suggestedStart } from '@hiring/shared/offers';
import type { Offer, OfferBasis, OfferTerms } from '@hiring/shared/offers';

/** A new offer starts from its requisition; an edit or a revision from the offer before. */
export function startingTerms(
  { facts, range, targetStartDate }: OfferBasis,
  templates: OfferTemplate[],
  zone: string,
  offer?: Offer,
): Partial<OfferTerms> {
  const now = new Date();
  if (offer) {
    const { templateId, salary, currency, payPeriod, startDate, fieldValues, bodyHtml } = offer;
    const isKept = offer.status === 'draft' && new Date(offer.expiresAt) > now;
    const expiresAt = isKept ? offer.expiresAt : suggestedExpiry(now, zone);
    return { templateId, salary, currency, payPeriod, startDate, expiresAt, fieldValues, bodyHtml };
  }
  const suited = templates.find(({ employmentType }) => employmentType === facts.employmentType);
  const { salaryMin, salaryMax, currency, payPeriod } = range;
  return {
    templateId: (suited ?? templates[0])?.id,
    salary:
      salaryMin === null || salaryMax === null ? undefined : Math.round((salaryMin + salaryMax) * 50) / 100,
    currency,
    payPeriod,
    startDate: suggestedStart(targetStartDate, now, zone),
    expiresAt: suggestedExpiry(now, zone),
    fieldValues: {},
    bodyHtml: null,
  };
}

/** The values that a template has a field for. The others stay in the form, in case the choice is changed back. */
export function valuesFor({ fields }: OfferTemplate, values: FieldValues = {}): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(([name]) => fields.some(({ key }) => key === name)),
  );
}
