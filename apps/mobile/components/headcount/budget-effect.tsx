import { counted, dotted } from '@hiring/shared/format';
import { seatsUsed, type BudgetEffect as Effect } from '@hiring/shared/headcount';
import type { ReactElement } from 'react';
import { Card, Legend, Row, Txt } from '@/components/ui';
import type { ColorName } from '@/lib/theme';
import { SEAT_COLORS, SeatBar } from './seat-bar';

/** A department's budget before and after a request. */
export function BudgetEffect({ budget }: { budget: Effect }): ReactElement {
  const { name, budgeted, requested, shortfall, pending } = budget;
  const after = seatsUsed(budget) + requested;
  const over = Math.min(requested, shortfall);
  const parts: [count: number, label: string, color: ColorName][] = [
    ...SEAT_COLORS.map(([column, color]): [number, string, ColorName] => [budget[column], column, color]),
    [requested - over, 'this request', 'waiting'],
    [over, 'past the budget', 'bad'],
    [budgeted - after, 'left', 'line'],
  ];
  return (
    <Card>
      <Row spread wrap style={{ rowGap: 0 }}>
        <Txt kind="heading" role="heading" style={{ flexShrink: 1 }}>
          {name} budget
        </Txt>
        <Txt kind="strong" color={shortfall > 0 ? 'bad' : undefined}>
          {`${after} of ${budgeted} ${requested > 0 ? 'if approved' : 'used'}`}
        </Txt>
      </Row>
      <SeatBar seats={budget} requested={requested} />
      <Legend
        keys={parts.flatMap(([count, label, color]) =>
          count > 0 ? { label: `${count} ${label}`, color } : [],
        )}
      />
      {requested > 0 && (
        <Txt kind="quiet" color={shortfall > 0 ? 'bad' : undefined}>
          {dotted(
            shortfall > 0 && `Shortfall of ${counted(shortfall, 'seat')}`,
            `${seatsUsed(budget)} used now`,
            pending > 0 && `${pending} pending in all`,
          )}
        </Txt>
      )}
    </Card>
  );
}
