import { z } from 'zod';
import { endpoint, field, out } from '../api';
import { SOURCES, STAGE_KINDS } from '../candidates';

export const analyticsQuery = z
  .object({ from: field.day.optional(), to: field.day.optional(), requisitionId: field.id.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The last day cannot be before the first.',
  });
export type AnalyticsQuery = z.output<typeof analyticsQuery>;

export const analyticsSchema = z.object({
  applications: z.int(),
  funnel: z.array(
    z.object({
      stageId: out.id,
      name: z.string(),
      kind: z.enum(STAGE_KINDS),
      /** Applications that are in the stage now. */
      count: z.int(),
      /** Applications that have ever been in it. */
      reached: z.int(),
    }),
  ),
  /** Only sources with applicants, the largest first. `rate` is hires ÷ applicants, from 0 to 1. */
  sources: z.array(
    z.object({ source: z.enum(SOURCES), applicants: z.int(), hires: z.int(), rate: z.number() }),
  ),
  /** The hires that the median is taken over. */
  hires: z.int(),
  medianTimeToHireDays: z.number().nullable(),
});
export type Analytics = z.output<typeof analyticsSchema>;

export const analyticsApi = {
  read: endpoint('GET', '/analytics', {
    summary: "The funnel, source effectiveness and median time-to-hire, by days in the company's zone",
    query: analyticsQuery,
    reply: analyticsSchema,
  }),
};
