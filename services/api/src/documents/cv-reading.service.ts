import { conflict, isRefusal } from '@hiring/shared/api';
import type { CvFacts } from '@hiring/shared/documents';
import { Injectable } from '@nestjs/common';
import { lockCandidate } from '../candidates/access';
import { ReaderPool } from '../cv/reader-pool';
import { REASONS, Unreadable } from '../cv/unreadable';
import { Database, type InCompany } from '../database/database';
import { Events } from '../events/events';
import type { Document, Prisma } from '../generated/client';
import type { Upload } from '../http/route';
import { enqueue } from '../jobs/job';
import { Jobs, type Attempt } from '../jobs/jobs';
import { Files } from '../storage/files';
import { readCvJob } from './documents.service';
import { identify } from './uploads.service';

const TRIES = 4;

type Result = Pick<Prisma.DocumentUpdateInput, 'parseStatus' | 'parseError' | 'parsed' | 'text'>;

export function refuseUnreadable(error: unknown): never {
  throw error instanceof Unreadable ? conflict('unreadable', error.message) : error;
}

@Injectable()
export class CvReadingService {
  constructor(
    private readonly database: Database,
    private readonly files: Files,
    private readonly pool: ReaderPool,
    private readonly events: Events,
    jobs: Jobs,
  ) {
    jobs.handle(readCvJob, (job, attempt) => this.readStored(job, job.documentId, attempt));
  }

  async preview(upload: Upload): Promise<CvFacts> {
    const { mime } = await identify(upload);
    return (await this.pool.read(upload.bytes, mime).catch(refuseUnreadable)).facts;
  }

  retry(company: InCompany, id: string): Promise<Omit<Document, 'text'>> {
    return this.database.transaction(company, async (db) => {
      const [document] = await db.document.updateManyAndReturn({
        where: { id, parseStatus: 'failed' },
        data: { parseStatus: 'pending', parseError: null },
      });
      if (!document) throw conflict('not_failed', 'Only a CV that could not be read can be read again.');
      await enqueue(db, readCvJob, { companyId: db.companyId, documentId: id });
      return document;
    });
  }

  private async readStored(company: InCompany, id: string, attempt: Attempt): Promise<void> {
    const where = { id, parseStatus: 'pending' } as const;
    const document = await this.database.of(company).document.findFirst({ where });
    if (!document) return;
    const result = await this.resultOf(document, attempt);
    await this.database.transaction(company, async (db) => {
      // The candidate may have been merged or erased while the file was read.
      const current = await db.document.findFirst({ where, select: { candidateId: true } });
      if (!current) return;
      await lockCandidate(db, current.candidateId);
      const select = { candidateId: true };
      const [saved] = await db.document.updateManyAndReturn({ where, data: result, select });
      if (saved) await this.events.emit(db, 'cvRead', { documentId: id, ...saved });
    });
  }

  /** A fault of the server's is tried again; a fault of the file's is not. */
  private async resultOf({ fileKey, mime }: Document, { number, isLast }: Attempt): Promise<Result> {
    const givenUp = { parseStatus: 'failed', parseError: REASONS.server } as const;
    // Checked first, since a try that ends the process reaches no `catch`.
    if (number > TRIES) return givenUp;
    try {
      const { text, facts } = await this.pool.read(await this.files.read(fileKey), mime);
      return { parseStatus: 'done', parsed: facts, text };
    } catch (error) {
      if (error instanceof Unreadable) return { parseStatus: 'failed', parseError: error.message };
      if (isLast || isRefusal(error, 'not_found')) return givenUp;
      throw error;
    }
  }
}
