import { counted } from '@hiring/shared/format';
import { SEAT_LABELS, seatsUsed, type HeadcountRow } from '@hiring/shared/headcount';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Headline, Legend, Prompt } from '@/components/ui';
import { useMe } from '@/lib/me';
import { DepartmentCard } from './department-card';
import { SEAT_COLORS } from './seat-bar';

export function HeadcountTable({ rows, planYear }: { rows: HeadcountRow[]; planYear: string }): ReactElement {
  const isAdmin = useMe().can('administer');
  if (rows.length === 0) {
    const message = `${isAdmin ? 'Add each department' : 'An admin adds each department'} with the seats it may fill this year.`;
    return <Prompt icon="business-outline" title="No departments yet" message={message} />;
  }
  const total = (seats: (row: HeadcountRow) => number): number =>
    rows.reduce((sum, row) => sum + seats(row), 0);
  return (
    <>
      <Headline
        kicker={`Plan year ${planYear}`}
        title={`${total(seatsUsed)} of ${counted(
          total((row) => row.budgeted),
          'seat',
        )} used`}
      />
      <Legend keys={SEAT_COLORS.map(([column, color]) => ({ label: SEAT_LABELS[column], color }))} />
      {rows.map((row) => (
        <DepartmentCard
          key={row.departmentId}
          row={row}
          onOpen={(column) =>
            router.push(`/headcount/${row.departmentId}${column ? `?column=${column}` : ''}`)
          }
        />
      ))}
    </>
  );
}
