import { z } from 'zod';
import { endpoint, field, out, pageOf, pageQuery } from '../api';
import { dotted, formatMoneyRange } from '../format';
import {
  EMPLOYMENT_LABELS,
  EMPLOYMENT_TYPES,
  PAY_PERIOD_LABELS,
  PAY_PERIODS,
  WORKPLACE_LABELS,
  WORKPLACES,
} from '../terms';

const careersPageSchema = z.object({
  name: z.string(),
  slug: z.string(),
  locale: z.string(),
  url: z.string(),
  intro: z.string(),
  privacyNotice: z.string(),
});
export type CareersPage = z.output<typeof careersPageSchema>;

const jobSummarySchema = z.object({
  id: out.id,
  url: z.string(),
  title: z.string(),
  department: z.string().nullable(),
  location: z.string(),
  country: z.string().nullable(),
  workplace: z.enum(WORKPLACES),
  employmentType: z.enum(EMPLOYMENT_TYPES),
  /** Null where the range is private. */
  pay: z
    .object({ min: out.money, max: out.money, currency: z.string(), period: z.enum(PAY_PERIODS) })
    .nullable(),
  postedAt: out.instant,
});
export type JobSummary = z.output<typeof jobSummarySchema>;

const publicJobSchema = jobSummarySchema.extend({ descriptionHtml: z.string() });
export type PublicJob = z.output<typeof publicJobSchema>;

const AGREED = ['true', 'on', 'yes', '1'];
const CONSENT_NEEDED = 'Agree to the privacy notice to apply.';

export const applicationFormSchema = z.object({
  name: field.text(200),
  email: field.email,
  phone: field
    .prose(40)
    .refine(
      (phone) => phone === '' || /(?:\p{Nd}\P{Nd}*){5}/u.test(phone),
      'Enter a phone number, or leave this empty.',
    )
    .optional(),
  consent: z.string(CONSENT_NEEDED).refine((value) => AGREED.includes(value.toLowerCase()), CONSENT_NEEDED),
});
export type ApplicationForm = z.output<typeof applicationFormSchema>;

export const careersSettingsSchema = z.object({
  intro: field.prose(1000),
  privacyNotice: field.prose(10_000),
});
export type CareersSettings = z.output<typeof careersSettingsSchema>;

export function standardPrivacyNotice(company: string): string {
  return [
    `${company} stores the details and the CV that you send, and uses them to assess your application and to contact you about it. Only the people involved in hiring can see them.`,
    'Software reads your CV and scores it against the skills, experience and education that the job asks for. The score decides nothing: people make every decision.',
    'Your data is kept until it is deleted. You can withdraw your consent and ask for deletion at any time, and it is then erased within 30 days.',
  ].join('\n\n');
}

export function jobLine({ department, location, workplace, employmentType }: JobSummary): string {
  const place = WORKPLACE_LABELS[workplace];
  return dotted(
    department,
    location,
    place.toLowerCase() !== location.toLowerCase() && place,
    EMPLOYMENT_LABELS[employmentType],
  );
}

export function payLine({ pay }: JobSummary, locale: string): string | null {
  return (
    pay && `${formatMoneyRange(pay.min, pay.max, pay.currency, locale)} ${PAY_PERIOD_LABELS[pay.period]}`
  );
}

const settingsReply = careersSettingsSchema.extend({ url: z.string(), standardNotice: z.string() });

export const careersApi = {
  page: endpoint('GET', '/public/companies/:slug/careers', {
    summary: "Get a company's name, introduction and privacy notice",
    public: true,
    reply: careersPageSchema,
  }),
  jobs: endpoint('GET', '/public/companies/:slug/jobs', {
    summary: "List a company's open jobs, newest first",
    public: true,
    query: pageQuery,
    reply: pageOf(jobSummarySchema),
  }),
  job: endpoint('GET', '/public/companies/:slug/jobs/:id', {
    summary: 'Get an open job. One that is held or closed is a 410',
    public: true,
    reply: publicJobSchema,
  }),
  apply: endpoint('POST', '/public/companies/:slug/jobs/:id/apply', {
    summary: 'Apply with a CV. The answer is the same for a new and a known email address',
    public: true,
    upload: true,
    body: applicationFormSchema,
    status: 202,
  }),
  settings: endpoint('GET', '/careers-settings', {
    summary: "Get the careers page's address and texts",
    reply: settingsReply,
  }),
  saveSettings: endpoint('PUT', '/careers-settings', {
    summary: "Set the careers page's texts. An empty notice means the standard one",
    needs: 'administer',
    body: careersSettingsSchema,
    reply: settingsReply,
  }),
};
