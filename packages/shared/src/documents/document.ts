import { z } from 'zod';
import { can, type Actor } from '../access';
import { endpoint, field, LIMITS, out, pageOf, pageQuery } from '../api';
import { EDUCATION_LEVELS } from '../terms';

export const PDF = 'application/pdf';
export const DOCX = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

export const CV_LIMITS = { pages: 50, unpackedBytes: 100 * 1024 * 1024, seconds: 20 } as const;

export const DOCUMENT_KINDS = ['cv', 'other', 'offer_signed'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];
export const DOCUMENT_KIND_LABELS: Record<DocumentKind, string> = {
  cv: 'CV',
  other: 'File',
  offer_signed: 'Signed offer',
};

/** What was read from a CV. A fact that it does not state is null. */
export const cvFactsSchema = z.object({
  name: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  skills: z.array(z.string()),
  yearsExperience: z.number(),
  educationLevel: z.enum(EDUCATION_LEVELS),
});
export type CvFacts = z.output<typeof cvFactsSchema>;

export const documentSchema = z.object({
  id: out.id,
  candidateId: out.id,
  applicationId: out.id.nullable(),
  kind: z.enum(DOCUMENT_KINDS),
  fileName: z.string(),
  fileKey: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
  uploadedBy: out.id.nullable(),
  parseStatus: z.enum(['pending', 'done', 'failed']),
  parseError: z.string().nullable(),
  parsed: cvFactsSchema.nullable(),
  createdAt: out.instant,
  actions: z.array(z.enum(['retry', 'delete'])),
});
export type CandidateDocument = z.output<typeof documentSchema>;

export function documentActions(
  actor: Actor,
  { kind, parseStatus }: Pick<CandidateDocument, 'kind' | 'parseStatus'>,
): CandidateDocument['actions'] {
  if (!can(actor, 'recruit') || kind === 'offer_signed') return [];
  return parseStatus === 'failed' ? ['retry', 'delete'] : ['delete'];
}

export function formatFileSize(bytes: number): string {
  return bytes < 1024 * 1000
    ? `${Math.max(1, Math.round(bytes / 1024))} KB`
    : `${Number((bytes / 1024 / 1024).toFixed(1))} MB`;
}

/** Why a file cannot be sent, as far as its size tells. The server judges its type, by its content. */
export function fileSizeProblem(name: string, bytes: number): string | undefined {
  if (bytes === 0) return `“${name}” is empty.`;
  if (bytes <= LIMITS.fileBytes) return undefined;
  return `“${name}” is too large. A file may be at most ${formatFileSize(LIMITS.fileBytes)}.`;
}

export const documentApi = {
  upload: endpoint('POST', '/candidates/:id/documents', {
    summary: 'Add a PDF or DOCX to a candidate. A CV is then read in the background',
    needs: 'recruit',
    upload: true,
    body: z.object({
      kind: z.enum(['cv', 'other'], 'Use cv or other.').default('cv'),
      applicationId: z.union([field.id, z.literal('')], 'Choose one from the list.').optional(),
    }),
    reply: documentSchema,
    status: 201,
  }),
  list: endpoint('GET', '/candidates/:id/documents', {
    summary: "List a candidate's documents, newest first",
    query: pageQuery,
    reply: pageOf(documentSchema),
  }),
  read: endpoint('GET', '/documents/:id', { summary: 'Get a document', reply: documentSchema }),
  url: endpoint('GET', '/documents/:id/url', {
    summary: 'Get a download link that works for five minutes',
    reply: out.link,
  }),
  html: endpoint('GET', '/documents/:id/html', {
    summary: "Get a DOCX's text as cleaned HTML, for reading",
    reply: z.object({ html: z.string() }),
  }),
  retry: endpoint('POST', '/documents/:id/retry', {
    summary: 'Read a failed CV again',
    needs: 'recruit',
    reply: documentSchema,
  }),
  remove: endpoint('DELETE', '/documents/:id', {
    summary: 'Delete a document and its file',
    needs: 'recruit',
  }),
  viewerFile: endpoint('GET', '/public/pdf-viewer/:folder/:file', {
    summary: "Get a script or font of the staff app's PDF viewer",
    public: true,
  }),
  readCv: endpoint('POST', '/cv/read', {
    summary: 'Read a CV without storing it, to fill in a form',
    needs: 'recruit',
    upload: true,
    body: z.object({}),
    reply: cvFactsSchema,
  }),
};
