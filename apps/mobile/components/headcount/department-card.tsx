import {
  SEAT_LABELS,
  seatsUsed,
  shortfall,
  type HeadcountRow,
  type SeatColumn,
} from '@hiring/shared/headcount';
import type { ReactElement } from 'react';
import { Badge, Card, Row, Tap, Txt } from '@/components/ui';
import { TARGET } from '@/lib/theme';
import { SeatBar } from './seat-bar';

const FIGURES = ['budgeted', 'approved', 'open', 'filled'] as const;

interface DepartmentCardProps {
  row: HeadcountRow;
  /** A press on a number; with no column, on the budget. */
  onOpen: (column?: SeatColumn) => void;
}

export function DepartmentCard({ row, onOpen }: DepartmentCardProps): ReactElement {
  const over = shortfall(row, 0);
  return (
    <Card
      title={row.name}
      aside={
        <>
          {row.pending > 0 && (
            <Tap
              aria-label={`${row.name}: ${row.pending} pending`}
              onPress={() => onOpen('pending')}
              style={{ minHeight: TARGET, marginVertical: -10, justifyContent: 'center' }}
            >
              <Badge label={`${row.pending} pending`} tone="waiting" />
            </Tap>
          )}
          {seatsUsed(row) >= row.budgeted && <Badge label={over > 0 ? `${over} over` : 'Full'} tone="bad" />}
        </>
      }
    >
      <SeatBar seats={row} />
      <Row spread wrap>
        {FIGURES.map((figure) => (
          <Tap
            key={figure}
            aria-label={`${row.name}: ${row[figure]} ${figure}`}
            onPress={() => onOpen(figure === 'budgeted' ? undefined : figure)}
            style={{ minWidth: TARGET, minHeight: TARGET }}
          >
            <Txt kind="heading">{row[figure]}</Txt>
            <Txt kind="quiet">{figure === 'budgeted' ? 'Budgeted' : SEAT_LABELS[figure]}</Txt>
          </Tap>
        ))}
      </Row>
    </Card>
  );
}
