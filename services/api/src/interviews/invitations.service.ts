import { formatSlot, linkIn } from '@hiring/shared/interviews';
import { channelsFor, type Preferences } from '@hiring/shared/notifications';
import { Injectable } from '@nestjs/common';
import type { ICalCalendarMethod } from 'ical-generator';
import addressparser from 'nodemailer/lib/addressparser';
import type { FullApplication } from '../candidates/access';
import { Config } from '../config/config';
import { replyAddress } from '../correspondence/reply-address';
import type { Db } from '../database/scope';
import type { Caller } from '../http/caller';
import { Mail } from '../mail/mail';
import type { Message } from '../mail/message';
import { addToTimeline } from '../timeline/add-to-timeline';
import { calendarFile, staffTitle } from './calendar-file';
import { seesCandidates } from './conflicts';
import type { InterviewRow } from './interview-rows';

const NEWS = { new: '', changed: 'Updated – ', cancelled: 'Cancelled – ' };
export type News = keyof typeof NEWS;

export interface Occasion {
  caller: Pick<Caller, 'id' | 'name' | 'email' | 'company'>;
  application: FullApplication;
  interview: InterviewRow;
}

const TO_CANDIDATE: Record<News, (job: string) => string> = {
  new: (job) => `We would like to meet you about ${job}. If the time does not suit you, reply to this email.`,
  changed: (job) => `Your interview for ${job} has changed. These are the new details.`,
  cancelled: (job) => `Your interview for ${job} has been cancelled.`,
};

const TO_INTERVIEWER: Record<News, string> = {
  new: 'has asked you to hold this interview.',
  changed: 'has changed this interview. These are the new details.',
  cancelled: 'has taken this interview off your calendar.',
};

/** Emails with a calendar invitation. Each names the time in its reader's zone. */
@Injectable()
export class InvitationsService {
  constructor(
    private readonly config: Config,
    private readonly mail: Mail,
  ) {}

  async tellCandidate(db: Db, occasion: Occasion, news: News): Promise<void> {
    const { caller, application, interview } = occasion;
    const { candidate, requisition } = application;
    const title = `Interview at ${caller.company.name}: ${requisition.title}`;
    const message = await this.message(occasion, news, {
      to: candidate,
      title,
      zone: caller.company.timeZone,
    });
    const link = news !== 'cancelled' && linkIn(interview.location);
    const opening = TO_CANDIDATE[news](`the ${requisition.title} role`);
    const email = await this.mail.queue(db, {
      ...message,
      replyTo: replyAddress(this.config, caller),
      paragraphs: [`Hello ${candidate.name},`, opening],
      action: link ? { label: 'Join the call', url: link } : undefined,
    });
    await addToTimeline(db, {
      candidateId: candidate.id,
      applicationId: application.id,
      type: 'email_out',
      subject: message.subject,
      body: [opening, ...(message.facts ?? []).map((fact) => fact.join(': '))].join('\n'),
      authorId: caller.id,
      emailId: email.id,
    });
  }

  async tellInterviewers(db: Db, occasion: Occasion, news: News, ids: string[]): Promise<void> {
    const { caller, application, interview } = occasion;
    const path = `/interviews/${interview.id}`;
    for (const member of await db.member.findMany({ where: { id: { in: ids }, active: true } })) {
      const maySee = seesCandidates(member, application.requisition);
      const zone = member.timeZone ?? caller.company.timeZone;
      const title = staffTitle(interview, maySee);
      const message = await this.message(occasion, news, { to: member, title, zone });
      const channels = channelsFor(member.notifications as Preferences, 'interview');
      if (channels.email) {
        await this.mail.queue(db, {
          ...message,
          replyTo: caller.email,
          paragraphs: [`${caller.name} ${TO_INTERVIEWER[news]}`],
          action: maySee ? { label: 'Open in Hiring', url: this.config.appLink(path) } : undefined,
        });
      }
      if (channels.inbox && member.id !== caller.id) {
        await db.notification.create({
          data: {
            companyId: db.companyId,
            memberId: member.id,
            topic: 'interview',
            title: message.subject,
            body: formatSlot(interview, zone),
            path: maySee ? path : '/calendar',
            candidateId: interview.candidateId,
          },
        });
      }
    }
  }

  private async message(
    { caller, interview }: Occasion,
    news: News,
    {
      to: { name, email },
      title,
      zone,
    }: { to: { name: string; email: string }; title: string; zone: string },
  ): Promise<Omit<Message, 'paragraphs'>> {
    const cancelled = news === 'cancelled';
    const method = cancelled ? 'CANCEL' : 'REQUEST';
    // Calendar programs take an update only from the first invitation's organiser, so it is never a person.
    const [sender] = addressparser(this.config.settings.MAIL_FROM, { flatten: true });
    const organizer = { name: caller.company.name, email: sender?.address ?? '' };
    const content = await calendarFile({ method: method as ICalCalendarMethod }, [
      { interview, title, cancelled, organizer, attendees: [{ name, email }] },
    ]);
    return {
      to: { name, email },
      from: caller.company.name,
      subject: NEWS[news] + title,
      heading: NEWS[news] + title,
      facts: [
        ['When', formatSlot(interview, zone)],
        ['Where', interview.location],
      ],
      invitation: { method, content },
      candidateId: interview.candidateId,
    };
  }
}
