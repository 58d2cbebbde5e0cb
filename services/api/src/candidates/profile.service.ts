import { ERASED_NAME } from '@hiring/shared/candidates';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Db } from '../database/scope';
import { Events } from '../events/events';
import type { Candidate } from '../generated/client';
import { defineJob, enqueue } from '../jobs/job';
import { Jobs } from '../jobs/jobs';
import { lockCandidate, lockCandidates } from './access';
import { readCvs, withFactsOf, withGapsFilled } from './facts';
import { rescore } from './rescore';
import { dropWords, indexWords } from './search/index-words';

/** A requisition with more applications than this has the rest rescored in the background. */
const RESCORE_BATCH = 200;

interface Batch {
  companyId: string;
  requisitionId: string;
  /** The last candidate of the batch before. */
  after?: string;
}

const rescoreRest = defineJob<Batch>('rescore-applications');

/** Keeps what follows from a candidate's details and CVs in step with them: scores and search words. */
@Injectable()
export class ProfileService {
  constructor(database: Database, events: Events, jobs: Jobs) {
    events.on('cvRead', (db, { candidateId, documentId }) => this.refresh(db, candidateId, documentId));
    events.on('requirementsChanged', (db, { requisitionId }) =>
      this.rescoreBatch(db, { companyId: db.companyId, requisitionId }),
    );
    events.on('candidateErased', (db, { candidateId }) => this.anonymise(db, candidateId));
    jobs.handle(rescoreRest, (batch) => database.transaction(batch, (db) => this.rescoreBatch(db, batch)));
  }

  /** Call it after any change to a candidate's details, applications or CVs. A new CV fills their empty fields. */
  async refresh(db: Db, id: string, newCvId?: string): Promise<void> {
    let candidate = await lockCandidate(db, id);
    if (candidate.deletedAt) return;
    const cvs = await readCvs(db, [id]);
    const newCv = cvs.find((cv) => cv.id === newCvId);
    if (newCv)
      candidate = await db.candidate.update({ where: { id }, data: withGapsFilled(candidate, newCv) });
    await rescore(db, [candidate], cvs);
    await indexWords(db, candidate, cvs);
  }

  /** A deleted CV may have been someone else's, so its facts go with it. */
  async forgetDeletedCv(db: Db, candidate: Candidate): Promise<void> {
    const { id } = candidate;
    await db.candidate.update({ where: { id }, data: withFactsOf(candidate, await readCvs(db, [id])) });
    await this.refresh(db, id);
  }

  private async rescoreBatch(db: Db, batch: Batch): Promise<void> {
    const { requisitionId, after } = batch;
    const applications = await db.application.findMany({
      where: { requisitionId, candidateId: { gt: after } },
      select: { candidateId: true },
      orderBy: { candidateId: 'asc' },
      take: RESCORE_BATCH,
    });
    const ids = applications.map(({ candidateId }) => candidateId);
    if (ids.length === 0) return;
    await lockCandidates(db, ids);
    const candidates = await db.candidate.findMany({ where: { id: { in: ids }, deletedAt: null } });
    await rescore(db, candidates, await readCvs(db, ids), requisitionId);
    if (ids.length === RESCORE_BATCH) await enqueue(db, rescoreRest, { ...batch, after: ids.at(-1) });
  }

  /** The source, stages and dates stay, since the analytics count them. */
  private async anonymise(db: Db, id: string): Promise<void> {
    const erased = await db.candidate.update({
      where: { id },
      data: {
        name: ERASED_NAME,
        email: `${id}@deleted.invalid`,
        phone: null,
        skills: [],
        yearsExperience: null,
        educationLevel: null,
        statedFacts: [],
        removedSkills: [],
        mergedEmails: [],
        deletedAt: new Date(),
      },
    });
    await rescore(db, [erased], []);
    await dropWords(db, id);
  }
}
