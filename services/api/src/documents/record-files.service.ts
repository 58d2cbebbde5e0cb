import { conflict, found, type Page, type PageQuery } from '@hiring/shared/api';
import { Injectable } from '@nestjs/common';
import { lockCandidate, namedApplication, refuseErased, visibleCandidate } from '../candidates/access';
import { ProfileService } from '../candidates/profile.service';
import { Database } from '../database/database';
import { pageById } from '../database/paging';
import type { Db } from '../database/scope';
import { Events } from '../events/events';
import type { Document } from '../generated/client';
import type { Caller } from '../http/caller';
import type { Upload } from '../http/route';
import { Files } from '../storage/files';
import { addToTimeline } from '../timeline/add-to-timeline';
import { DocumentsService } from './documents.service';
import { UploadsService } from './uploads.service';
import { documentsVisibleTo } from './visibility';

export type DocumentRow = Omit<Document, 'text'>;

/** The files on a candidate's record, as staff add, list and delete them. */
@Injectable()
export class RecordFilesService {
  constructor(
    private readonly database: Database,
    private readonly files: Files,
    private readonly uploads: UploadsService,
    private readonly documents: DocumentsService,
    private readonly profiles: ProfileService,
    events: Events,
  ) {
    events.on('candidatesMerged', (db, { fromId, intoId }) =>
      db.document.updateMany({ where: { candidateId: fromId }, data: { candidateId: intoId } }),
    );
    events.on('applicationsMerged', (db, { fromId, intoId }) =>
      db.document.updateMany({ where: { applicationId: fromId }, data: { applicationId: intoId } }),
    );
    events.on('candidateErased', (db, { candidateId }) => this.erase(db, { candidateId }));
  }

  async add(
    caller: Caller,
    candidateId: string,
    fields: { kind: 'cv' | 'other'; applicationId?: string },
    upload: Upload,
  ): Promise<DocumentRow> {
    refuseErased(await visibleCandidate(this.database.of(caller), caller, candidateId));
    const stored = await this.uploads.store(caller, upload);
    return this.database.transaction(caller, async (db) => {
      refuseErased(await lockCandidate(db, candidateId));
      const applicationId = await namedApplication(db, caller, candidateId, fields.applicationId);
      return this.documents.attach(db, {
        ...stored,
        candidateId,
        applicationId,
        kind: fields.kind,
        uploadedBy: caller.id,
      });
    });
  }

  async list(caller: Caller, candidateId: string, query: PageQuery): Promise<Page<DocumentRow>> {
    const db = this.database.of(caller);
    await visibleCandidate(db, caller, candidateId);
    const visible = await documentsVisibleTo(db, caller, candidateId);
    return pageById(query, 'desc', (page) =>
      db.document.findMany({ ...page, where: { ...page.where, ...visible }, omit: { text: true } }),
    );
  }

  async find(caller: Caller, id: string): Promise<DocumentRow> {
    const db = this.database.of(caller);
    const document = found(await db.document.findFirst({ where: { id }, omit: { text: true } }), 'document');
    const visible = await documentsVisibleTo(db, caller, document.candidateId);
    if (visible.OR)
      found(await db.document.findFirst({ where: { id, ...visible }, select: { id: true } }), 'document');
    return document;
  }

  async remove(caller: Caller, id: string): Promise<void> {
    const { candidateId, applicationId, kind, fileName } = await this.find(caller, id);
    if (kind === 'offer_signed') throw conflict('signed_offer', 'A signed offer stays on the record.');
    await this.database.transaction(caller, async (db) => {
      const candidate = await lockCandidate(db, candidateId);
      if ((await this.erase(db, { id })) === 0) return;
      await addToTimeline(db, {
        candidateId,
        applicationId,
        type: 'system',
        authorId: caller.id,
        body: `Deleted the file ${fileName}.`,
      });
      if (kind === 'cv') await this.profiles.forgetDeletedCv(db, candidate);
    });
  }

  private async erase(db: Db, where: { id: string } | { candidateId: string }): Promise<number> {
    const documents = await db.document.findMany({ where, select: { fileKey: true } });
    await db.document.deleteMany({ where });
    await this.files.remove(db, ...documents.map(({ fileKey }) => fileKey));
    return documents.length;
  }
}
