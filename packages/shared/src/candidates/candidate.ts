import { z } from 'zod';
import { can, type Actor } from '../access';
import { endpoint, field, out } from '../api';
import { EDUCATION_LEVELS } from '../terms';
import { applicationSchema } from './application';
import { SOURCES } from './source';

export const MAX_SKILLS = 200;

/** What a CV tells, and staff can overrule. */
export const SCORED_FACTS = ['skills', 'yearsExperience', 'educationLevel'] as const;
export const ERASED_NAME = 'Deleted candidate';

const YEARS = 'Enter a number of years from 0 to 70.';
export const yearsSchema = z.number(YEARS).min(0, YEARS).max(70, YEARS);

export const candidateFieldsSchema = z.object({
  name: field.text(),
  email: field.email,
  phone: field.prose(40).nullish(),
  source: z.enum(SOURCES, 'Choose a source.'),
  skills: z.array(field.text(100)).max(MAX_SKILLS, `List at most ${MAX_SKILLS} skills.`).optional(),
  yearsExperience: yearsSchema.nullish(),
  educationLevel: z.enum(EDUCATION_LEVELS).nullish(),
});
export type CandidateFields = z.output<typeof candidateFieldsSchema>;

export const newCandidateSchema = candidateFieldsSchema.extend({
  /** Also adds them to this requisition. */
  requisitionId: field.id.nullish(),
});
export type NewCandidate = z.output<typeof newCandidateSchema>;

const CANDIDATE_ACTIONS = ['note', 'edit', 'apply', 'email', 'merge', 'request_deletion'] as const;
export type CandidateAction = (typeof CANDIDATE_ACTIONS)[number];

export function candidateActions(actor: Actor, candidate: { deletedAt: unknown }): CandidateAction[] {
  if (candidate.deletedAt) return [];
  return can(actor, 'recruit') ? [...CANDIDATE_ACTIONS] : ['note'];
}

export const profileSchema = z.object({
  id: out.id,
  companyId: out.id,
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  source: z.enum(SOURCES),
  skills: z.array(z.string()),
  yearsExperience: z.number().nullable(),
  educationLevel: z.enum(EDUCATION_LEVELS).nullable(),
  createdAt: out.instant,
  deletedAt: out.instant.nullable(),
});

export const candidateSchema = profileSchema.extend({
  /** Those that the caller may see, newest first. */
  applications: z.array(applicationSchema),
  actions: z.array(z.enum(CANDIDATE_ACTIONS)),
});
export type Candidate = z.output<typeof candidateSchema>;

export const candidateApi = {
  create: endpoint('POST', '/candidates', {
    summary: 'Add a candidate. A known email is a 409 with its `candidateId`',
    needs: 'recruit',
    body: newCandidateSchema,
    reply: candidateSchema,
    status: 201,
  }),
  read: endpoint('GET', '/candidates/:id', {
    summary: 'A candidate, with their applications',
    reply: candidateSchema,
  }),
  update: endpoint('PATCH', '/candidates/:id', {
    summary: "Correct a candidate's details, which rescores their applications",
    needs: 'recruit',
    body: candidateFieldsSchema.partial(),
    reply: candidateSchema,
  }),
  addDetails: endpoint('POST', '/candidates/:id/details', {
    summary: 'Merge details that were refused as a duplicate into the existing record',
    needs: 'recruit',
    body: newCandidateSchema,
    reply: candidateSchema,
  }),
  merge: endpoint('POST', '/candidates/:id/merge', {
    summary: 'Merge another record into this one, keeping everything from both',
    needs: 'recruit',
    body: z.object({ duplicateId: field.id }),
    reply: candidateSchema,
  }),
};
