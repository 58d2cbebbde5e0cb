import { z } from 'zod';
import { endpoint, field, out } from '../api';

export const companySchema = z.object({
  id: out.id,
  name: z.string(),
  slug: z.string(),
  status: z.enum(['active', 'suspended']),
  timeZone: z.string(),
  currency: z.string(),
  locale: z.string(),
  planYearStartMonth: z.int(),
  createdAt: out.instant,
});
export type Company = z.output<typeof companySchema>;

export const companySettingsSchema = z.object({
  name: field.text(120),
  timeZone: field.timeZone,
  currency: field.currency,
  locale: field.locale,
  planYearStartMonth: field.whole(1, 12),
});

export const companyApi = {
  update: endpoint('PATCH', '/company', {
    summary: "Change the company's settings",
    needs: 'administer',
    body: companySettingsSchema.partial(),
    reply: companySchema,
  }),
};
