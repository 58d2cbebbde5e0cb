import { conflict, found, gone } from '@hiring/shared/api';
import {
  readAnswers,
  sendStatus,
  type Answer,
  type answerPageSchema,
  type Question,
} from '@hiring/shared/questionnaires';
import { Injectable } from '@nestjs/common';
import type { z } from 'zod';
import { lockCandidate } from '../candidates/access';
import { stillRecruiting } from '../candidates/still-recruiting';
import { Database } from '../database/database';
import type { Company, QuestionnaireSend } from '../generated/client';
import { NotifierService } from '../notifications/notifier.service';
import { hashToken } from '../secrets/tokens';
import { addToTimeline } from '../timeline/add-to-timeline';

/** What a candidate does with an emailed link. */
@Injectable()
export class AnswersService {
  constructor(
    private readonly database: Database,
    private readonly notifier: NotifierService,
  ) {}

  async open(token: string): Promise<z.input<typeof answerPageSchema>> {
    const { send, company } = await this.behind(token);
    const status = sendStatus(send);
    const questions = status === 'sent' ? (send.questions as Question[]) : [];
    return { ...send, status, questions, companyName: company.name, timeZone: company.timeZone };
  }

  async answer(token: string, given: Answer[], locale?: string): Promise<void> {
    const opened = await this.behind(token);
    await this.database.transaction(opened.send, async (db) => {
      const candidate = await lockCandidate(db, opened.send.candidateId);
      const where = { id: opened.send.id };
      const send = found(await db.questionnaireSend.findUnique({ where }), 'questionnaire');
      const status = sendStatus(send);
      if (status === 'answered')
        throw conflict('already_answered', 'These questions have been answered already.');
      if (status === 'expired') throw gone('link_expired', 'This link has expired. Ask for a new one.');

      const answers = readAnswers(send.questions as Question[], given, locale ?? opened.company.locale);
      await db.questionnaireSend.update({ where, data: { answers, answeredAt: new Date() } });
      const { candidateId, applicationId, title } = send;
      await addToTimeline(db, { candidateId, applicationId, type: 'system', body: `Answered “${title}”.` });
      await this.notifier.notify(db, {
        topic: 'applicant',
        to: await stillRecruiting(db, send.senderId),
        title: `${candidate.name} answered your questions`,
        body: title,
        path: `/candidates/${candidateId}?tab=questionnaires`,
        candidateId,
      });
    });
  }

  private async behind(token: string): Promise<{ send: QuestionnaireSend; company: Company }> {
    const { unscoped } = this.database;
    const send = await unscoped.questionnaireSend.findUnique({ where: { tokenHash: hashToken(token) } });
    const company =
      send && (await unscoped.company.findFirst({ where: { id: send.companyId, status: 'active' } }));
    if (!send || !company) throw gone('link_dead', 'This link no longer works.');
    return { send, company };
  }
}
