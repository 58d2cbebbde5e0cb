import type { HistoryEntry } from '@hiring/shared/requisitions';

const isDraftEdit = ({ kind, toStatus }: HistoryEntry): boolean => kind === 'edit' && toStatus === 'draft';

/** A draft saves at every pause, so one person's run of edits reads as one. Entries come newest first. */
export function foldDraftEdits(entries: HistoryEntry[]): HistoryEntry[] {
  const folded: HistoryEntry[] = [];
  for (const entry of entries) {
    const later = folded.at(-1);
    if (!later || !isDraftEdit(later) || !isDraftEdit(entry) || later.actorId !== entry.actorId) {
      folded.push(entry);
      continue;
    }
    const byTerm = new Map(entry.differences.map((difference) => [difference.term, difference]));
    for (const each of later.differences) {
      byTerm.set(each.term, { ...each, before: byTerm.get(each.term)?.before ?? each.before });
    }
    folded[folded.length - 1] = { ...later, differences: [...byTerm.values()] };
  }
  return folded;
}
