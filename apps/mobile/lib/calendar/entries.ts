import type { CalendarData } from '@hiring/shared/calendar';
import { dayIn, daySpan, dotted, formatIn, shiftDay } from '@hiring/shared/format';
import { endOf, formatHours, placeOf } from '@hiring/shared/interviews';

export interface Entry {
  key: string;
  kind: 'interview' | 'deadline' | 'busy';
  day: string;
  /** `HH:mm`; empty for a whole day. */
  time: string;
  title: string;
  detail: string;
  path?: string;
}

interface Viewing {
  first: string;
  last: string;
  zone: string;
  nameOf: (memberId: string) => string | undefined;
}

/** A block that runs past midnight shows on each of its days. */
function busyEntries(
  block: CalendarData['busyBlocks'][number],
  { first, last, zone, nameOf }: Viewing,
): Entry[] {
  const [start, end] = [new Date(block.start), new Date(block.end)];
  const entries: Entry[] = [];
  const opening = dayIn(start, zone);
  for (let day = opening < first ? first : opening; day <= last; day = shiftDay(day, 1)) {
    const { from, to } = daySpan(day, day, zone);
    if (from >= end) break;
    const allDay = start <= from && end >= to;
    const begins = start > from ? start : from;
    entries.push({
      key: `${block.id} ${day}`,
      kind: 'busy',
      day,
      time: allDay ? '' : formatIn(begins, zone, 'HH:mm'),
      title: `${nameOf(block.memberId) ?? 'Someone'} is busy`,
      detail: allDay ? 'All day' : formatHours(begins, end < to ? end : to, zone),
    });
  }
  return entries;
}

/** A calendar's entries by the member's day, in order. */
export function entriesByDay(calendar: CalendarData, viewing: Viewing): Map<string, Entry[]> {
  const { first, last, zone } = viewing;
  const entries: Entry[] = [
    ...calendar.deadlines.map(({ requisitionId, title, deadline }): Entry => ({
      key: requisitionId,
      kind: 'deadline',
      day: deadline,
      time: '',
      title,
      detail: 'Hiring deadline',
      path: `/requisitions/${requisitionId}`,
    })),
    ...calendar.interviews.map((interview): Entry => ({
      key: interview.id,
      kind: 'interview',
      day: dayIn(interview.start, zone),
      time: formatIn(interview.start, zone, 'HH:mm'),
      title: interview.candidateName,
      detail: dotted(
        formatHours(interview.start, endOf(interview), zone),
        interview.requisitionTitle,
        placeOf(interview.location),
      ),
      path: `/interviews/${interview.id}`,
    })),
    ...calendar.busyBlocks.flatMap((block) => busyEntries(block, viewing)),
  ];
  const days = new Map<string, Entry[]>();
  for (const entry of entries.sort((a, b) => (a.day + a.time).localeCompare(b.day + b.time))) {
    if (entry.day >= first && entry.day <= last) days.set(entry.day, [...(days.get(entry.day) ?? []), entry]);
  }
  return days;
}
