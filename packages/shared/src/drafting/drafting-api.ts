import { z } from 'zod';
import { endpoint, field } from '../api';
import { companyTextSchema, jobFactsSchema, LANGUAGES, LENGTHS, REWRITES, TONES } from './facts';
import { findingSchema } from './review/finding';

export const DRAFT_UNAVAILABLE = 'Draft unavailable, write manually';

/** Why a model gave no draft, as an admin is told in Settings. */
export const MODEL_FAULTS = {
  not_set_up: 'No model is set up yet.',
  missing_file: 'AI_MODEL names a file that does not exist.',
  unreachable: 'The model server at AI_BASE_URL cannot be reached.',
  not_authorised: 'The model server refused the key in AI_API_KEY.',
  unknown_model: 'The model server does not know this address or model. Check AI_BASE_URL and AI_MODEL.',
  loading: 'The model server is still loading its model.',
  busy: 'Too many drafts are waiting for the model.',
  silent: 'The model stopped answering.',
  too_long: 'The request is too long for the model. Shorten the notes.',
  refused: 'The model declined to write this.',
  cut_off: 'The model’s reply was cut off.',
  invalid: 'The model’s reply was not in the form asked for.',
  cannot_load: 'The model file could not be loaded. It may be damaged, or memory may be short.',
  crashed: 'The model’s process ended unexpectedly. Memory may be short.',
  failed: 'The model reported an error.',
} as const;
export type ModelFault = keyof typeof MODEL_FAULTS;

export const draftRequestSchema = jobFactsSchema.extend({
  tone: z.enum(TONES).default('friendly'),
  length: z.enum(LENGTHS).default('standard'),
  language: z.enum(LANGUAGES).default('en'),
});
export type DraftRequest = z.output<typeof draftRequestSchema>;

export const rewriteRequestSchema = jobFactsSchema
  .extend({
    heading: field.prose(200).default(''),
    html: field.prose(6000).min(1, 'This section has no text to rewrite.'),
    rewrite: z.enum(REWRITES),
    instruction: field.prose(300).default(''),
  })
  .refine(({ rewrite, instruction }) => rewrite !== 'custom' || instruction, {
    path: ['instruction'],
    error: 'Say what to change.',
  });
export type RewriteRequest = z.output<typeof rewriteRequestSchema>;

export const draftSchema = z.object({ html: z.string(), findings: z.array(findingSchema) });
export type Draft = z.output<typeof draftSchema>;

/** The data of one server-sent event. A stream ends with `done` or `failed`. */
export type DraftEvent =
  | { type: 'progress'; html: string; ahead: number }
  | ({ type: 'done' } & Draft)
  | { type: 'failed'; code: string; message: string; reason?: ModelFault };

export const modelStatusSchema = z.object({
  backend: z.enum(['embedded', 'server']),
  model: z.string(),
  state: z.enum(['not_set_up', 'downloading', 'ready', 'failing']),
  problem: z.string().nullable(),
  /** Present while the default model is not complete on disk. */
  download: z.object({ receivedBytes: z.number(), totalBytes: z.number() }).nullable(),
  actions: z.array(z.enum(['set_up', 'pause', 'test'])),
});
export type ModelStatus = z.output<typeof modelStatusSchema>;

export const gigabytes = (bytes: number): string => `${(bytes / 1e9).toFixed(1)} GB`;

const STREAMS = 'Nothing is stored. Streamed with `Accept: text/event-stream`.';

export const draftingApi = {
  draft: endpoint('POST', '/ai/job-description', {
    summary: `Draft a job description. ${STREAMS}`,
    body: draftRequestSchema,
    reply: draftSchema,
  }),
  rewrite: endpoint('POST', '/ai/job-description/section', {
    summary: `Rewrite one section of a job description. ${STREAMS}`,
    body: rewriteRequestSchema,
    reply: draftSchema,
  }),
  model: endpoint('GET', '/ai/model', {
    summary: 'Which model drafts, and whether it is ready',
    reply: modelStatusSchema,
  }),
  setUp: endpoint('POST', '/ai/model/download', {
    summary: 'Start or resume the download of the default model',
    needs: 'administer',
    reply: modelStatusSchema,
    status: 202,
  }),
  pause: endpoint('DELETE', '/ai/model/download', {
    summary: 'Pause the download',
    needs: 'administer',
    reply: modelStatusSchema,
  }),
  test: endpoint('POST', '/ai/model/test', {
    summary: 'Have the model write one sentence',
    needs: 'administer',
    reply: z.object({ problem: z.string().nullable(), seconds: z.number() }),
  }),
  companyText: endpoint('GET', '/company/posting-text', {
    summary: "The company's own text for postings",
    reply: companyTextSchema,
  }),
  saveCompanyText: endpoint('PUT', '/company/posting-text', {
    summary: "Change the company's own text for postings",
    needs: 'administer',
    body: companyTextSchema,
    reply: companyTextSchema,
  }),
};
