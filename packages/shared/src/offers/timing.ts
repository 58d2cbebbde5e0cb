import { dayIn, instantAt, shiftDay } from '../format';

const HOUR_MS = 3_600_000;
const NOTICE_MS = 48 * HOUR_MS;
const SHORTEST_REMINDED_MS = 24 * HOUR_MS;

/** Two days before expiry, or halfway through a shorter time. An offer open for under a day gets none. */
export function reminderTime(from: Date, expiresAt: Date): Date | null {
  const open = expiresAt.getTime() - from.getTime();
  if (open < SHORTEST_REMINDED_MS) return null;
  return new Date(expiresAt.getTime() - Math.min(NOTICE_MS, open / 2));
}

/** The end of the working day, a week on. */
export function suggestedExpiry(from: Date, zone: string): string {
  return instantAt(shiftDay(dayIn(from, zone), 7), '17:00', zone).toISOString();
}

/** The requisition's target while it is still ahead of the deadline, and otherwise four weeks on. */
export function suggestedStart(target: string | null, now: Date, zone: string): string {
  const today = dayIn(now, zone);
  return target && target > shiftDay(today, 7) ? target : shiftDay(today, 28);
}
