import { can } from '@hiring/shared/access';
import { conflict, type Page, type PageQuery } from '@hiring/shared/api';
import type { Note, timelineEntrySchema } from '@hiring/shared/candidates';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import {
  lockCandidates,
  namedApplication,
  refuseErased,
  rowsVisibleTo,
  visibleCandidate,
} from '../candidates/access';
import { Database } from '../database/database';
import { isUniqueViolation } from '../database/errors';
import { readCursor, toPage } from '../database/paging';
import type { Db } from '../database/scope';
import { Events } from '../events/events';
import type { Prisma, TimelineEntry } from '../generated/client';
import type { Caller } from '../http/caller';
import { Mail } from '../mail/mail';
import { memberNames } from '../members/directory';
import { addToTimeline } from './add-to-timeline';

type EntryReply = z.input<typeof timelineEntrySchema>;

const cursorKey = z.tuple([z.iso.datetime(), z.guid()]);

@Injectable()
export class TimelineService {
  constructor(
    private readonly database: Database,
    private readonly mail: Mail,
    events: Events,
  ) {
    events.on('applicationsMerged', (db, { fromId, intoId }) =>
      db.timelineEntry.updateMany({ where: { applicationId: fromId }, data: { applicationId: intoId } }),
    );
    events.on('candidatesMerged', (db, { fromId, intoId }) =>
      db.timelineEntry.updateMany({ where: { candidateId: fromId }, data: { candidateId: intoId } }),
    );
    events.on('candidateErased', (db, { candidateId }) =>
      db.timelineEntry.deleteMany({ where: { candidateId } }),
    );
  }

  async list(caller: Caller, candidateId: string, query: PageQuery): Promise<Page<EntryReply>> {
    const db = this.database.of(caller);
    await visibleCandidate(db, caller, candidateId);
    const conditions: Prisma.TimelineEntryWhereInput[] = [{ candidateId }];
    if (!can(caller, 'recruit')) {
      const theirs = await rowsVisibleTo(db, caller, candidateId);
      conditions.push({ OR: [theirs, { type: 'note', authorId: caller.id }] });
    }
    const last = readCursor(query, cursorKey);
    if (last) conditions.push({ OR: [{ at: { lt: last[0] } }, { at: last[0], id: { lt: last[1] } }] });

    const rows = await db.timelineEntry.findMany({
      where: { AND: conditions },
      orderBy: [{ at: 'desc' }, { id: 'desc' }],
      take: query.limit + 1,
    });
    return toPage(await this.described(db, rows), query, ({ at, id }) => [at, id]);
  }

  addNote(caller: Caller, candidateId: string, note: Note): Promise<EntryReply> {
    return this.database.transaction(caller, async (db) => {
      const entry = await this.saveOnce(db, caller, candidateId, note);
      return { ...entry, authorName: caller.name, delivery: null };
    });
  }

  private async saveOnce(db: Db, caller: Caller, candidateId: string, note: Note): Promise<TimelineEntry> {
    // The lock makes repeats take turns, and keeps a note from slipping in behind an erasure.
    await lockCandidates(db, [candidateId]);
    // A repeat is answered first: the record may have been merged since the note was saved.
    const saved = note.id && (await db.timelineEntry.findUnique({ where: { id: note.id } }));
    if (saved && saved.type === 'note' && saved.authorId === caller.id) return saved;
    refuseErased(await visibleCandidate(db, caller, candidateId));

    const applicationId = await namedApplication(db, caller, candidateId, note.applicationId);
    const entry = { id: note.id, candidateId, applicationId, body: note.body, authorId: caller.id };
    return addToTimeline(db, { ...entry, type: 'note' }).catch((error: unknown) => {
      throw isUniqueViolation(error) ? conflict('id_taken', 'That id belongs to another entry.') : error;
    });
  }

  private async described(db: Db, rows: TimelineEntry[]): Promise<EntryReply[]> {
    const [nameOf, deliveryOf] = await Promise.all([
      memberNames(
        db,
        rows.map(({ authorId }) => authorId),
      ),
      this.mail.deliveries(
        db,
        rows.map(({ emailId }) => emailId),
      ),
    ]);
    return rows.map((row) => ({
      ...row,
      authorName: nameOf(row.authorId),
      delivery: row.type === 'email_out' ? deliveryOf(row.emailId) : null,
    }));
  }
}
