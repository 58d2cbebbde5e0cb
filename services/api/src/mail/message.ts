/** What an email says. Every string is plain text; the layout escapes it. */
export interface Message {
  to: { name?: string; email: string };
  /** The company's name, shown in the banner and as the sender. */
  from?: string;
  replyTo?: string;
  subject: string;
  heading?: string;
  paragraphs: string[];
  /** Someone's own words, set apart: a personal message, a comment, a reason. */
  quote?: string;
  facts?: [label: string, value: string][];
  action?: { label: string; url: string };
  code?: string;
  footnote?: string;
  attachments?: { name: string; mime: string; key: string }[];
  invitation?: { method: 'REQUEST' | 'CANCEL'; content: string };
  /** The candidate that it is to or about. Erasing them then erases this email. */
  candidateId?: string;
}
