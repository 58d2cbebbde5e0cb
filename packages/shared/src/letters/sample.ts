import { dayIn, instantAt, shiftDay } from '../format';
import type { EmploymentType } from '../terms';
import type { FieldType, TemplateField } from './fields';
import type { LetterFacts } from './letter';
import type { FieldValue } from './values';

/** An invented offer, for previewing a template. */
export function sampleFacts(
  fields: TemplateField[],
  { currency, timeZone }: { currency: string; timeZone: string },
  { employmentType, withOptional }: { employmentType: EmploymentType; withOptional: boolean },
): LetterFacts {
  const date = dayIn(new Date(), timeZone);
  const samples: Record<FieldType, FieldValue> = {
    text: 'Sample text',
    money: 5000,
    number: 24,
    date: shiftDay(date, 225),
    yes_no: true,
  };
  const sampleOf = ({ type, label }: TemplateField): FieldValue =>
    type === 'number' && /^(?:months|weeks)\b/i.test(label) ? 3 : samples[type];
  const given = fields.filter(({ required }) => required || withOptional);
  return {
    candidateName: 'Alex Example',
    candidateEmail: 'alex@example.com',
    jobTitle: 'Data Analyst',
    department: 'Finance',
    location: 'Head office',
    workplace: 'hybrid',
    employmentType,
    managerName: 'Robin Sample',
    ...(employmentType === 'contract'
      ? { salary: 75, payPeriod: 'hour' }
      : { salary: 66_000, payPeriod: 'year' }),
    currency,
    startDate: shiftDay(date, 45),
    expiresAt: instantAt(shiftDay(date, 7), '17:00', timeZone).toISOString(),
    timeZone,
    date,
    fieldValues: Object.fromEntries(given.map((field) => [field.key, sampleOf(field)])),
  };
}
