import { z } from 'zod';
import { endpoint, field, out, pageOf, pageQuery } from '../api';
import { EDUCATION_LEVELS } from '../terms';
import { applicationSchema } from './application';
import { profileSchema, yearsSchema } from './candidate';
import { SOURCES } from './source';

export const SORTS = ['date', 'score'] as const;
export type Sort = (typeof SORTS)[number];
export const SORT_LABELS: Record<Sort, string> = { date: 'Newest', score: 'Best score' };

export const scoreSchema = field.whole(0, 100);

export const candidateQuery = pageQuery.extend({
  q: field.prose(200).optional(),
  requisitionId: field.id.optional(),
  /** `first` stands for the company's first stage, which holds the new applicants. */
  stageId: z.union([field.id, z.literal('first')], 'Choose one from the list.').optional(),
  /** All are required. */
  skills: field.queryList(field.text(100), 20).optional(),
  minYears: field.queryNumber(yearsSchema).optional(),
  /** This level or a higher one. */
  education: z.enum(EDUCATION_LEVELS).optional(),
  source: z.enum(SOURCES).optional(),
  scoreMin: field.queryNumber(scoreSchema).optional(),
  scoreMax: field.queryNumber(scoreSchema).optional(),
  sort: z.enum(SORTS).default('date'),
});
export type CandidateQuery = z.output<typeof candidateQuery>;
export type CandidateFilters = Partial<Omit<CandidateQuery, 'limit' | 'cursor'>>;

export const candidateRowSchema = profileSchema.extend({
  /** That of the filtered requisition, or else their best that the caller may see. */
  score: z.int().nullable(),
  /** The application that the filters point at, or else their best-scored one. */
  application: applicationSchema
    .pick({
      id: true,
      requisitionId: true,
      requisitionTitle: true,
      stageId: true,
      stageName: true,
      stageKind: true,
      hasUnsignedOffer: true,
    })
    .extend({ appliedAt: out.instant })
    .nullable(),
  applicationCount: z.int(),
});
export type CandidateRow = z.output<typeof candidateRowSchema>;

export const candidateSearchApi = {
  list: endpoint('GET', '/candidates', {
    summary: 'Search and filter candidates',
    query: candidateQuery,
    reply: pageOf(candidateRowSchema),
  }),
  count: endpoint('GET', '/candidate-count', {
    summary: 'How many candidates you may see',
    reply: z.object({ count: z.int() }),
  }),
};
