import { z } from 'zod';
import { endpoint, field, LIMITS, out, pageOf, pageQuery } from '../api';
import { EDUCATION_LEVELS } from '../terms';
import { SOURCES } from './source';
import { STAGE_KINDS } from './stage';

export const scoredOnSchema = z.object({
  yearsExperience: z.number().nullable(),
  educationLevel: z.enum(EDUCATION_LEVELS).nullable(),
});

export const breakdownSchema = z.object({
  skills: z.number(),
  experience: z.number(),
  education: z.number(),
});

export const applicationSchema = z.object({
  id: out.id,
  candidateId: out.id,
  candidateName: z.string(),
  requisitionId: out.id,
  requisitionTitle: z.string(),
  stageId: out.id,
  stageName: z.string(),
  stageKind: z.enum(STAGE_KINDS),
  source: z.enum(SOURCES),
  score: z.int().nullable(),
  scoreBreakdown: breakdownSchema.nullable(),
  /** In the requisition's spelling. */
  matchedSkills: z.array(z.string()),
  scoredOn: scoredOnSchema.nullable(),
  requirements: z.object({
    requiredSkills: z.array(z.string()),
    minYears: z.int(),
    educationLevel: z.enum(EDUCATION_LEVELS),
  }),
  appliedAt: out.instant,
  hiredAt: out.instant.nullable(),
  /** A rejection would withdraw it. */
  hasUnsignedOffer: z.boolean(),
  actions: z.array(z.enum(['move'])),
});
export type Application = z.output<typeof applicationSchema>;

/** In a rejection email, these stand for each candidate's name and job. */
export const REJECTION_MARKS = { name: '{name}', job: '{job}' } as const;

export const STANDARD_REJECTION = {
  subject: 'Your application for {job}',
  body: [
    'Dear {name},',
    'Thank you for applying for {job}, and for the time that you have given us. We have decided not to take your application further.',
    'We wish you well in your search.',
  ].join('\n\n'),
};

export function fillRejection(text: string, values: Record<keyof typeof REJECTION_MARKS, string>): string {
  return text.replace(/\{(name|job)\}/g, (_, mark: keyof typeof REJECTION_MARKS) => values[mark]);
}

function rejectionText(text: z.ZodString): z.ZodString {
  return text.refine(
    (value) => !/\{\w+\}/.test(fillRejection(value, { name: '', job: '' })),
    'Only {name} and {job} are filled in.',
  );
}

export const rejectionEmailSchema = z.object({
  subject: rejectionText(field.text(200)),
  body: rejectionText(field.prose(LIMITS.noteChars).min(1, 'This is required.')),
});
export type RejectionEmail = z.output<typeof rejectionEmailSchema>;

export const moveSchema = z.object({
  stageId: field.id,
  /** For the timeline. The candidate is never sent it. */
  reason: field.prose(1000).optional(),
  /** Only with a move to a rejected stage. */
  email: rejectionEmailSchema.optional(),
});
export type Move = z.output<typeof moveSchema>;

export const applicationApi = {
  create: endpoint('POST', '/applications', {
    summary: 'Add a candidate to a requisition, in the first stage',
    needs: 'recruit',
    body: z.object({ candidateId: field.id, requisitionId: field.id, source: z.enum(SOURCES).optional() }),
    reply: applicationSchema,
    status: 201,
  }),
  list: endpoint('GET', '/applications', {
    summary: 'Applications, newest first',
    query: pageQuery.extend({
      requisitionId: field.id.optional(),
      candidateId: field.id.optional(),
      stageId: field.id.optional(),
    }),
    reply: pageOf(applicationSchema),
  }),
  read: endpoint('GET', '/applications/:id', {
    summary: 'An application, with its score',
    reply: applicationSchema,
  }),
  move: endpoint('POST', '/applications/:id/stage', {
    summary: 'Move an application to a stage',
    needs: 'recruit',
    body: moveSchema,
    reply: applicationSchema,
  }),
  moveMany: endpoint('POST', '/applications/stage', {
    summary: 'Move several applications to one stage: all of them, or none',
    needs: 'recruit',
    body: moveSchema.extend({
      applicationIds: z
        .array(field.id)
        .min(1, 'Choose at least one application.')
        .max(LIMITS.pageRows, `Move at most ${LIMITS.pageRows} applications at once.`),
    }),
    reply: z.object({ moved: z.int() }),
  }),
};
