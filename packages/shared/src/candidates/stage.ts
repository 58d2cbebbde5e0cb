import { z } from 'zod';
import { endpoint, field, out, pageOf } from '../api';

export const STAGE_KINDS = ['active', 'hired', 'rejected'] as const;
export type StageKind = (typeof STAGE_KINDS)[number];

export const STAGE_KIND_LABELS: Record<StageKind, string> = {
  active: 'In progress',
  hired: 'Counts as hired',
  rejected: 'Counts as rejected',
};

export const MAX_STAGES = 30;

export const DEFAULT_STAGES: { name: string; kind: StageKind }[] = [
  { name: 'Applied', kind: 'active' },
  { name: 'Screening', kind: 'active' },
  { name: 'Interview', kind: 'active' },
  { name: 'Offer', kind: 'active' },
  { name: 'Hired', kind: 'hired' },
  { name: 'Rejected', kind: 'rejected' },
];

export const stageSchema = z.object({
  id: out.id,
  companyId: out.id,
  name: z.string(),
  order: z.int(),
  kind: z.enum(STAGE_KINDS),
});
export type Stage = z.output<typeof stageSchema>;

type Position = Pick<Stage, 'kind' | 'order'>;
const PROGRESS: StageKind[] = ['rejected', 'active', 'hired'];

/** A hire is furthest along and a rejection least, wherever their stages stand in the list. */
export function isFurtherAlong(stage: Position, other: Position): boolean {
  return (PROGRESS.indexOf(stage.kind) - PROGRESS.indexOf(other.kind) || stage.order - other.order) > 0;
}

/** Where a removed stage's applications may go. Removing a stage never hires or rejects anyone. */
export function replacementsFor<Each extends Pick<Stage, 'id' | 'kind'>>(stage: Each, all: Each[]): Each[] {
  return all.filter(({ id, kind }) => kind === stage.kind && id !== stage.id);
}

export const newStageSchema = z.object({
  name: field.text(40),
  kind: z.enum(STAGE_KINDS).default('active'),
});

const stages = pageOf(stageSchema);

export const stageApi = {
  list: endpoint('GET', '/stages', { summary: 'The pipeline stages, in order', reply: stages }),
  create: endpoint('POST', '/stages', {
    summary: 'Add a stage, after the last one of its kind',
    needs: 'administer',
    body: newStageSchema,
    reply: stageSchema,
    status: 201,
  }),
  reorder: endpoint('PUT', '/stages/order', {
    summary: 'Put all the stages in a new order',
    needs: 'administer',
    body: z.object({ stageIds: z.array(field.id).max(MAX_STAGES) }),
    reply: stages,
  }),
  rename: endpoint('PATCH', '/stages/:id', {
    summary: 'Rename a stage',
    needs: 'administer',
    body: newStageSchema.pick({ name: true }),
    reply: stageSchema,
  }),
  remove: endpoint('DELETE', '/stages/:id', {
    summary: 'Remove a stage, moving its applications to another of the same kind',
    needs: 'administer',
    query: z.object({ moveTo: field.id.optional() }),
    reply: stages,
  }),
};
