import { z } from 'zod';
import { endpoint, field } from '../api';

export const PAPERS = ['A4', 'LETTER'] as const;
export type Paper = (typeof PAPERS)[number];
export const PAPER_LABELS: Record<Paper, string> = { A4: 'A4', LETTER: 'US Letter' };

export const LOGO_LIMITS = { bytes: 500 * 1024, side: 2000 };
const ADDRESS_LINES = 5;

export const letterheadSettingsSchema = z.object({
  address: field
    .prose(300)
    .overwrite((text) => text.replace(/\s*[\r\n]\s*/g, '\n'))
    .refine((text) => text.split('\n').length <= ADDRESS_LINES, `Use at most ${ADDRESS_LINES} lines.`),
  color: z
    .string()
    .trim()
    .toLowerCase()
    .overwrite((code) => code.replace(/^#?/, '#').replace(/^#(\w)(\w)(\w)$/, '#$1$1$2$2$3$3'))
    .regex(/^#[0-9a-f]{6}$/, 'Use a colour code, such as #3568b8.'),
  signatoryName: field.text(120),
  signatoryTitle: field.prose(120),
  paper: z.enum(PAPERS),
  locale: field.locale,
});
export type LetterheadSettings = z.output<typeof letterheadSettingsSchema>;

export const letterheadSchema = z.object({
  companyName: z.string(),
  /** A PNG or JPEG, as a data address. */
  logo: z.string().nullable(),
  address: z.string(),
  color: z.string(),
  signatoryName: z.string(),
  signatoryTitle: z.string(),
  paper: z.enum(PAPERS),
  locale: z.string(),
});
export type Letterhead = z.output<typeof letterheadSchema>;

/** The standard letters are in English, so their dates and amounts start in English too. */
export function firstLetterhead(companyLocale: string, signatoryName: string): LetterheadSettings {
  return {
    address: '',
    color: '#3568b8',
    signatoryName,
    signatoryTitle: '',
    paper: /^en$|-(?:US|CA|MX|PH)\b/i.test(companyLocale) ? 'LETTER' : 'A4',
    locale: /^en\b/i.test(companyLocale) ? companyLocale : 'en-GB',
  };
}

const byAdmin = { needs: 'administer', reply: letterheadSchema } as const;

export const letterheadApi = {
  read: endpoint('GET', '/letterhead', {
    summary: "The company's letterhead",
    needs: 'recruit',
    reply: letterheadSchema,
  }),
  update: endpoint('PATCH', '/letterhead', {
    summary: 'Change the letterhead. Letters that were sent stay as they are',
    body: letterheadSettingsSchema.partial(),
    ...byAdmin,
  }),
  setLogo: endpoint('POST', '/letterhead/logo', {
    summary: 'Set the logo: a PNG or JPEG of up to 500 KB and 2,000 pixels a side',
    upload: true,
    ...byAdmin,
  }),
  removeLogo: endpoint('DELETE', '/letterhead/logo', { summary: 'Remove the logo', ...byAdmin }),
};
