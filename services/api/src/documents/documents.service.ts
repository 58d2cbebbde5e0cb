import type { DocumentKind } from '@hiring/shared/documents';
import { Injectable } from '@nestjs/common';
import type { Db } from '../database/scope';
import type { Document } from '../generated/client';
import { defineJob, enqueue } from '../jobs/job';
import { Files } from '../storage/files';

export const readCvJob = defineJob<{ companyId: string; documentId: string }>('read-cv');

/** A file that `Files.put` has written. */
export interface StoredUpload {
  fileKey: string;
  fileName: string;
  mime: string;
  sizeBytes: number;
}

export interface Attachment extends StoredUpload {
  candidateId: string;
  applicationId?: string | null;
  kind: DocumentKind;
  uploadedBy?: string | null;
}

@Injectable()
export class DocumentsService {
  constructor(private readonly files: Files) {}

  /** Claims the file and puts it on the candidate's record. A CV is queued for reading. */
  async attach(db: Db, attachment: Attachment): Promise<Document> {
    const { companyId } = db;
    const isCv = attachment.kind === 'cv';
    await this.files.claim(db, attachment.fileKey);
    const document = await db.document.create({
      data: { ...attachment, companyId, parseStatus: isCv ? 'pending' : 'done' },
    });
    if (isCv) await enqueue(db, readCvJob, { companyId, documentId: document.id });
    return document;
  }
}
