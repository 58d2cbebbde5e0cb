import { found, invalid, type Page, type PageQuery } from '@hiring/shared/api';
import { counted, formatInstant } from '@hiring/shared/format';
import type { Delivery } from '@hiring/shared/mail';
import {
  DAYS_TO_ANSWER,
  sendStatus,
  type Answer,
  type Question,
  type questionnaireSendSchema,
  type sendQuestionnaireSchema,
} from '@hiring/shared/questionnaires';
import { Injectable } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import type { z } from 'zod';
import {
  lockCandidate,
  namedApplication,
  refuseErased,
  rowsVisibleTo,
  visibleCandidate,
} from '../candidates/access';
import { Config } from '../config/config';
import { replyAddress } from '../correspondence/reply-address';
import { Database } from '../database/database';
import { pageById } from '../database/paging';
import { COMPANY, type Db } from '../database/scope';
import { Events } from '../events/events';
import type { QuestionnaireSend } from '../generated/client';
import type { Caller } from '../http/caller';
import { Mail } from '../mail/mail';
import { FORMER_MEMBER } from '../members/directory';
import { newToken } from '../secrets/tokens';
import { addToTimeline } from '../timeline/add-to-timeline';

type SendReply = z.input<typeof questionnaireSendSchema>;

function described(row: QuestionnaireSend, delivery: Delivery | null): SendReply {
  const [questions, answers] = [row.questions as Question[], row.answers as Answer[]];
  return { ...row, questions, answers, status: sendStatus(row), delivery };
}

/** The timeline's copy of the email begins with the name that its sender had then. */
async function unnameSender(db: Db, memberId: string): Promise<void> {
  await db.sql`
    UPDATE "TimelineEntry" SET body = regexp_replace(body, '^.*(?= has [0-9]+ questions? for you)', ${FORMER_MEMBER})
    WHERE "companyId" = ${COMPANY}
      AND "emailId" IN (SELECT "emailId" FROM "QuestionnaireSend" WHERE "senderId" = ${memberId}::uuid)`;
}

@Injectable()
export class SendsService {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly mail: Mail,
    events: Events,
  ) {
    events.on('applicationsMerged', (db, { fromId, intoId }) =>
      db.questionnaireSend.updateMany({ where: { applicationId: fromId }, data: { applicationId: intoId } }),
    );
    events.on('candidatesMerged', (db, { fromId, intoId }) =>
      db.questionnaireSend.updateMany({ where: { candidateId: fromId }, data: { candidateId: intoId } }),
    );
    events.on('memberErased', (db, { memberId }) => unnameSender(db, memberId));
    events.on('candidateErased', (db, { candidateId }) =>
      db.questionnaireSend.deleteMany({ where: { candidateId } }),
    );
  }

  async list(caller: Caller, candidateId: string, query: PageQuery): Promise<Page<SendReply>> {
    const db = this.database.of(caller);
    await visibleCandidate(db, caller, candidateId);
    const theirs = await rowsVisibleTo(db, caller, candidateId);
    const { items, nextCursor } = await pageById(query, 'desc', (page) =>
      db.questionnaireSend.findMany({ ...page, where: { ...page.where, ...theirs, candidateId } }),
    );
    const deliveryOf = await this.mail.deliveries(
      db,
      items.map(({ emailId }) => emailId),
    );
    return { items: items.map((row) => described(row, deliveryOf(row.emailId))), nextCursor };
  }

  send(
    caller: Caller,
    questionnaireId: string,
    asked: z.output<typeof sendQuestionnaireSchema>,
  ): Promise<SendReply> {
    const { candidateId } = asked;
    const now = new Date();
    const expiresAt = asked.expiresAt ? new Date(asked.expiresAt) : addDays(now, DAYS_TO_ANSWER);
    if (expiresAt <= now) throw invalid({ expiresAt: 'Choose a time in the future.' });

    return this.database.transaction(caller, async (db) => {
      const source = found(
        await db.questionnaire.findUnique({ where: { id: questionnaireId } }),
        'questionnaire',
      );
      const [title, questions] = [source.title, source.questions as Question[]];
      const candidate = await lockCandidate(db, candidateId);
      refuseErased(candidate);
      const about = {
        candidateId,
        applicationId: await namedApplication(db, caller, candidateId, asked.applicationId),
      };
      await db.questionnaireSend.updateMany({
        where: { ...about, questionnaireId, answeredAt: null, expiresAt: { gt: now } },
        data: { expiresAt: now },
      });

      const { token, hash: tokenHash } = newToken();
      const subject = `${caller.company.name}: ${title}`;
      const deadline = `${formatInstant(expiresAt, caller.company.timeZone)} time`;
      const body = `${caller.name} at ${caller.company.name} has ${counted(questions.length, 'question')} for you. Please answer by ${deadline}.`;
      const { id: emailId, delivery } = await this.mail.queue(db, {
        to: { name: candidate.name, email: candidate.email },
        from: caller.company.name,
        replyTo: replyAddress(this.config, caller),
        subject,
        heading: title,
        paragraphs: [`Hello ${candidate.name},`, body],
        action: { label: 'Answer the questions', url: this.config.publicLink(`/questionnaire/${token}`) },
        footnote: 'This link is for you alone. Please do not pass it on.',
        candidateId,
      });
      await addToTimeline(db, { ...about, type: 'email_out', subject, body, emailId, authorId: caller.id });
      const data = {
        ...about,
        questionnaireId,
        title,
        questions,
        tokenHash,
        emailId,
        expiresAt,
        senderId: caller.id,
      };
      return described(
        await db.questionnaireSend.create({ data: { ...data, companyId: db.companyId } }),
        delivery,
      );
    });
  }
}
