import { z } from 'zod';
import { endpoint, field, out } from '../api';
import { PAY_PERIODS } from '../terms';
import { offerChangeSchema } from './changes';
import type { OfferState } from './status';

export const CONSENT_WORDING =
  'I have read this letter and accept its terms. I agree to sign it electronically, and that my typed name is my signature.';

/** The grid that a drawn signature's points lie on. */
export const DRAWING = { width: 600, height: 200, maxPoints: 5000 } as const;

const drawingSchema = z
  .array(
    z.array(z.tuple([z.number().min(0).max(DRAWING.width), z.number().min(0).max(DRAWING.height)])).min(1),
  )
  .refine(
    (strokes) => strokes.flat().length <= DRAWING.maxPoints,
    `A drawing has at most ${DRAWING.maxPoints} points. Clear it and draw again.`,
  );
export type Drawing = z.output<typeof drawingSchema>;

export const signatureSchema = z.object({
  consent: z.literal(true, 'Tick the box to agree.'),
  signerName: field.text(120).regex(/\p{L}/u, 'Type your full name.'),
  drawing: drawingSchema.optional(),
  code: z
    .string()
    .max(20)
    .overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''))
    .optional(),
});
export type Signature = z.output<typeof signatureSchema>;

export const declineSchema = z.object({ reason: field.prose(2000).optional() });

/** What a signing link leads to. Only `open` can be signed. */
export const LINK_STATES = [
  'open',
  'signed',
  'declined',
  'expired',
  'withdrawn',
  'replaced',
  'resent',
  'void',
  'unavailable',
] as const;
export type LinkState = (typeof LINK_STATES)[number];

export function linkStateOf({ status, replaced, voidedAt }: OfferState, isRetired: boolean): LinkState {
  if (isRetired) return 'resent';
  if (status === 'signed') return voidedAt ? 'void' : 'signed';
  if (replaced) return 'replaced';
  return status === 'draft' || status === 'sent' || status === 'viewed' ? 'open' : status;
}

export function explainLink(
  state: Exclude<LinkState, 'open'>,
  company: string,
): [title: string, text: string] {
  const explanations: Record<typeof state, [string, string]> = {
    signed: ['This offer is signed', `The signed letter has gone to ${company}, and to you by email.`],
    declined: ['This offer was declined', `${company} has been told. If that was a mistake, contact them.`],
    expired: ['This offer has expired', `If you still want to accept it, ask ${company} for more time.`],
    withdrawn: ['This offer was withdrawn', `${company} has withdrawn it, so it can no longer be signed.`],
    replaced: [
      'This offer was replaced',
      `${company} has revised it. The new version comes in an email of its own, with a new link.`,
    ],
    resent: ['There is a newer link', `${company} sent this offer again. Use the link in the newest email.`],
    void: ['This offer is void', `${company} has recorded it as void. Contact them with any questions.`],
    unavailable: ['This offer is not available', `It cannot be opened at present. Contact ${company}.`],
  };
  return explanations[state];
}

export const signingPageSchema = z.object({
  state: z.enum(LINK_STATES),
  companyName: z.string(),
  /** Given only while the link opens the letter: a dead one shows nothing of the offer. */
  letter: z
    .object({
      candidateName: z.string(),
      jobTitle: z.string(),
      salary: out.money,
      currency: z.string(),
      payPeriod: z.enum(PAY_PERIODS),
      startDate: out.day,
      /** How the company writes amounts. */
      locale: z.string(),
      html: z.string(),
      /** Relative to the server. Once the offer is signed, it gives the sealed PDF. */
      pdfPath: z.string(),
      message: z.string().nullable(),
      changes: z.array(offerChangeSchema),
      expiresAt: out.instant,
      timeZone: z.string(),
      requiresCode: z.boolean(),
      signedAt: out.instant.nullable(),
      signerName: z.string().nullable(),
    })
    .nullable(),
});
export type SigningPage = z.output<typeof signingPageSchema>;

const page = { public: true, reply: signingPageSchema } as const;

export const signingApi = {
  read: endpoint('GET', '/public/offers/:token', {
    ...page,
    summary: 'What a signing link leads to. It changes nothing',
  }),
  pdf: endpoint('GET', '/public/offers/:token/pdf', { public: true, summary: "The link's PDF" }),
  view: endpoint('POST', '/public/offers/:token/view', {
    ...page,
    summary: 'Record that a person has started to read the offer',
  }),
  sendCode: endpoint('POST', '/public/offers/:token/code', {
    public: true,
    summary: 'Email the code that signing needs, where the company requires one',
    status: 202,
  }),
  sign: endpoint('POST', '/public/offers/:token/sign', {
    ...page,
    summary: 'Sign the offer',
    body: signatureSchema,
  }),
  decline: endpoint('POST', '/public/offers/:token/decline', {
    ...page,
    summary: 'Decline the offer',
    body: declineSchema,
  }),
  copy: endpoint('GET', '/public/offer-copies/:ticket', {
    ...page,
    summary: "Staff's read-only copy of the signing page",
  }),
  copyPdf: endpoint('GET', '/public/offer-copies/:ticket/pdf', { public: true, summary: "The copy's PDF" }),
  certificate: endpoint('GET', '/public/seal-certificate', {
    public: true,
    summary: 'The certificate that seals signed offers, as PEM',
  }),
};
