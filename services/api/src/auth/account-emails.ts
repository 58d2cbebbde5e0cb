import { ROLE_LABELS, type Role } from '@hiring/shared/access';
import type { Message } from '../mail/message';

export function magicLinkEmail(email: string, url: string, code: string): Message {
  return {
    to: { email },
    subject: 'Sign in to Hiring',
    heading: 'Sign in to Hiring',
    paragraphs: ['Press the button, or type the code below into the app.'],
    action: { label: 'Sign in', url },
    code,
    footnote: 'They work once, for 15 minutes. If you did not ask to sign in, you can ignore this email.',
  };
}

export function passwordResetEmail(email: string, url: string): Message {
  return {
    to: { email },
    subject: 'Choose a new password',
    heading: 'Choose a new password',
    paragraphs: ['Someone asked to reset the password of your Hiring account.'],
    action: { label: 'Choose a password', url },
    footnote:
      'The link works once, for an hour. If it was not you, ignore this email: your password stays as it is.',
  };
}

export function invitationEmail(
  { name, email, role }: { name: string; email: string; role: Role },
  { inviter, company, url }: { inviter: string; company: string; url: string },
): Message {
  return {
    to: { name, email },
    from: company,
    subject: `Join ${company} on Hiring`,
    heading: `Join ${company}`,
    paragraphs: [`Hello ${name},`, `${inviter} has invited you to the hiring team of ${company}.`],
    facts: [['Your role', ROLE_LABELS[role]]],
    action: { label: 'Accept the invitation', url },
    footnote: 'The link works once, for seven days.',
  };
}
