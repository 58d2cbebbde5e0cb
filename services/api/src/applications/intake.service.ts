import { conflict, found } from '@hiring/shared/api';
import type { Source } from '@hiring/shared/candidates';
import { Injectable } from '@nestjs/common';
import { lockCandidate, refuseErased } from '../candidates/access';
import { differences } from '../candidates/combine';
import { ProfileService } from '../candidates/profile.service';
import { takeTurns } from '../database/locks';
import { COMPANY, type Db } from '../database/scope';
import type { Application, Candidate, Requisition } from '../generated/client';
import { firstStage } from '../stages/pipeline';
import { addToTimeline } from '../timeline/add-to-timeline';

type Job = Pick<Requisition, 'id' | 'title' | 'status'>;

export interface Applicant {
  name: string;
  /** Trimmed and in lower case, as `field.email` leaves it. */
  email: string;
  phone?: string | null;
  source: Source;
  requisitionId: string;
}

export interface Attached {
  application: Application;
  /** They had applied to this requisition before. */
  isRepeat: boolean;
}

/** Keeps a requisition from closing, or changing its requirements, until the transaction ends. */
export async function holdJob(db: Db, id: string): Promise<Job> {
  const [row] = await db.sql<Job>`
    SELECT id, title, status FROM "Requisition" WHERE "companyId" = ${COMPANY} AND id = ${id}::uuid FOR SHARE`;
  const job = found(row, 'requisition');
  if (job.status === 'closed')
    throw conflict('not_hiring', `${job.title} is closed, so it takes no candidates.`);
  if (!['approved', 'open', 'on_hold'].includes(job.status)) {
    throw conflict('not_hiring', `${job.title} takes candidates once it is approved.`);
  }
  return job;
}

/** The candidate with this email. Until the transaction ends, nobody else can take the address. */
export async function holderOf(db: Db, email: string): Promise<Candidate | null> {
  await takeTurns(db, `candidate ${email}`);
  return db.candidate.findFirst({ where: { email } });
}

/** Starts applications, for staff and for the careers page. */
@Injectable()
export class IntakeService {
  constructor(private readonly profiles: ProfileService) {}

  /** A known email joins its record, and overwrites nothing on it. */
  async receive(db: Db, applicant: Applicant): Promise<Attached & { candidate: Candidate }> {
    const { name, email, phone, source, requisitionId } = applicant;
    const job = await holdJob(db, requisitionId);
    const known = await holderOf(db, email);
    const candidate = known
      ? await lockCandidate(db, known.id)
      : await db.candidate.create({
          data: { companyId: db.companyId, name, email, phone: phone || null, source },
        });
    const attached = await this.attach(db, candidate, job, { source, actorId: null });
    const news = differences(candidate, { ...applicant, source: candidate.source });
    if (attached.isRepeat || news.length > 0) {
      const lead = attached.isRepeat
        ? `Applied again for ${job.title}.`
        : 'Applied with other details than the record has.';
      await addToTimeline(db, {
        candidateId: candidate.id,
        applicationId: attached.application.id,
        type: 'system',
        body: [lead, ...news].join('\n'),
      });
    }
    return { candidate, ...attached };
  }

  async add(
    db: Db,
    actorId: string,
    { candidateId, requisitionId, source }: { candidateId: string; requisitionId: string; source?: Source },
  ): Promise<Application> {
    const job = await holdJob(db, requisitionId);
    const candidate = await lockCandidate(db, candidateId);
    const { application, isRepeat } = await this.attach(db, candidate, job, {
      source: source ?? candidate.source,
      actorId,
    });
    if (!isRepeat) return application;
    throw conflict('already_applied', `${candidate.name} already has an application for ${job.title}.`, {
      applicationId: application.id,
    });
  }

  /** The caller holds the job, and has locked the candidate. */
  async attach(
    db: Db,
    candidate: Candidate,
    job: Job,
    { source, actorId }: { source: Source; actorId: string | null },
  ): Promise<Attached> {
    refuseErased(candidate);
    const { companyId, id: candidateId } = candidate;
    const earlier = await db.application.findFirst({ where: { candidateId, requisitionId: job.id } });
    if (earlier) return { application: earlier, isRepeat: true };

    const stage = await firstStage(db);
    const application = await db.application.create({
      data: { companyId, candidateId, requisitionId: job.id, stageId: stage.id, source },
    });
    const applicationId = application.id;
    await db.stageMove.create({ data: { companyId, applicationId, toStageId: stage.id, memberId: actorId } });
    await addToTimeline(db, {
      candidateId,
      applicationId,
      type: 'system',
      authorId: actorId,
      body: actorId ? `Added to ${job.title}.` : `Applied for ${job.title}.`,
    });
    await this.profiles.refresh(db, candidateId);
    return { application, isRepeat: false };
  }
}
