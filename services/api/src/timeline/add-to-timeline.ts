import type { Db } from '../database/scope';
import type { Prisma, TimelineEntry } from '../generated/client';

/** Hiring managers see an entry only if it names one of their applications. */
export type NewEntry = Omit<Prisma.TimelineEntryUncheckedCreateInput, 'companyId'>;

export function addToTimeline(db: Db, entry: NewEntry): Promise<TimelineEntry> {
  return db.timelineEntry.create({ data: { ...entry, companyId: db.companyId } });
}
