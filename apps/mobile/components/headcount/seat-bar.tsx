import { seatsUsed, shortfall, type DepartmentSeats } from '@hiring/shared/headcount';
import type { ReactElement } from 'react';
import { Meter } from '@/components/ui';
import type { ColorName } from '@/lib/theme';

/** In the order of the bar. */
export const SEAT_COLORS = [
  ['filled', 'good'],
  ['open', 'accent'],
  ['approved', 'accentSoft'],
] as const satisfies [string, ColorName][];

/** Seats of a request that fit are amber, and those past the budget red. */
export function SeatBar({
  seats,
  requested = 0,
}: {
  seats: DepartmentSeats;
  requested?: number;
}): ReactElement {
  const over = Math.min(requested, shortfall(seats, requested));
  const taken = seatsUsed(seats) + requested;
  return (
    <Meter
      label={`${taken} of ${seats.budgeted} seats`}
      total={Math.max(seats.budgeted, taken)}
      parts={[
        ...SEAT_COLORS.map(([column, color]) => ({ value: seats[column], color })),
        { value: requested - over, color: 'waiting' },
        { value: over, color: 'bad' },
      ]}
    />
  );
}
