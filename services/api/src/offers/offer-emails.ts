// What the candidate is written. Pay stays in the letter, since inboxes show previews.
import { formatDay, formatInstant } from '@hiring/shared/format';
import type { Message } from '../mail/message';
import { termsOf, type OfferRow } from './rows';
import { fileNameOf, letterOf } from './stored-letter';

export const CODE_MINUTES = 15;

export type Wording = Omit<Message, 'to' | 'from' | 'replyTo' | 'candidateId'>;
export type Invitation = 'sent' | 'resent' | 'reminded' | 'extended';

export function invitationEmail(kind: Invitation, offer: OfferRow, company: string, url: string): Wording {
  const { candidateName, jobTitle, timeZone } = letterOf(offer);
  const what = offer.version > 1 ? 'revised offer' : 'offer';
  const openings: Record<Invitation, [subject: string, heading: string, text: string]> = {
    sent: [
      `Your ${what} from ${company}`,
      `Your ${what}`,
      `We are pleased to send you our ${what} for the position of ${jobTitle}.`,
    ],
    resent: [
      `Your ${what} from ${company}`,
      `Your ${what}`,
      `Here is a new link to your ${what}. Earlier links no longer work.`,
    ],
    reminded: [
      `Your offer from ${company} expires soon`,
      'Your offer expires soon',
      `Your ${what} is still waiting for your answer.`,
    ],
    extended: [
      `More time to answer ${company}`,
      'More time to answer',
      `We have moved the deadline of your ${what}.`,
    ],
  };
  const [subject, heading, text] = openings[kind];
  return {
    subject,
    heading,
    paragraphs: [`Dear ${candidateName},`, `${text} You can read it, and sign or decline it, on any device.`],
    quote: (kind === 'sent' || kind === 'resent' ? offer.message : null) ?? undefined,
    facts: [
      ['Position', jobTitle],
      ['Answer by', `${formatInstant(offer.expiresAt, timeZone)} time`],
    ],
    action: { label: 'Read and sign', url },
    footnote: 'The link is yours alone: please do not forward this email. Opening it does not sign anything.',
  };
}

export function codeEmail(company: string, code: string): Wording {
  return {
    subject: `Your code for signing with ${company}`,
    heading: 'Your signing code',
    paragraphs: [`Type this code on the signing page. It works for ${CODE_MINUTES} minutes.`],
    code,
    footnote: 'If you did not ask for it, someone else has your link. Reply to this email to say so.',
  };
}

export function signedEmail(offer: OfferRow, company: string, key: string): Wording {
  const { candidateName, jobTitle } = letterOf(offer);
  return {
    subject: `Your signed offer from ${company}`,
    heading: 'Your offer is signed',
    paragraphs: [
      `Dear ${candidateName},`,
      `Thank you for accepting the position of ${jobTitle}. The signed letter is attached, with a certificate of signing at its end. Please keep it.`,
    ],
    facts: [['Start date', formatDay(termsOf(offer).startDate)]],
    attachments: [{ name: fileNameOf(offer, 'Signed offer'), mime: 'application/pdf', key }],
  };
}

export function withdrawnEmail(offer: OfferRow, company: string): Wording {
  const { candidateName, jobTitle } = letterOf(offer);
  return {
    subject: `Your offer from ${company} has been withdrawn`,
    heading: 'Your offer has been withdrawn',
    paragraphs: [
      `Dear ${candidateName},`,
      `We are sorry to tell you that ${company} has withdrawn its offer for ${jobTitle}. It can no longer be signed. Reply to this email with any questions.`,
    ],
  };
}
